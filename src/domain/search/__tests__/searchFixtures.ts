import { bundledContent } from '../../../data/bundledContent';
import type { SearchGroupKind } from '../../../types/search';
import { buildSearchIndex } from '../buildSearchIndex';
import { searchContent } from '../searchContent';

export const bundledIndex = buildSearchIndex(bundledContent);

export function listHitIds(query: string, kind?: SearchGroupKind): string[] {
  return searchContent(bundledIndex, query)
    .groups.filter((group) => kind === undefined || group.kind === kind)
    .flatMap((group) => group.hits.map((hit) => hit.id));
}

export function getFirstHitId(query: string): string | undefined {
  return listHitIds(query)[0];
}
