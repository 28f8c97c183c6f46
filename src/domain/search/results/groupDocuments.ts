import type { SearchGroupKind } from '../../../types/search';
import type { DocumentKind } from '../indexing/listDocuments';
import { hasFullCoverage, type RankedDocument } from '../ranking/rankDocuments';

export interface RankedGroup {
  kind: SearchGroupKind;
  hits: RankedDocument[];
}

export const MAX_GROUP_SIZE = 50;
const MAX_PROCEDURAL_HITS_PER_ARTICLE = 2;

export const CUTOFFS = {
  /** A hit that lacks some words must have this share of them and this share of the best score. */
  partialCoverage: 0.3,
  partialScore: 0.6,
  /** Outside the acts, a hit must have this share of the best score of its group. */
  groupScore: 0.4,
  /** A provision with this share of the best topic's score is shown before the topics. */
  provisionScore: 0.5,
};

const GROUP_KINDS: Record<DocumentKind, SearchGroupKind> = {
  trafficOffence: 'article',
  otherOffence: 'article',
  crime: 'article',
  procedure: 'article',
  note: 'article',
  clause: 'clause',
  term: 'clause',
  admission: 'clause',
  fault: 'clause',
  sign: 'sign',
  marking: 'sign',
  act: 'act',
  actSection: 'act',
  topic: 'topic',
};

/** Drops the weak matches of `documents`, which are sorted best first, and groups the rest in display order. */
export function groupDocuments(documents: RankedDocument[]): RankedGroup[] {
  const bestScore = documents.find(({ document }) => document.kind !== 'topic')?.score ?? 0;
  const isRelevant = (hit: RankedDocument) =>
    hit.isPinned ||
    hasFullCoverage(hit) ||
    (hit.coverage >= CUTOFFS.partialCoverage && hit.score >= bestScore * CUTOFFS.partialScore);

  const hitsByKind = new Map<SearchGroupKind, RankedDocument[]>();
  for (const hit of documents.filter(isRelevant)) {
    const { kind, pageId } = hit.document;
    const hits = hitsByKind.get(GROUP_KINDS[kind]) ?? [];
    if (hits.length === MAX_GROUP_SIZE) continue;
    if (
      GROUP_KINDS[kind] !== 'act' &&
      !hit.isPinned &&
      hit.score < (hits[0]?.score ?? 0) * CUTOFFS.groupScore
    )
      continue;
    if (kind === 'procedure' && !hit.isPinned) {
      const articleHits = hits.filter(({ document }) => document.pageId === pageId);
      if (articleHits.length >= MAX_PROCEDURAL_HITS_PER_ARTICLE) continue;
    }
    hits.push(hit);
    hitsByKind.set(GROUP_KINDS[kind], hits);
  }

  const groups = [...hitsByKind].map(([kind, hits]) => ({ kind, hits }));
  const [first, second, ...others] = groups;
  const isTopicDemoted =
    first?.kind === 'topic' &&
    second &&
    second.hits[0]!.score >= first.hits[0]!.score * CUTOFFS.provisionScore;
  return isTopicDemoted ? [second, first, ...others] : groups;
}
