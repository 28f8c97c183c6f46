import { View } from 'react-native';

import type { PenaltyText } from '../../utils/formatPenalty';
import { AppText } from '../common/AppText';
import { TINTED_TONES } from './tones';

interface PenaltyCellProps extends Omit<PenaltyText, 'compact'> {
  isCompact?: boolean;
}

export function PenaltyCell({ name, amount, note, tone, isCompact }: PenaltyCellProps) {
  const { className, textTone } = TINTED_TONES[tone];
  const hasFigure = /\d/.test(amount);
  return (
    <View className={`shrink grow rounded-chip px-3 ${isCompact ? 'py-1.5' : 'py-2.5'} ${className}`}>
      <AppText size="caption" tone={textTone}>
        {name}
      </AppText>
      <AppText size={hasFigure && !isCompact ? 'title' : 'body'} weight="heavy" tone={textTone}>
        {amount}
      </AppText>
      {note && (
        <AppText size="caption" tone={textTone}>
          {note}
        </AppText>
      )}
    </View>
  );
}
