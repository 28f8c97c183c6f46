import { Text, type TextProps } from 'react-native';

import { useAppTheme } from '../../styles/theme';
import { NATURAL_LINE_HEIGHT } from '../../styles/tokens';

// Tailwind finds class names by scanning the source, so each one is written out.
const SIZE_CLASSES = {
  barTitle: 'text-barTitle',
  barLabel: 'text-barLabel',
  footnote: 'text-footnote',
  caption: 'text-caption',
  label: 'text-label',
  body: 'text-body',
  heading: 'text-heading',
  title: 'text-title',
  display: 'text-display',
};
const READING_SIZE_CLASSES = {
  small: 'text-readingSmall',
  medium: 'text-readingMedium',
  large: 'text-readingLarge',
  extraLarge: 'text-readingExtraLarge',
};
/** Large text grows less than body text, as it does in the system's own styles, so that long words still fit. */
const MAX_FONT_SCALES: Record<string, number> = { heading: 1.7, title: 1.5, display: 1.3 };
const WEIGHT_CLASSES = { regular: 'font-regular', strong: 'font-strong', heavy: 'font-heavy' };
const TONE_CLASSES = {
  primary: 'text-primary',
  secondary: 'text-secondary',
  onButton: 'text-onButton',
  inverse: 'text-page',
  accent: 'text-accent',
  fine: 'text-fine',
  danger: 'text-danger',
  success: 'text-success',
};

export interface AppTextProps extends TextProps {
  /** "reading" follows the text size in Settings. */
  size?: keyof typeof SIZE_CLASSES | 'reading';
  weight?: keyof typeof WEIGHT_CLASSES;
  tone?: keyof typeof TONE_CLASSES;
}

export function AppText({
  size = 'body',
  weight = 'regular',
  tone = 'primary',
  className = '',
  ...props
}: AppTextProps) {
  const { textSize } = useAppTheme();
  const sizeClass = size === 'reading' ? READING_SIZE_CLASSES[textSize] : SIZE_CLASSES[size];
  return (
    <Text
      className={`${sizeClass} ${WEIGHT_CLASSES[weight]} ${TONE_CLASSES[tone]} ${className}`}
      maxFontSizeMultiplier={MAX_FONT_SCALES[size]}
      // A fixed line height never shrinks, so a rounding error in the frame would fit the font down to 4 points.
      style={props.adjustsFontSizeToFit ? NATURAL_LINE_HEIGHT : undefined}
      {...props}
    />
  );
}
