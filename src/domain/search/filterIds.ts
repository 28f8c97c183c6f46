import type { SearchIndex } from './buildSearchIndex';
import { hasFullCoverage, rankDocuments } from './ranking/rankDocuments';
import { listHighlightTerms } from './results/listHighlightTerms';

export interface FilterResult {
  ids: string[];
  /** The input of `findHighlights`. */
  highlightTerms: string[];
}

/** Returns the `candidateIds` that match every word of `query`, best first. A blank query keeps them all. */
export function filterIds(index: SearchIndex, query: string, candidateIds: string[]): FilterResult {
  if (query.trim() === '') return { ids: candidateIds, highlightTerms: [] };

  const candidates = new Set(candidateIds);
  const ranking = rankDocuments(index, query, {
    isCandidate: ({ id }) => candidates.has(id),
    isStrict: true,
  });
  const { citation, speedMatch, documents } = ranking;
  if (speedMatch?.type === 'belowThreshold') return { ids: [], highlightTerms: [] };

  const isNumberQuery = citation !== undefined || documents[0]?.isPinned;
  const hits = documents.filter((hit) => (isNumberQuery ? hit.isPinned : hasFullCoverage(hit)));
  return {
    ids: hits.map((hit) => hit.document.id),
    highlightTerms: listHighlightTerms(index, ranking, hits),
  };
}
