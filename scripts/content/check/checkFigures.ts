import { RENUMBERED_SIGNS } from '../../../src/domain/citations/parseCitations';
import { listCitedIds } from '../listCitedIds';
import type { Project } from '../loadProject';
import type { CheckResult } from './checkResult';
import { replaceNumerals } from './numerals';

const FIGURE = /\d+(?:[.,]\d+)*(?:\(\d+\))?/g;
const MEASURED_FIGURE =
  /\d+(?:,\d+)?(?= (?:метр|километр|лет|год|месяц|недел|сут|дн|час|минут|тонн|процент))/g;
const DATED_ACT = /от \d+ [а-я]+ \d{4} (?:г\.|года)/g;
const NUMBERED_ACT =
  /(?:№|ТР ТС|ТР РС|ГОСТ[а-я]*(?: Р)?|[Пп]риложени[а-я]+|пункт[а-я]*|стать[а-я]+) \d[\d./-]*/g;

function joinDigitGroups(text: string): string {
  return text.replace(/(?<=\d)\s(?=\d{3}(?!\d))/g, '');
}

/** Every number in digits, and every number in words that measures something. A footnote's citations are skipped. */
function listOfficialFigures(officialText: string): string[] {
  const text = joinDigitGroups(officialText)
    .split('\n')
    .map((line) => (line.startsWith('<*>') ? line.replace(DATED_ACT, '').replace(NUMBERED_ACT, '') : line))
    .join('\n');
  return [
    ...new Set([...(text.match(FIGURE) ?? []), ...(replaceNumerals(text).match(MEASURED_FIGURE) ?? [])]),
  ];
}

/** Returns the figures and provision numbers of `officialText` that neither `summary` nor `citedIds` has. */
export function findMissingFigures(officialText: string, summary: string, citedIds: string[]): string[] {
  const figures = new Set([
    ...(replaceNumerals(joinDigitGroups(summary)).match(FIGURE) ?? []),
    ...citedIds.map((id) => id.slice(id.lastIndexOf(':') + 1)),
  ]);
  return listOfficialFigures(officialText).filter(
    (figure) => !figures.has(figure) && !figures.has(RENUMBERED_SIGNS[figure] ?? ''),
  );
}

export function checkFigures({ records, wordings, ids }: Project): CheckResult {
  const ruleRecords = records.filter(
    ({ id, kind }) => (kind === 'clause' || kind === 'term') && wordings.has(id),
  );
  const errors = ruleRecords.flatMap(({ id, file, texts }) => {
    const summary = texts.map(({ value }) => value).join('\n');
    const missingFigures = findMissingFigures(
      wordings.get(id)?.text ?? '',
      summary,
      listCitedIds(summary, id, ids),
    );
    return missingFigures.length > 0
      ? [{ file, id, field: 'summary', message: `missing figures: ${missingFigures.join('; ')}` }]
      : [];
  });
  return { summary: `${ruleRecords.length} clauses, terms, admission items and faults`, errors };
}
