import { View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { NoMatchState } from '../../components/common/EmptyState';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import { TextButton } from '../../components/common/TextButton';
import { VirtualList } from '../../components/common/VirtualList';
import { FineCard } from '../../components/fines/FineCard';
import { FineFilterSheet } from '../../components/fines/FineFilterSheet';
import { FineSortBar } from '../../components/fines/FineSortBar';
import { LinkedText } from '../../components/provisions/LinkedText';
import { useFineTable } from '../../hooks/useFineTable';

export function FineTableScreen() {
  const { rows, totalCount, textFilter, filter, filterCount, sort, links, ...table } = useFineTable();

  const controls = (
    <>
      <FineSortBar sort={sort} onSelect={table.selectSortKey} />
      <View className="flex-row flex-wrap items-center gap-x-4">
        <AppText accessibilityLiveRegion="polite" size="label" tone="secondary" className="grow">
          {rows.length} из {totalCount}
        </AppText>
        {table.canReset && <TextButton label="Сбросить" onPress={table.resetTable} />}
        <TextButton
          icon="filter-variant"
          label={filterCount > 0 ? `Фильтры: ${filterCount}` : 'Фильтры'}
          onPress={() => table.setIsFilterOpen(true)}
        />
      </View>
      {filter.subject === 'legalEntity' && (
        <View className="pb-2">
          <Notice>
            <LinkedText
              text="Здесь части с отдельным штрафом для юрлиц. За нарушения с камер компания отвечает и по другим частям — как собственник ТС (ст. 2.6.1 КоАП)."
              size="label"
              links={links}
            />
          </Notice>
        </View>
      )}
    </>
  );

  return (
    <Screen title="Штрафы">
      <SearchField
        value={textFilter.query}
        placeholder="Статья или нарушение"
        onChangeText={textFilter.setQuery}
      />
      <VirtualList
        data={rows}
        keyExtractor={(row) => row.part.id}
        resetKey={textFilter.appliedQuery}
        renderItem={({ item: row }) => (
          <FineCard row={row} links={links} findHighlights={textFilter.findHighlights} />
        )}
        ListHeaderComponent={controls}
        ListEmptyComponent={
          <NoMatchState message="Под эти условия не подходит ни одна часть" onReset={table.resetTable} />
        }
      />
      {table.isFilterOpen && (
        <FineFilterSheet
          filter={filter}
          rowCount={rows.length}
          onChange={table.setFilter}
          onDismiss={() => table.setIsFilterOpen(false)}
        />
      )}
    </Screen>
  );
}
