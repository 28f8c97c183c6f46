import { View } from 'react-native';

import { Card } from '../../components/common/Card';
import { NoMatchState } from '../../components/common/EmptyState';
import { ReaderList } from '../../components/common/ReaderList';
import { SearchField } from '../../components/common/SearchField';
import { ContentScreen } from '../../components/provisions/ContentScreen';
import { LinkedText } from '../../components/provisions/LinkedText';
import { PageHeading } from '../../components/provisions/PageHeading';
import { WordingSwitch, WordingText } from '../../components/provisions/WordingText';
import { ClausePager } from '../../components/rules/ClausePager';
import { useGlossary } from '../../hooks/useGlossary';
import type { ScreenProps } from '../../types/navigation';

export function GlossaryScreen({ route }: ScreenProps<'Glossary'>) {
  const { clause, page, filter, changeQuery, scrollTarget, terms, adjacentClauses } = useGlossary(
    route.params,
  );
  const header = (
    <View className="gap-3 pb-3">
      <ClausePager {...adjacentClauses} />
      <PageHeading title={clause.title} source={page.source} />
      {page.changeWordingMode && <WordingSwitch mode={page.wordingMode} onChange={page.changeWordingMode} />}
    </View>
  );

  return (
    <ContentScreen title={`ПДД ${clause.number}`} page={page}>
      <SearchField value={filter.query} placeholder="Найти термин" onChangeText={changeQuery} />
      {terms.length === 0 ? (
        <NoMatchState message="Такого термина в Правилах нет" onReset={filter.clearQuery} />
      ) : (
        <ReaderList
          key={filter.appliedQuery}
          data={terms}
          keyExtractor={(term) => term.id}
          scrollTarget={scrollTarget}
          ListHeaderComponent={filter.appliedQuery === '' ? header : null}
          renderItem={({ item: term }) => (
            <Card isEmphasized={term.id === route.params.anchorId} className="mb-2">
              <LinkedText
                role="heading"
                text={term.name}
                highlights={filter.findHighlights?.(term.name)}
                size="heading"
                weight="heavy"
              />
              <WordingText wording={term} mode={page.wordingMode} links={page.links} contextId={term.id} />
            </Card>
          )}
        />
      )}
    </ContentScreen>
  );
}
