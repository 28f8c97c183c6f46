import { Screen } from '../../components/common/Screen';
import { FilteredEntryList } from '../../components/provisions/FilteredEntryList';
import { useRules } from '../../hooks/useRules';
import type { ScreenProps } from '../../types/navigation';

export function RulesScreen({ navigation }: ScreenProps<'Rules'>) {
  const { filter, sectionGroups, links } = useRules();
  return (
    <Screen title="Правила" onBack={navigation.goBack}>
      <FilteredEntryList
        filter={filter}
        placeholder="Номер пункта или слово"
        unfilteredGroups={sectionGroups}
        links={links}
      />
    </Screen>
  );
}
