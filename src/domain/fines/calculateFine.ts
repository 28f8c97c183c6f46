import type { RulesetParams } from '../../types/meta';
import { addDaysToDate, addYearsToDate } from '../../utils/dates';
import { calculateDeadline, isCoveredByCalendar, type Deadline } from './workingDays';

export interface FineInput {
  amountRubles: number;
  decisionDate: string;
  receiptDate: string;
  offenceDate?: string;
  isDiscountExcluded?: boolean;
  isCameraRecorded?: boolean;
  isForeignVehicle?: boolean;
}

export type DiscountStatus = 'available' | 'excluded' | 'earlierRules';

export interface FineCalculation {
  discountStatus: DiscountStatus;
  /** Null unless `discountStatus` is "available". */
  discountedKopecks: number | null;
  discountDeadline: Deadline;
  appealDeadline: Deadline;
  effectiveDate: string;
  paymentDeadline: Deadline;
  /** The day on which the term for enforcement ends (article 31.9). */
  enforcementEndDate: string;
  nonPaymentFineRubles: number;
  isArrestPossible: boolean;
  /** True when a deadline falls in a year whose moved days off are unknown. */
  isOutsideCalendar: boolean;
}

function getDiscountStatus(input: FineInput, { discountRulesSince }: RulesetParams): DiscountStatus {
  if (input.isDiscountExcluded) return 'excluded';
  const earliestKnownDate = input.offenceDate ?? input.decisionDate;
  return discountRulesSince && earliestKnownDate < discountRulesSince ? 'earlierRules' : 'available';
}

/** Calculates the amounts and dates of a fine that is not appealed. All dates are ISO strings. */
export function calculateFine(input: FineInput, rulesetParams: RulesetParams): FineCalculation {
  const { calendar } = rulesetParams;
  const discountStatus = getDiscountStatus(input, rulesetParams);
  const discountDeadline = calculateDeadline(input.decisionDate, rulesetParams.discountDays, calendar);
  const appealDeadline = calculateDeadline(input.receiptDate, rulesetParams.appealDays, calendar);
  const effectiveDate = input.isForeignVehicle
    ? input.decisionDate
    : addDaysToDate(appealDeadline.adjustedDate, 1);
  const paymentDeadline = calculateDeadline(effectiveDate, rulesetParams.paymentDays, calendar);
  const payablePercent = 100 - rulesetParams.discountPercent;

  return {
    discountStatus,
    // One percent of a ruble is one kopeck.
    discountedKopecks:
      discountStatus === 'available' ? Math.round(input.amountRubles * payablePercent) : null,
    discountDeadline,
    appealDeadline,
    effectiveDate,
    paymentDeadline,
    enforcementEndDate: addYearsToDate(effectiveDate, rulesetParams.enforcementYears),
    nonPaymentFineRubles: Math.max(
      input.amountRubles * rulesetParams.nonPaymentMultiplier,
      rulesetParams.nonPaymentMinRubles,
    ),
    isArrestPossible: !input.isCameraRecorded,
    isOutsideCalendar:
      calendar !== null &&
      [discountDeadline, appealDeadline, paymentDeadline].some(
        ({ adjustedDate }) => !isCoveredByCalendar(adjustedDate, calendar),
      ),
  };
}
