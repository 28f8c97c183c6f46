import { useCatalog } from '../contexts/CatalogContext';
import type { RuleClause } from '../types/provisions';
import { getContentRoute } from '../utils/contentIds';
import { useAppNavigation } from './useAppNavigation';

/** The previous and the next clause, across the sections of one act. */
export function useAdjacentClauses(clause: RuleClause) {
  const { clauses } = useCatalog().content;
  const navigation = useAppNavigation();

  function getAdjacentClause(offset: number) {
    const adjacentClause = clauses[clauses.indexOf(clause) + offset];
    if (adjacentClause?.sourceId !== clause.sourceId) return undefined;
    const { name, params } = getContentRoute(adjacentClause.id);
    return { number: adjacentClause.number, open: () => navigation.replace(name, params) };
  }

  return { previous: getAdjacentClause(-1), next: getAdjacentClause(1) };
}
