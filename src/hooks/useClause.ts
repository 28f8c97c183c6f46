import { useCatalog } from '../contexts/CatalogContext';
import { parseContentId } from '../utils/contentIds';
import { requireValue } from '../utils/requireValue';
import { useAdjacentClauses } from './useAdjacentClauses';
import { useContentPage } from './useContentPage';
import { useCopyText } from './useCopyText';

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
