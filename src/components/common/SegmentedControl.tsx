import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import type { Option } from './ChipBar';

interface SegmentedControlProps<Value> {
  label: string;
  options: Option<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap rounded-card bg-surface p-0.5">
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            className={`min-h-11 max-w-full grow items-center justify-center rounded-chip px-2 active:opacity-60 ${isSelected ? 'bg-button' : ''}`}
          >
            <AppText
              size="label"
              weight="strong"
              tone={isSelected ? 'onButton' : 'secondary'}
              className="text-center"
            >
              {option.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
