import { useMemo } from 'react';

import { useCatalog } from '../contexts/CatalogContext';
import { useContentLinks } from './useContentLinks';
import { useTextFilter } from './useTextFilter';

export function useRules() {
  const { sections, clauses } = useCatalog().content;
  const filter = useTextFilter(useMemo(() => clauses.map(({ id }) => id), [clauses]));
  return { filter, sectionGroups: [{ items: sections.map(({ id }) => ({ id })) }], links: useContentLinks() };
}
