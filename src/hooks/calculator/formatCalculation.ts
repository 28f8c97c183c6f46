import type { CalculationView, DateLine } from '../../types/calculator';
import { formatLongDate } from '../../utils/dates';

function formatDateLine({ label, date, basis, shiftReason }: DateLine): string {
  return `${label}: ${formatLongDate(date)} (${shiftReason ? `${basis}; ${shiftReason}` : basis})`;
}

/** The result as plain text, under `inputLines`. */
export function formatCalculation(
  inputLines: string[],
  view: CalculationView,
  limitation: DateLine[],
): string {
  const { nonPayment } = view;
  return [
    ...inputLines,
    '',
    ...view.totals.map(({ label, amount, detail }) => [label, amount, detail].filter(Boolean).join(' — ')),
    ...view.dates.map(formatDateLine),
    ...limitation.map((line) => `Срок давности. ${formatDateLine(line)}`),
    ...(nonPayment
      ? [`Если не оплатить (ч. 1 ст. 20.25 КоАП РФ): штраф ${nonPayment.fine} ${nonPayment.otherPenalties}`]
      : []),
    '',
    ...view.notes,
  ].join('\n');
}
