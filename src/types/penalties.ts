export type Subject =
  'unspecified' | 'citizen' | 'driver' | 'owner' | 'official' | 'soleTrader' | 'legalEntity';

export type MonthPenaltyKind =
  | 'deprivation'
  | 'disqualification'
  | 'activityBan'
  | 'correctionalLabor'
  | 'forcedLabor'
  | 'restrictionOfLiberty'
  | 'criminalArrest'
  | 'imprisonment';

/** An absent minimum means that the law sets only an upper bound («до …»). */
export type Penalty =
  | { kind: 'warning' }
  | { kind: 'fine'; minRubles: number; maxRubles: number }
  | { kind: 'fineMultiple'; multiplier: number; minRubles?: number }
  | {
      kind: 'criminalFine';
      minRubles?: number;
      maxRubles: number;
      minIncomeMonths?: number;
      maxIncomeMonths?: number;
    }
  | { kind: MonthPenaltyKind; minMonths?: number; maxMonths: number; isOptional?: boolean }
  | { kind: 'arrest' | 'suspension'; minDays?: number; maxDays: number }
  | { kind: 'compulsoryWork'; minHours?: number; maxHours: number }
  | { kind: 'confiscation'; item: string; isOptional?: boolean }
  | { kind: 'expulsion'; isOptional?: boolean };

export type SanctionCondition = 'camera' | 'cannotBeArrested';

/** Penalties that are imposed together («и»). */
export interface Alternative {
  penalties: Penalty[];
  condition?: SanctionCondition;
}

/** One subject's alternatives («или»). */
export interface Sanction {
  subject: Subject;
  /** Narrows the subject, for example «ответственные за перевозку». */
  subjectNote?: string;
  alternatives: Alternative[];
}

export type Jurisdiction = 'court' | 'police' | 'both' | 'other';

export interface LimitationPeriod {
  count: number;
  unit: 'days' | 'years';
  /** Set only where the period depends on who hears the case. */
  body?: 'police' | 'court';
}
