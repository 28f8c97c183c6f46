import { View } from 'react-native';

import type { TotalLine } from '../../types/calculator';
import { AppText } from '../common/AppText';
import { TINTED_TONES } from '../penalties/tones';

export function TotalCard({ line: { tone, label, amount, detail } }: { line: TotalLine }) {
  const { className, textTone } = TINTED_TONES[tone];
  const isPrimary = tone !== 'neutral';
  return (
    <View className={`rounded-card px-3.5 py-3 ${className}`}>
      <AppText size="label" weight={amount ? 'regular' : 'strong'} tone={textTone}>
        {label}
      </AppText>
      {amount && (
        <AppText size={isPrimary ? 'display' : 'heading'} weight="heavy" tone={textTone} selectable>
          {amount}
        </AppText>
      )}
      {detail && (
        <AppText size="label" tone={isPrimary ? textTone : 'secondary'}>
          {detail}
        </AppText>
      )}
    </View>
  );
}
