import { calculateLimitationEnd } from '../../domain/fines/calculateLimitationEnd';
import type { DateLine } from '../../types/calculator';
import type { LimitationPeriod } from '../../types/penalties';
import { formatLongDate } from '../../utils/dates';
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

/** Returns a warning when the decision was issued after one of the `limitation` dates, which are ascending. */
export function describeLateDecision(decisionDate: string, limitation: DateLine[]): string | undefined {
  const missedLines = limitation.filter(({ date }) => date < decisionDate);
  const lastMissedLine = missedLines[missedLines.length - 1];
  if (!lastMissedLine) return undefined;

  const opening =
    missedLines.length < limitation.length
      ? 'Если постановление вынесла ГИБДД, оно вынесено'
      : 'Постановление вынесено';
  return `${opening} после срока давности: он истёк ${formatLongDate(lastMissedLine.date)}. Это основание прекратить дело (ч. 1 ст. 24.5 КоАП), если срок не приостанавливался, а нарушение не было длящимся.`;
}
