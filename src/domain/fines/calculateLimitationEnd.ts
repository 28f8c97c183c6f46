import type { LimitationPeriod } from '../../types/penalties';
import { addDaysToDate, addYearsToDate } from '../../utils/dates';

/**
 * Returns the last day of a limitation period, which never moves off a day off (article 4.8, note 2). The day of
 * the offence is day 1 (article 4.5, part 1.1); a term in years ends on the same day and month (article 4.8, part 2).
 */
export function calculateLimitationEnd(offenceDate: string, { count, unit }: LimitationPeriod): string {
  return unit === 'days' ? addDaysToDate(offenceDate, count - 1) : addYearsToDate(offenceDate, count);
}
