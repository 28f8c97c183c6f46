import { addDaysToDate, countDaysBetween } from '../../utils/dates';
import type { FineCalculation } from './calculateFine';

/** `daysLeft` is 0 on the last day. */
export type PaymentState =
  | { kind: 'discount' | 'payable'; daysLeft: number }
  | { kind: 'overdue'; sinceDate: string; isEnforcementExpired: boolean };

export function getPaymentState(calculation: FineCalculation, today: string): PaymentState {
  const discountDaysLeft = countDaysBetween(today, calculation.discountDeadline.adjustedDate);
  if (calculation.discountStatus === 'available' && discountDaysLeft >= 0) {
    return { kind: 'discount', daysLeft: discountDaysLeft };
  }

  const lastPaymentDate = calculation.paymentDeadline.adjustedDate;
  if (today <= lastPaymentDate)
    return { kind: 'payable', daysLeft: countDaysBetween(today, lastPaymentDate) };

  return {
    kind: 'overdue',
    sinceDate: addDaysToDate(lastPaymentDate, 1),
    isEnforcementExpired: today > calculation.enforcementEndDate,
  };
}
