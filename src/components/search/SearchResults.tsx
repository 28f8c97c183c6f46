import { memo } from 'react';
import { View } from 'react-native';

import type { SearchGroupKind } from '../../types/search';
import type { SearchModel } from '../../types/views';
import { AppText } from '../common/AppText';
import { ChipBar } from '../common/ChipBar';
import { EmptyState } from '../common/EmptyState';
import { Notice } from '../common/Notice';
import { GroupedEntryList } from '../provisions/GroupedEntryList';
import { SearchSuggestions } from './SearchSuggestions';

export const SEARCH_PLACEHOLDER = 'Статья, пункт, знак или слово';

const GROUP_NAMES: Record<SearchGroupKind, { title: string; chip: string }> = {
  article: { title: 'Статьи', chip: 'Статьи' },
  clause: { title: 'Правила', chip: 'ПДД' },
  sign: { title: 'Знаки', chip: 'Знаки' },
  act: { title: 'Акты', chip: 'Акты' },
  topic: { title: 'Темы и ситуации', chip: 'Темы' },
};

export const SearchResults = memo(function SearchResults({ search }: { search: SearchModel }) {
  const { result, selectedKind } = search;
  if (!result) return <SearchSuggestions search={search} />;
  if (result.groups.length === 0) {
    return (
      <EmptyState
        icon="magnify-close"
        message="Ничего не найдено. Попробуйте номер, например «12.8»"
        action={{ label: 'Очистить запрос', onPress: () => search.changeQuery('') }}
      />
    );
  }

  const chips = result.groups.map(({ kind, hits }) => ({
    value: kind,
    label: `${GROUP_NAMES[kind].chip} ${hits.length}`,
  }));
  const groups = result.groups
    .filter(({ kind }) => selectedKind === 'all' || kind === selectedKind)
    .map(({ kind, hits }) => ({ title: GROUP_NAMES[kind].title, items: hits }));
  const missingPartNotice =
    result.missingPartLabel === undefined ? undefined : (
      <View className="pb-2">
        <Notice
          tone="warning"
          text={`Части ${result.missingPartLabel} в действующей редакции статьи нет. Ниже — другие её части.`}
        />
      </View>
    );

  return (
    <>
      <ChipBar<SearchModel['selectedKind']>
        options={[{ value: 'all', label: 'Все' }, ...chips]}
        selectedValue={selectedKind}
        onSelect={search.selectKind}
      />
      {result.correctedQuery && (
        <AppText size="label" tone="secondary" numberOfLines={3} className="px-4 pb-2">
          Показаны результаты для «{result.correctedQuery}»
        </AppText>
      )}
      <GroupedEntryList
        groups={groups}
        header={missingPartNotice}
        links={search.links}
        findHighlights={search.findHighlights}
        resetKey={`${selectedKind}:${search.appliedQuery}`}
      />
    </>
  );
});
