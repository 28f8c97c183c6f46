import type { SearchHit, SearchResult } from '../../types/search';
import type { SearchIndex } from './buildSearchIndex';
import { rankDocuments, type Ranking } from './ranking/rankDocuments';
import type { ScoredDocument } from './ranking/scoreDocuments';
import { createSnippet } from './results/createSnippet';
import { groupDocuments } from './results/groupDocuments';
import { listHighlightTerms } from './results/listHighlightTerms';

export const MIN_QUERY_LENGTH = 2;

function createHit(index: SearchIndex, { speedMatch, textSearch }: Ranking, hit: ScoredDocument): SearchHit {
  const { id, pageId } = hit.document;
  // No part applies to this speed, so the row is the article, which shows no penalty.
  if (speedMatch && speedMatch.type !== 'part' && speedMatch.documentIndex === hit.documentIndex) {
    const snippet =
      speedMatch.type === 'unknownLimit'
        ? 'Часть зависит от ограничения. Добавьте его в запрос: «… при 60»'
        : `Наказывается только превышение более чем на ${speedMatch.thresholdKmh} км/ч`;
    return { id: pageId, snippet };
  }
  const snippet = hit.isPinned ? undefined : createSnippet(index, textSearch, hit);
  return snippet === undefined ? { id } : { id, snippet };
}

export function searchContent(index: SearchIndex, query: string): SearchResult {
  if (query.trim().length < MIN_QUERY_LENGTH) return { groups: [], highlightTerms: [] };

  const ranking = rankDocuments(index, query);
  const groups = groupDocuments(ranking.documents);
  if (groups.length === 0) return { groups: [], highlightTerms: [] };

  const allHits = groups.flatMap((group) => group.hits);
  return {
    groups: groups.map(({ kind, hits }) => ({
      kind,
      hits: hits.map((hit) => createHit(index, ranking, hit)),
    })),
    missingPartLabel: ranking.citedPart?.documents.length === 0 ? ranking.citedPart.label : undefined,
    correctedQuery: ranking.correctedQuery,
    highlightTerms: listHighlightTerms(index, ranking, allHits),
  };
}
