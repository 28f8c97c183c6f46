import { useMemo, useState } from 'react';

import { useCatalog } from '../contexts/CatalogContext';
import { filterFineRows, listTrafficParts, sortFineRows } from '../domain/fines/fineTable';
import type { FineFilter, FineSort } from '../types/fineTable';
import { useContentLinks } from './useContentLinks';
import { useTextFilter } from './useTextFilter';

const EMPTY_FILTER: FineFilter = { subject: 'any', features: [], jurisdiction: 'any' };
const DEFAULT_SORT: FineSort = { key: 'article', isDescending: false };

export function useFineTable() {
  const { articles } = useCatalog().content;
  const parts = useMemo(() => listTrafficParts(articles), [articles]);
  const textFilter = useTextFilter(useMemo(() => parts.map(({ id }) => id), [parts]));
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [sort, setSort] = useState(DEFAULT_SORT);
  const [isFilterOpen, setIsFilterOpen] = useState(false);

  const rows = useMemo(() => {
    const matchingIds = new Set(textFilter.ids);
    const matchingParts = parts.filter(({ id }) => matchingIds.has(id));
    return sortFineRows(filterFineRows(matchingParts, filter), sort);
  }, [filter, parts, sort, textFilter.ids]);

  /** A second tap reverses the order. Penalties start from the largest. */
  function selectSortKey(key: FineSort['key']) {
    setSort({ key, isDescending: key === sort.key ? !sort.isDescending : key !== 'article' });
  }

  function resetTable() {
    textFilter.clearQuery();
    setFilter(EMPTY_FILTER);
    setSort(DEFAULT_SORT);
  }

  const filterCount =
    filter.features.length + Number(filter.subject !== 'any') + Number(filter.jurisdiction !== 'any');
  return {
    rows,
    totalCount: parts.length,
    textFilter,
    filter,
    filterCount,
    setFilter,
    sort,
    selectSortKey,
    isFilterOpen,
    setIsFilterOpen,
    canReset:
      filterCount > 0 || textFilter.query !== '' || sort.key !== DEFAULT_SORT.key || sort.isDescending,
    resetTable,
    links: useContentLinks(),
  };
}
