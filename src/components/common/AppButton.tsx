import { Pressable } from 'react-native';

import { useIsLargeText } from '../../styles/useTextWidth';
import { AppText } from './AppText';
import { Icon } from './Icon';

const VARIANTS = {
  filled: { className: 'border-button bg-button', color: 'onButton' },
  outlined: { className: 'border-border', color: 'primary' },
  danger: { className: 'border-dangerTint bg-dangerTint', color: 'danger' },
} as const;

const SINGLE_LINE_PROPS = {
  size: 'barTitle',
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: 1.3,
} as const;

interface AppButtonProps {
  label: string;
  icon?: string;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
  /** Keeps a button that is pinned over a page of text from growing with the system text. */
  isSingleLine?: boolean;
  onPress: () => void;
}

export function AppButton({
  label,
  icon,
  variant = 'filled',
  isDisabled,
  isSingleLine,
  onPress,
}: AppButtonProps) {
  const { className, color } = VARIANTS[variant];
  const isLargeText = useIsLargeText();
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={onPress}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-card border px-4 py-2 active:opacity-70 ${className} ${isDisabled ? 'opacity-40' : ''}`}
    >
      {icon && !isLargeText && <Icon name={icon} size={20} color={color} />}
      <AppText
        weight="strong"
        tone={color}
        className="shrink text-center"
        {...(isSingleLine && isLargeText && SINGLE_LINE_PROPS)}
      >
        {label}
      </AppText>
    </Pressable>
  );
}
