import type { ContentEntry } from '../types/catalog';

/** An entry's badge on one line: «12.8 ч. 1». */
export function formatBadge({ badge }: ContentEntry): string {
  return [badge?.number, badge?.detail].filter(Boolean).join(' ');
}
