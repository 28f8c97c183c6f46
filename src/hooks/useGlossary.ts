import { useMemo, useState } from 'react';

import { useCatalog } from '../contexts/CatalogContext';
import type { ContentRouteParams } from '../types/navigation';
import { requireValue } from '../utils/requireValue';
import { useAdjacentClauses } from './useAdjacentClauses';
import { useContentPage } from './useContentPage';
import { useTextFilter } from './useTextFilter';

export function useGlossary({ id, anchorId }: ContentRouteParams) {
  const clause = requireValue(useCatalog().getClause(id), `clause "${id}"`);
  const page = useContentPage(id, clause.sourceId, clause.text !== null);
  const termIds = useMemo(() => clause.terms.map((term) => term.id), [clause]);
  const filter = useTextFilter(termIds);
  const [scrollTarget, setScrollTarget] = useState(
    anchorId ? { index: termIds.indexOf(anchorId) } : undefined,
  );

  function changeQuery(query: string) {
    setScrollTarget(undefined);
    filter.setQuery(query);
  }

  return {
    clause,
    page,
    filter,
    changeQuery,
    scrollTarget,
    terms: filter.ids.flatMap((termId) => clause.terms.find((term) => term.id === termId) ?? []),
    adjacentClauses: useAdjacentClauses(clause),
  };
}
