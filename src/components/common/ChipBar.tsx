import { useEffect, useRef, useState } from 'react';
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
  const [offsetsByValue, setOffsetsByValue] = useState<Partial<Record<Value, number>>>({});
  const selectedOffset = selectedValue === undefined ? 0 : (offsetsByValue[selectedValue] ?? 0);

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedOffset - PREVIOUS_CHIP_VISIBLE_WIDTH) });
  }, [selectedOffset]);

  function recordOffset(value: Value, offset: number) {
    setOffsetsByValue((offsets) => ({ ...offsets, [value]: offset }));
  }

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
