import { useDeferredValue, useMemo, useState } from 'react';

import { filterIds } from '../domain/search/filterIds';
import { findHighlights } from '../domain/search/findHighlights';
import type { TextFilter } from '../types/views';
import { useSearchIndex } from './useSearchIndex';

/** A filter field over the memoized `candidateIds`. With no query, `ids` is all of them in their own order. */
export function useTextFilter(candidateIds: string[]): TextFilter {
  const getIndex = useSearchIndex();
  const [query, setQuery] = useState('');
  const appliedQuery = useDeferredValue(query.trim());

  const matches = useMemo(() => {
    if (appliedQuery === '') return { ids: candidateIds, findHighlights: undefined };
    const { ids, highlightTerms } = filterIds(getIndex(), appliedQuery, candidateIds);
    return { ids, findHighlights: (text: string) => findHighlights(text, highlightTerms) };
  }, [appliedQuery, candidateIds, getIndex]);

  return { ...matches, query, appliedQuery, setQuery, clearQuery: () => setQuery('') };
}
