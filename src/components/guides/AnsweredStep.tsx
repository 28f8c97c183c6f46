import { Pressable, View } from 'react-native';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

export function AnsweredStep({
  question,
  label,
  onChange,
}: {
  question: string;
  label: string;
  onChange: () => void;
}) {
  return (
    <Pressable
      role="button"
      aria-label={`Изменить ответ. ${question} ${label}`}
      onPress={onChange}
      className="min-h-11 flex-row items-center gap-3 rounded-card bg-surface px-3.5 py-2 active:opacity-60"
    >
      <View className="flex-1">
        <AppText size="caption" tone="secondary">
          {question}
        </AppText>
        <AppText size="label" weight="strong">
          {label}
        </AppText>
      </View>
      <Icon name="pencil-outline" size={20} color="secondary" />
    </Pressable>
  );
}
