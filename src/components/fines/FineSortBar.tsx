import { View } from 'react-native';

import type { FineSort } from '../../types/fineTable';
import { Chip } from '../common/Chip';

const SORT_OPTIONS: { key: FineSort['key']; label: string }[] = [
  { key: 'article', label: 'Статья' },
  { key: 'fine', label: 'Штраф' },
  { key: 'deprivation', label: 'Лишение' },
];

export function FineSortBar({
  sort,
  onSelect,
}: {
  sort: FineSort;
  onSelect: (key: FineSort['key']) => void;
}) {
  const direction = sort.isDescending
    ? { icon: 'arrow-down', name: 'по убыванию' }
    : { icon: 'arrow-up', name: 'по возрастанию' };
  return (
    <View className="flex-row flex-wrap gap-2">
      {SORT_OPTIONS.map(({ key, label }) => {
        const isSelected = key === sort.key;
        return (
          <View key={key} className="grow">
            <Chip
              label={label}
              trailingIcon={isSelected ? direction.icon : undefined}
              accessibilityLabel={`Сортировка: ${label}${isSelected ? `, ${direction.name}` : ''}`}
              isSelected={isSelected}
              onPress={() => onSelect(key)}
            />
          </View>
        );
      })}
    </View>
  );
}
