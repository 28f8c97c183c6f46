import { Pressable, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { AppText } from './AppText';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, description, value, onChange }: SwitchRowProps) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="min-h-11 flex-row items-center gap-3 active:opacity-60"
    >
      <View className="flex-1">
        <AppText size="heading">{label}</AppText>
        {description && (
          <AppText size="caption" tone="secondary">
            {description}
          </AppText>
        )}
      </View>
      <View aria-hidden className="pointer-events-none">
        <Switch value={value} />
      </View>
    </Pressable>
  );
}
