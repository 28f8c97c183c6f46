import { Pressable } from 'react-native';

import { useIsLargeText } from '../../styles/useTextWidth';
import { AppText } from './AppText';
import { Icon } from './Icon';

const VARIANTS = {
  filled: { className: 'border-button bg-button', color: 'onButton' },
  outlined: { className: 'border-border', color: 'primary' },
  danger: { className: 'border-dangerTint bg-dangerTint', color: 'danger' },
} as const;

interface AppButtonProps {
  label: string;
  icon?: string;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
  onPress: () => void;
}

export function AppButton({ label, icon, variant = 'filled', isDisabled, onPress }: AppButtonProps) {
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
      <AppText weight="strong" tone={color} className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
