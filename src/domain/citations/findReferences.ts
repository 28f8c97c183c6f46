import type { TextReference } from '../../types/catalog';
import { parseCitations } from './parseCitations';

export interface ReferenceCatalog {
  hasId(id: string): boolean;
}

/**
 * Finds the citations in `text` whose targets are bundled, in order and without overlaps. `contextId` is the id of
 * the provision, topic, guide or question that the text belongs to; it is never a target itself. A range links its
 * two ends, and «ч. 1 ст. 12.8» is one link to the part.
 */
export function findReferences(text: string, contextId: string, catalog: ReferenceCatalog): TextReference[] {
  const references: TextReference[] = [];
  for (const { start, end, candidateIds, role } of parseCitations(text, contextId)) {
    const targetId = candidateIds.find((id) => catalog.hasId(id));
    if (targetId === undefined || targetId === contextId) continue;
    const previous = references[references.length - 1];
    if (role === 'parent' && previous?.end === start - 1 && previous.targetId.startsWith(`${targetId}:`)) {
      previous.end = end;
    } else {
      references.push({ start, end, targetId });
    }
  }
  return references;
}
