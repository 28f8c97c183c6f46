import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useIsLargeText } from '../../styles/useTextWidth';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface RowCardProps {
  icon: string;
  title: string;
  subtitle?: string;
  trailingIcon?: string;
  children?: ReactNode;
  onPress: () => void;
}

/** A tinted card that leads to another screen. */
export function RowCard({
  icon,
  title,
  subtitle,
  trailingIcon = 'chevron-right',
  children,
  onPress,
}: RowCardProps) {
  const isLargeText = useIsLargeText();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-16 flex-row items-center gap-3 rounded-card bg-surface py-3 pl-3.5 pr-2.5 active:opacity-60"
    >
      {!isLargeText && <Icon name={icon} size={26} color="accent" />}
      <View className="flex-1 gap-0.5">
        <AppText weight="strong">{title}</AppText>
        {subtitle && (
          <AppText size="caption" tone="secondary">
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
      {!isLargeText && <Icon name={trailingIcon} size={22} color="secondary" />}
    </Pressable>
  );
}
