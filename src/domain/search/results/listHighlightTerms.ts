import type { SearchIndex } from '../buildSearchIndex';
import type { Ranking } from '../ranking/rankDocuments';
import type { ScoredDocument } from '../ranking/scoreDocuments';

/** Lists the stems that matched, with a multi-word variant as one term, and the numbers of cited `hits`. */
export function listHighlightTerms(index: SearchIndex, ranking: Ranking, hits: ScoredDocument[]): string[] {
  const { query, matches } = ranking.textSearch;
  const stemTerms = matches.foundVariants
    .filter(({ wordIndex, wordCount }) => wordCount > 1 || query.words[wordIndex]!.role === 'required')
    .map(({ termIds }) => termIds.map((termId) => index.vocabulary.stemsByTermId[termId]).join(' '));
  const numbers = hits.flatMap(({ document, isPinned }) =>
    ranking.isCitation && isPinned && document.number ? [document.number.match(/\d+/g)?.join(' ') ?? ''] : [],
  );
  return [...new Set([...numbers, ...stemTerms])];
}
