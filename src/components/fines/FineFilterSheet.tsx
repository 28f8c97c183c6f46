import { View } from 'react-native';

import type { FeatureFilter, FineFilter } from '../../types/fineTable';
import { AppButton } from '../common/AppButton';
import { BottomSheet } from '../common/BottomSheet';
import type { Option } from '../common/ChipBar';
import { ChipGroup } from '../common/ChipGroup';
import { ScrollPage } from '../common/ScrollPage';
import { Section } from '../common/Section';

const SUBJECT_OPTIONS: Option<FineFilter['subject']>[] = [
  { value: 'any', label: 'Любой' },
  { value: 'citizen', label: 'Водители и граждане' },
  { value: 'official', label: 'Должностные лица' },
  { value: 'legalEntity', label: 'Юрлица' },
];
const FEATURE_OPTIONS: Option<FeatureFilter>[] = [
  { value: 'deprivation', label: 'Лишение прав' },
  { value: 'arrest', label: 'Арест' },
  { value: 'detention', label: 'Задержание ТС' },
  { value: 'discount', label: 'Со скидкой' },
  { value: 'noDiscount', label: 'Без скидки' },
];
const JURISDICTION_OPTIONS: Option<FineFilter['jurisdiction']>[] = [
  { value: 'any', label: 'Неважно' },
  { value: 'police', label: 'ГИБДД' },
  { value: 'court', label: 'Суд' },
  { value: 'other', label: 'Другой орган' },
];

interface FineFilterSheetProps {
  filter: FineFilter;
  rowCount: number;
  onChange: (filter: FineFilter) => void;
  onDismiss: () => void;
}

export function FineFilterSheet({ filter, rowCount, onChange, onDismiss }: FineFilterSheetProps) {
  function toggleFeature(feature: FeatureFilter) {
    const otherFeatures = filter.features.filter((selectedFeature) => selectedFeature !== feature);
    onChange({
      ...filter,
      features: filter.features.includes(feature) ? otherFeatures : [...otherFeatures, feature],
    });
  }

  return (
    <BottomSheet title="Фильтры" onDismiss={onDismiss}>
      <ScrollPage>
        <Section title="Кого наказывают">
          <ChipGroup
            options={SUBJECT_OPTIONS}
            selectedValues={[filter.subject]}
            onSelect={(subject) => onChange({ ...filter, subject })}
          />
        </Section>
        <Section title="Наказание и меры">
          <ChipGroup options={FEATURE_OPTIONS} selectedValues={filter.features} onSelect={toggleFeature} />
        </Section>
        <Section title="Кто рассматривает">
          <ChipGroup
            options={JURISDICTION_OPTIONS}
            selectedValues={[filter.jurisdiction]}
            onSelect={(jurisdiction) => onChange({ ...filter, jurisdiction })}
          />
        </Section>
      </ScrollPage>
      <View className="px-4 pb-4">
        <AppButton label={`Показать: ${rowCount}`} onPress={onDismiss} />
      </View>
    </BottomSheet>
  );
}
