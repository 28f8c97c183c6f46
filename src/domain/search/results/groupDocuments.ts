import type { SearchGroupKind } from '../../../types/search';
import type { DocumentKind } from '../indexing/listDocuments';
import type { ScoredDocument } from '../ranking/scoreDocuments';

export interface RankedGroup {
  kind: SearchGroupKind;
  hits: ScoredDocument[];
}

const MAX_GROUP_SIZE = 50;
const MAX_PROCEDURAL_HITS_PER_ARTICLE = 2;
/** A hit must have this share of its group's best score. Acts are exempt: they are searched for any mention. */
const MIN_GROUP_SCORE_SHARE = 0.4;
/** A provision with this share of the best topic's score is shown before the topics. */
const MIN_PROVISION_SCORE_SHARE = 0.4;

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

function canJoinGroup(hit: ScoredDocument, kind: SearchGroupKind, hits: ScoredDocument[]): boolean {
  if (hits.length === MAX_GROUP_SIZE) return false;
  if (hit.isPinned || kind === 'act') return true;
  if (hit.score < hits[0]!.score * MIN_GROUP_SCORE_SHARE) return false;
  if (hit.document.kind !== 'procedure') return true;
  const articleHits = hits.filter(({ document }) => document.pageId === hit.document.pageId);
  return articleHits.length < MAX_PROCEDURAL_HITS_PER_ARTICLE;
}

/** Groups `documents`, which are sorted best first, in display order. */
export function groupDocuments(documents: ScoredDocument[]): RankedGroup[] {
  const hitsByKind = new Map<SearchGroupKind, ScoredDocument[]>();
  for (const hit of documents) {
    const kind = GROUP_KINDS[hit.document.kind];
    const hits = hitsByKind.get(kind);
    if (!hits) hitsByKind.set(kind, [hit]);
    else if (canJoinGroup(hit, kind, hits)) hits.push(hit);
  }

  const groups = [...hitsByKind].map(([kind, hits]) => ({ kind, hits }));
  const [first, second, ...others] = groups;
  const isTopicDemoted =
    first?.kind === 'topic' &&
    second &&
    second.hits[0]!.score >= first.hits[0]!.score * MIN_PROVISION_SCORE_SHARE;
  return isTopicDemoted ? [second, first, ...others] : groups;
}
