import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { Icon } from './Icon';

const MIN_BOTTOM_MARGIN = 8;

interface TabBarProps<Name> {
  tabs: readonly { name: Name; label: string; icon: string }[];
  selectedIndex: number;
  onSelect: (name: Name) => void;
}

export function TabBar<Name extends string>({ tabs, selectedIndex, onSelect }: TabBarProps<Name>) {
  const insets = useSafeAreaInsets();
  return (
    <View className="bg-page px-2 pt-1" style={{ paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_MARGIN) }}>
      <View role="tablist" className="flex-row rounded-bar border border-border bg-bar px-1">
        {tabs.map(({ name, label, icon }, index) => {
          const isSelected = index === selectedIndex;
          return (
            <Pressable
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => onSelect(name)}
              className="min-w-11 shrink grow items-center gap-0.5 py-2.5 active:opacity-60"
            >
              <Icon name={icon} color={isSelected ? 'accent' : 'secondary'} />
              <AppText
                size="barLabel"
                weight={isSelected ? 'heavy' : 'regular'}
                tone={isSelected ? 'primary' : 'secondary'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.2}
              >
                {label}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
