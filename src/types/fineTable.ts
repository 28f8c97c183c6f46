import type { Jurisdiction, Sanction } from './penalties';
import type { Part } from './provisions';

export type SubjectFilter = 'any' | 'citizen' | 'official' | 'legalEntity';
export type FeatureFilter = 'deprivation' | 'arrest' | 'detention' | 'discount' | 'noDiscount';

export interface FineFilter {
  subject: SubjectFilter;
  /** A row must have every listed feature. */
  features: FeatureFilter[];
  jurisdiction: Exclude<Jurisdiction, 'both'> | 'any';
}

export interface FineSort {
  key: 'article' | 'fine' | 'deprivation';
  isDescending: boolean;
}

export interface FineRow {
  part: Part;
  /** The sanction that the row shows: the filtered subject's, or the part's first. */
  sanction: Sanction;
}
