import { View } from 'react-native';

import { Chip } from './Chip';
import type { Option } from './ChipBar';

interface ChipGroupProps<Value> {
  options: Option<Value>[];
  /** Leave it out for chips that are actions. */
  selectedValues?: Value[];
  onSelect: (value: Value) => void;
}

/** Chips that wrap onto as many lines as they need. */
export function ChipGroup<Value extends string>({
  options,
  selectedValues,
  onSelect,
}: ChipGroupProps<Value>) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {options.map(({ value, label }) => (
        <Chip
          key={value}
          label={label}
          isSelected={selectedValues?.includes(value)}
          onPress={() => onSelect(value)}
        />
      ))}
    </View>
  );
}
