import { View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';

import { useAppTheme } from '../../styles/theme';
import type { ColorRole } from '../../styles/tokens';
import { AppText } from '../common/AppText';

const SIZES = {
  timer: { size: 44, width: 4, textSize: 'barLabel' },
  score: { size: 112, width: 9, textSize: 'barTitle' },
} as const;

interface ProgressRingProps {
  kind: keyof typeof SIZES;
  percent: number;
  color: ColorRole;
  text: string;
  label: string;
}

export function ProgressRing({ kind, percent, color, text, label }: ProgressRingProps) {
  const { tokens } = useAppTheme();
  const { size, width, textSize } = SIZES[kind];
  return (
    <View accessible role={kind === 'timer' ? 'timer' : 'img'} aria-label={label}>
      <CircularProgress
        size={size}
        width={width}
        fill={percent}
        rotation={0}
        lineCap="round"
        tintColor={tokens[color]}
        backgroundColor={tokens.border}
      >
        {() => (
          <AppText size={textSize} weight="heavy" maxFontSizeMultiplier={1.4}>
            {text}
          </AppText>
        )}
      </CircularProgress>
    </View>
  );
}
