import { Pressable } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';

export function TextButton({ label, icon, onPress }: { label: string; icon?: string; onPress: () => void }) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-11 max-w-full flex-row items-center gap-1.5 active:opacity-50"
    >
      {icon && <Icon name={icon} size={20} color="accent" />}
      <AppText size="label" weight="strong" tone="accent" className="shrink">
        {label}
      </AppText>
    </Pressable>
  );
}
