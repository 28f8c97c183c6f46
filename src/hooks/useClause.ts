import { useCatalog } from '../contexts/CatalogContext';
import type { RuleClause } from '../types/provisions';
import { getContentRoute, parseContentId } from '../utils/contentIds';
import { requireValue } from '../utils/requireValue';
import { useAppNavigation } from './useAppNavigation';
import { useContentPage } from './useContentPage';
import { useCopyText } from './useCopyText';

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

export function useClause(id: string) {
  const catalog = useCatalog();
  const clause = requireValue(catalog.getClause(id), `clause "${id}"`);
  const page = useContentPage(id, clause.sourceId, clause.text !== null);
  const copyText = useCopyText();

  const { citation, shortCitation } = requireValue(page.links.getEntry(id), `entry "${id}"`);
  const officialText = page.wordingMode === 'official' ? clause.text : null;
  const copiedText = officialText
    ? `${citation}\n${officialText}`
    : `${citation} (изложение)\n${clause.summary}`;

  return {
    clause,
    page,
    headerTitle: shortCitation,
    text: officialText ?? clause.summary,
    signs: clause.refs.flatMap((ref) =>
      parseContentId(ref).kind?.routeName === 'Sign' ? (catalog.getSign(ref) ?? []) : [],
    ),
    adjacentClauses: useAdjacentClauses(clause),
    copyClause: () => copyText(copiedText),
  };
}
