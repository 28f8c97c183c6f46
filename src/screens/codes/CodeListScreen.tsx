import { View } from 'react-native';

import type { Option } from '../../components/common/ChipBar';
import { Screen } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { GroupedEntryList } from '../../components/provisions/GroupedEntryList';
import { useCodeList } from '../../hooks/useCodeList';
import type { ScreenProps } from '../../types/navigation';
import type { Code } from '../../types/provisions';

const CODE_OPTIONS: Option<Code>[] = [
  { value: 'admin', label: 'КоАП РФ' },
  { value: 'criminal', label: 'УК РФ' },
];

export function CodeListScreen({ navigation }: ScreenProps<'Codes'>) {
  const { code, setCode, groups, links } = useCodeList();
  return (
    <Screen title="Кодексы" onBack={navigation.goBack}>
      <View className="px-4 pb-2.5">
        <SegmentedControl label="Кодекс" options={CODE_OPTIONS} selectedValue={code} onSelect={setCode} />
      </View>
      <GroupedEntryList groups={groups} links={links} resetKey={code} />
    </Screen>
  );
}
