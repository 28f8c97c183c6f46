import { useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from './Chip';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface ChipBarProps<Value> {
  options: Option<Value>[];
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
}

const PREVIOUS_CHIP_VISIBLE_WIDTH = 64;

/** One scrolling row of chips, which keeps the selected chip in view. */
export function ChipBar<Value extends string>({ options, selectedValue, onSelect }: ChipBarProps<Value>) {
  const scrollRef = useRef<ScrollView>(null);
  const offsetsByValue = useRef(new Map<Value | undefined, number>());

  function scrollToChip(value: Value | undefined) {
    const offset = offsetsByValue.current.get(value) ?? 0;
    scrollRef.current?.scrollTo({ x: Math.max(0, offset - PREVIOUS_CHIP_VISIBLE_WIDTH) });
  }

  function recordOffset(value: Value, offset: number) {
    offsetsByValue.current.set(value, offset);
    if (value === selectedValue) scrollToChip(value);
  }

  useEffect(() => scrollToChip(selectedValue), [selectedValue]);

  return (
    <View>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View className="flex-row gap-2 px-4 pb-2.5">
          {options.map(({ value, label }) => (
            <View key={value} onLayout={(event) => recordOffset(value, event.nativeEvent.layout.x)}>
              <Chip label={label} isSelected={value === selectedValue} onPress={() => onSelect(value)} />
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
