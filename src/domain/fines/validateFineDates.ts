export interface FineDates {
  decisionDate: string;
  receiptDate: string;
  offenceDate?: string;
}

export type DateError = 'inFuture' | 'beforeDecision' | 'afterDecision';
export type FineDateErrors = Partial<Record<keyof FineDates, DateError>>;

export function validateFineDates(
  { decisionDate, receiptDate, offenceDate }: FineDates,
  today: string,
): FineDateErrors {
  const errors: FineDateErrors = {};
  if (decisionDate > today) errors.decisionDate = 'inFuture';
  if (receiptDate < decisionDate) errors.receiptDate = 'beforeDecision';
  if (offenceDate && offenceDate > decisionDate) errors.offenceDate = 'afterDecision';
  return errors;
}
