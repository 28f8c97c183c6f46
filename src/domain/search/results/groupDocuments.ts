import type { SearchGroupKind } from '../../../types/search';
import { isProvision, type DocumentKind } from '../indexing/listDocuments';
import type { ScoredDocument } from '../ranking/scoreDocuments';

export interface RankedGroup {
  kind: SearchGroupKind;
  hits: ScoredDocument[];
}

const MAX_GROUP_SIZE = 50;
const MAX_PROCEDURAL_HITS_PER_ARTICLE = 2;
/** A hit must have this share of its group's best score. Acts are exempt: they are searched for any mention. */
const MIN_GROUP_SCORE_SHARE = 0.4;
/** The same, of the best provision's score. */
const MIN_BEST_SCORE_SHARE = 0.3;
/** A provision with this share of the score of the best topic or act is shown before that group. */
const MIN_PROVISION_SCORE_SHARES: Partial<Record<SearchGroupKind, number>> = { topic: 0.4, act: 0.85 };
/** A group with this share of the best score is a rival, and a hit needs this share of the rival's to precede it. */
const MIN_RIVAL_SCORE_SHARE = 0.85;
const UNTRIMMED_HIT_COUNT = 2;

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

function getBestScore({ hits }: RankedGroup): number {
  return hits[0]!.score;
}

function isProvisionGroup({ kind }: RankedGroup): boolean {
  return MIN_PROVISION_SCORE_SHARES[kind] === undefined;
}

/** Moves the best group of provisions before the topics and acts that do not outscore it clearly. */
function promoteProvisions(groups: RankedGroup[]): RankedGroup[] {
  const provisions = groups.find(isProvisionGroup);
  if (!provisions) return groups;
  const leadingGroups = groups.filter(
    (group) => getBestScore(group) * (MIN_PROVISION_SCORE_SHARES[group.kind] ?? 0) > getBestScore(provisions),
  );
  return [...new Set([...leadingGroups, provisions, ...groups])];
}

/** Cuts the weak hits of the first group that would push a strong provision of another kind down the list. */
function trimFirstGroup(groups: RankedGroup[]): RankedGroup[] {
  const [first, ...others] = groups;
  const rival = others.find(isProvisionGroup);
  if (!first || !rival || getBestScore(rival) < getBestScore(first) * MIN_RIVAL_SCORE_SHARE) return groups;
  const minScore = getBestScore(rival) * MIN_RIVAL_SCORE_SHARE;
  const hits = first.hits.filter(
    (hit, hitIndex) => hitIndex < UNTRIMMED_HIT_COUNT || hit.isPinned || hit.score >= minScore,
  );
  return [{ kind: first.kind, hits }, ...others];
}

/** Groups `documents`, which are sorted best first, in display order. */
export function groupDocuments(documents: ScoredDocument[]): RankedGroup[] {
  const bestHit = documents.find(({ document, isPinned }) => !isPinned && isProvision(document));
  const minScore = (bestHit?.score ?? 0) * MIN_BEST_SCORE_SHARE;
  const hitsByKind = new Map<SearchGroupKind, ScoredDocument[]>();
  for (const hit of documents) {
    const kind = GROUP_KINDS[hit.document.kind];
    if (hit.score < minScore && kind !== 'act') continue;
    const hits = hitsByKind.get(kind);
    if (!hits) hitsByKind.set(kind, [hit]);
    else if (canJoinGroup(hit, kind, hits)) hits.push(hit);
  }
  return trimFirstGroup(promoteProvisions([...hitsByKind].map(([kind, hits]) => ({ kind, hits }))));
}
