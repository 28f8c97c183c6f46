import { useMemo } from 'react';

import { useCatalog } from '../contexts/CatalogContext';
import type { RuleClause } from '../types/provisions';
import type { EntryGroup } from '../types/views';
import { requireValue } from '../utils/requireValue';
import { useContentPage } from './useContentPage';
import { useTextFilter } from './useTextFilter';

function groupByHeading(clauses: RuleClause[]): EntryGroup[] {
  const headings = [...new Set(clauses.map(({ heading }) => heading))];
  return headings.map((title) => ({
    title,
    items: clauses.filter(({ heading }) => heading === title).map(({ id }) => ({ id })),
  }));
}

export function useRuleSection(id: string) {
  const catalog = useCatalog();
  const section = requireValue(catalog.getRuleSection(id), `section "${id}"`);
  const page = useContentPage(id, section.sourceId, false);
  const clauses = useMemo(
    () => catalog.content.clauses.filter(({ sectionNum }) => sectionNum === section.num),
    [catalog, section],
  );
  const filter = useTextFilter(useMemo(() => clauses.map((clause) => clause.id), [clauses]));

  return {
    section,
    page,
    filter,
    headerTitle: id === `section:${section.num}` ? `Раздел ${section.num}` : 'Приложение к ПДД',
    clauseGroups: groupByHeading(clauses),
  };
}
