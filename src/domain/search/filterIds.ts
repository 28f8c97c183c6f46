import type { SearchIndex } from './buildSearchIndex';
import { rankDocuments } from './ranking/rankDocuments';
import { listHighlightTerms } from './results/listHighlightTerms';

/** Drops a passing mention in a long text when another candidate has the words in its title. */
const MIN_SCORE_SHARE = 0.3;

export interface FilterResult {
  ids: string[];
  /** The input of `findHighlights`. */
  highlightTerms: string[];
}

/** Returns the `candidateIds` that match every word of `query`, best first. A blank query keeps them all. */
export function filterIds(index: SearchIndex, query: string, candidateIds: string[]): FilterResult {
  if (query.trim() === '') return { ids: candidateIds, highlightTerms: [] };

  const ranking = rankDocuments(index, query, new Set(candidateIds));
  const { speedMatch, citedPart } = ranking;
  const documents = citedPart?.documents ?? ranking.documents;
  if (speedMatch && speedMatch.type !== 'part') return { ids: [], highlightTerms: [] };

  const matches = documents.filter((hit) => (documents[0]?.isPinned ? hit.isPinned : hit.hasAllWords));
  const hits = matches.filter((hit) => hit.isPinned || hit.score >= matches[0]!.score * MIN_SCORE_SHARE);
  return {
    ids: hits.map((hit) => hit.document.id),
    highlightTerms: listHighlightTerms(index, ranking, hits),
  };
}
