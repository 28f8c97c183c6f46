import { View } from 'react-native';

import { ContentScreen } from '../../components/provisions/ContentScreen';
import { FilteredEntryList } from '../../components/provisions/FilteredEntryList';
import { PageHeading } from '../../components/provisions/PageHeading';
import { useRuleSection } from '../../hooks/useRuleSection';
import type { ScreenProps } from '../../types/navigation';

export function RuleSectionScreen({ route }: ScreenProps<'RuleSection'>) {
  const { section, page, filter, headerTitle, clauseGroups } = useRuleSection(route.params.id);
  return (
    <ContentScreen title={headerTitle} page={page}>
      <FilteredEntryList
        filter={filter}
        placeholder="Номер или слово в разделе"
        unfilteredGroups={clauseGroups}
        links={page.links}
        header={
          <View className="pb-2 pt-1">
            <PageHeading title={section.title} source={page.source} />
          </View>
        }
      />
    </ContentScreen>
  );
}
