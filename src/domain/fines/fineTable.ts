import type { FeatureFilter, FineFilter, FineRow, FineSort, SubjectFilter } from '../../types/fineTable';
import type { Penalty, Sanction, Subject } from '../../types/penalties';
import type { Article, Part } from '../../types/provisions';
import { listPenalties } from './sanctions';

export const TRAFFIC_CHAPTER = 12;

/** In order of preference. A vehicle's owner may be a person or a company. */
const SUBJECTS_BY_FILTER: Record<Exclude<SubjectFilter, 'any'>, Subject[]> = {
  citizen: ['unspecified', 'citizen', 'driver', 'owner'],
  official: ['official'],
  legalEntity: ['legalEntity', 'owner'],
};

export function listTrafficParts(articles: Article[]): Part[] {
  return articles
    .filter((article) => article.code === 'admin' && article.chapter === TRAFFIC_CHAPTER)
    .flatMap((article) => article.parts)
    .filter((part) => part.sanctions.length > 0);
}

function findSanction({ sanctions }: Part, subjectFilter: SubjectFilter): Sanction | undefined {
  if (subjectFilter === 'any') return sanctions[0];
  return SUBJECTS_BY_FILTER[subjectFilter].flatMap((subject) =>
    sanctions.filter((sanction) => sanction.subject === subject),
  )[0];
}

function hasFeature({ part, sanction }: FineRow, feature: FeatureFilter): boolean {
  const hasPenalty = (kind: Penalty['kind']) =>
    listPenalties([sanction]).some((penalty) => penalty.kind === kind);
  switch (feature) {
    case 'detention':
      return part.detention;
    case 'discount':
      return hasPenalty('fine') && !part.discountExcluded;
    case 'noDiscount':
      return hasPenalty('fine') && part.discountExcluded;
    default:
      return hasPenalty(feature);
  }
}

function isHeardBy({ jurisdiction }: Part, body: FineFilter['jurisdiction']): boolean {
  return body === 'any' || jurisdiction === body || (jurisdiction === 'both' && body !== 'other');
}

export function filterFineRows(parts: Part[], filter: FineFilter): FineRow[] {
  return parts.flatMap((part) => {
    const sanction = findSanction(part, filter.subject);
    if (!sanction || !isHeardBy(part, filter.jurisdiction)) return [];
    const row = { part, sanction };
    return filter.features.every((feature) => hasFeature(row, feature)) ? [row] : [];
  });
}

function getBounds(
  { sanction }: FineRow,
  key: 'fine' | 'deprivation',
): { min: number; max: number } | undefined {
  for (const penalty of listPenalties([sanction])) {
    if (penalty.kind !== key) continue;
    if (penalty.kind === 'fine') return { min: penalty.minRubles, max: penalty.maxRubles };
    return { min: penalty.minMonths ?? 0, max: penalty.maxMonths };
  }
  return undefined;
}

/** `rows` come in article order. Rows without the sorted penalty go last in both directions. */
export function sortFineRows(rows: FineRow[], { key, isDescending }: FineSort): FineRow[] {
  if (key === 'article') return isDescending ? [...rows].reverse() : rows;

  const direction = isDescending ? -1 : 1;
  return rows
    .map((row, index) => ({ row, index, bounds: getBounds(row, key) }))
    .sort((left, right) => {
      const order =
        left.bounds && right.bounds
          ? direction * (left.bounds.max - right.bounds.max || left.bounds.min - right.bounds.min)
          : Number(!left.bounds) - Number(!right.bounds);
      return order || left.index - right.index;
    })
    .map(({ row }) => row);
}
