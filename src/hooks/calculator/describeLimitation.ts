import { calculateLimitationEnd } from '../../domain/fines/calculateLimitationEnd';
import type { DateLine } from '../../types/calculator';
import type { LimitationPeriod } from '../../types/penalties';
import { formatLimitationPeriod } from '../../utils/formatPartFacts';

const BODY_LABELS = { police: 'Если дело ведёт ГИБДД', court: 'Если дело ведёт суд' };

export function describeLimitation(offenceDate: string, periods: LimitationPeriod[]): DateLine[] {
  return periods.map((period) => ({
    label: period.body && periods.length > 1 ? BODY_LABELS[period.body] : 'Последний день',
    date: calculateLimitationEnd(offenceDate, period),
    basis: `${formatLimitationPeriod(period)} со дня нарушения, без переноса с выходных`,
    refIds: ['admin:4.5:1'],
  }));
}
