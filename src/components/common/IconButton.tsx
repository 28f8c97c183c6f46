import { Pressable } from 'react-native';

import type { ColorRole } from '../../styles/tokens';
import { Icon } from './Icon';

interface IconButtonProps {
  icon: string;
  label: string;
  color?: ColorRole;
  size?: number;
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function IconButton({ icon, label, color, size, isSelected, isDisabled, onPress }: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center active:opacity-50 ${isDisabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} color={color} size={size} />
    </Pressable>
  );
}
