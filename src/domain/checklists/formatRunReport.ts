import type { ContentEntry } from '../../types/catalog';
import type { RunSummary, SummaryItem } from '../../types/views';
import { formatTimestamp } from '../../utils/dates';
import { formatSanctions } from '../../utils/formatPenalty';

type GetEntry = (id: string) => ContentEntry | undefined;

function formatViolation(
  { statement, partIds, note }: SummaryItem,
  index: number,
  getEntry: GetEntry,
): string[] {
  const entries = partIds.flatMap((id) => getEntry(id) ?? []);
  return [
    `${index + 1}. ${statement}`,
    ...(entries.length > 1 ? ['Статья не выбрана. Возможные:'] : []),
    ...entries.flatMap(({ citation, title, sanctions = [] }) => [
      `${citation} — ${title}`,
      formatSanctions(sanctions),
    ]),
    ...(note ? [`Заметка: ${note}`] : []),
    '',
  ];
}

/** The run as plain text: its violations with their articles, and every note. */
export function formatRunReport(
  title: string,
  startedAt: string,
  summary: RunSummary,
  getEntry: GetEntry,
): string {
  const { violations, passed, notApplicable, unchecked } = summary;
  const otherNotes = [...passed, ...notApplicable, ...unchecked].filter(({ note }) => note !== '');
  return [
    `${title}, ${formatTimestamp(startedAt)}`,
    violations.length > 0 ? `Нарушений: ${violations.length}` : 'Нарушений не отмечено',
    '',
    ...violations.flatMap((item, index) => formatViolation(item, index, getEntry)),
    ...otherNotes.map(({ itemText, note }) => `${itemText}\nЗаметка: ${note}\n`),
    `В порядке: ${passed.length}, не применимо: ${notApplicable.length}, не проверено: ${unchecked.length}`,
  ].join('\n');
}
