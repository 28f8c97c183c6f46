import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface ScreenHeaderProps {
  title: string;
  /** Absent on a tab, which has no screen to go back to. */
  onBack?: () => void;
  actions?: ReactNode;
}

export function ScreenHeader({ title, onBack, actions }: ScreenHeaderProps) {
  return (
    <View className="min-h-14 flex-row items-center px-1">
      <View className="min-w-11 flex-1 flex-row">
        {onBack && <IconButton icon="chevron-left" size={30} label="Назад" onPress={onBack} />}
      </View>
      <AppText
        role="heading"
        size="barTitle"
        weight="heavy"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
        className="shrink text-center"
      >
        {title}
      </AppText>
      <View className="min-w-11 flex-1 flex-row justify-end">{actions}</View>
    </View>
  );
}
