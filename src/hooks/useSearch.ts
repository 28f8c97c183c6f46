import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';

import { useRecents } from '../contexts/RecentsContext';
import { findHighlights } from '../domain/search/findHighlights';
import { MIN_QUERY_LENGTH, searchContent } from '../domain/search/searchContent';
import type { SearchModel } from '../types/views';
import { useContentLinks } from './useContentLinks';
import { useSearchIndex } from './useSearchIndex';

/** `search` does not change with `query` itself, so a keystroke renders the results once, after the field. */
export function useSearch(): { query: string; search: SearchModel } {
  const getIndex = useSearchIndex();
  const links = useContentLinks();
  const { listRecentIds } = useRecents();
  const [query, setQuery] = useState('');
  const [selectedKind, setSelectedKind] = useState<SearchModel['selectedKind']>('all');
  const [recentIds, setRecentIds] = useState<string[]>([]);
  const appliedQuery = useDeferredValue(query.trim());

  useFocusEffect(
    useCallback(() => {
      void listRecentIds().then(setRecentIds);
    }, [listRecentIds]),
  );

  const result = useMemo(
    () => (appliedQuery.length < MIN_QUERY_LENGTH ? undefined : searchContent(getIndex(), appliedQuery)),
    [appliedQuery, getIndex],
  );

  const changeQuery = useCallback((nextQuery: string) => {
    setQuery(nextQuery);
    setSelectedKind('all');
  }, []);

  const search = useMemo(
    (): SearchModel => ({
      appliedQuery,
      result,
      selectedKind,
      recentIds,
      links,
      changeQuery,
      selectKind: setSelectedKind,
      findHighlights: (text) => findHighlights(text, result?.highlightTerms ?? []),
    }),
    [appliedQuery, changeQuery, links, recentIds, result, selectedKind],
  );
  return { query, search };
}
