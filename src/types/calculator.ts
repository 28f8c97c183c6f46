export interface TotalLine {
  tone: 'success' | 'fine' | 'danger' | 'neutral';
  label: string;
  amount?: string;
  detail?: string;
}

export interface DateLine {
  label: string;
  date: string;
  basis: string;
  /** Set when the term ended on a day off and moved to `date`. */
  shiftReason?: string;
  refIds: string[];
}

/** A fine's calculation in the user's words. */
export interface CalculationView {
  /** The first line is the state today. */
  totals: TotalLine[];
  /** In date order. */
  dates: DateLine[];
  notes: string[];
  /** Absent once the fine can no longer be enforced. */
  nonPayment?: { fine: string; fineBasis: string; otherPenalties: string };
}
