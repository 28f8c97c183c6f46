import { ChipBar } from '../../components/common/ChipBar';
import { Screen } from '../../components/common/Screen';
import { GroupedEntryList } from '../../components/provisions/GroupedEntryList';
import { useLibrary } from '../../hooks/useLibrary';
import type { ScreenProps } from '../../types/navigation';

export function LibraryScreen({ navigation }: ScreenProps<'Library'>) {
  const { groups, chips, selectedType, setSelectedType, links } = useLibrary();
  return (
    <Screen title="Библиотека" onBack={navigation.goBack}>
      <ChipBar options={chips} selectedValue={selectedType} onSelect={setSelectedType} />
      <GroupedEntryList groups={groups} links={links} resetKey={selectedType} />
    </Screen>
  );
}
