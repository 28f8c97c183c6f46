import type { SearchResult } from '../../src/types/search';
import { parseContentId } from '../../src/utils/contentIds';

/** Lists the hit ids in display order, without topics and guides, and with only the first hit of each article. */
export function listRowIds({ groups }: SearchResult): string[] {
  const seenArticleIds = new Set<string>();
  return groups.flatMap(({ kind, hits }) =>
    hits.flatMap(({ id }) => {
      const { pageId } = parseContentId(id);
      if (kind === 'topic' || seenArticleIds.has(pageId)) return [];
      if (kind === 'article') seenArticleIds.add(pageId);
      return [id];
    }),
  );
}

/** Returns the 1-based rank of the first row that is expected itself or is on an expected page, or Infinity. */
export function findRank(rowIds: string[], expectedIds: string[]): number {
  const rowIndex = rowIds.findIndex(
    (id) => expectedIds.includes(id) || expectedIds.includes(parseContentId(id).pageId),
  );
  return rowIndex < 0 ? Infinity : rowIndex + 1;
}

/** `top1 0.93 top3 0.98`. */
export function formatAccuracy(ranks: number[]): string {
  const getShare = (maxRank: number) =>
    (ranks.filter((rank) => rank <= maxRank).length / ranks.length).toFixed(2);
  return `top1 ${getShare(1)} top3 ${getShare(3)}`;
}
