import { Pressable } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface ChipProps {
  label: string;
  icon?: string;
  trailingIcon?: string;
  /** Leave it out for a chip that is a link or an action. */
  isSelected?: boolean;
  accessibilityLabel?: string;
  onPress: () => void;
}

export function Chip({ label, icon, trailingIcon, isSelected, accessibilityLabel, onPress }: ChipProps) {
  const color = isSelected ? 'onButton' : 'primary';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={onPress}
      className={`min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1 rounded-chip border px-2.5 active:opacity-60 ${isSelected ? 'border-button bg-button' : 'border-border'}`}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText size="label" weight={isSelected ? 'strong' : 'regular'} tone={color} className="shrink">
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </Pressable>
  );
}
