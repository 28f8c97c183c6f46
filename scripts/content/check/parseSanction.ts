import type { Alternative, MonthPenaltyKind, Penalty, Sanction, Subject } from '../../../src/types/penalties';
import { replaceNumerals } from './numerals';

const SANCTION_START = /^(?:влеч[её]т|влекут|наказыва[ею]тся) /;

const SUBJECT_PATTERNS: [Subject, RegExp][] = [
  ['citizen', /на граждан/],
  ['driver', /на водител/],
  ['owner', /на собственник/],
  ['official', /на должностных лиц/],
  ['soleTrader', /на индивидуальных предпринимателей/],
  ['legalEntity', /на юридических лиц/],
];

// «или» inside a penalty («или в размере заработной платы», «или без такового») is followed by none of these words.
const ALTERNATIVE_SEPARATOR =
  /,? (?:или|либо) (?=наложение|лишени|административн|обязательны|исправительными|принудительными|ограничением|арестом|дисквалификаци)|, а (?=в случае фиксации)/;

const AMOUNT = '(\\d+(?:,\\d)?)';
const TERM_UNIT = '(месяц|год|лет|сут|час)[а-я]*';
const TERM = `(?:от ${AMOUNT}(?: ${TERM_UNIT})? )?(до )?${AMOUNT} ${TERM_UNIT}`;
const FINE = /(?:от (\d+)(?: рублей)? )?(до )?(\d+) рублей/;
const INCOME_PERIOD = new RegExp(`дохода осужденного за период ${TERM}`);
const MULTIPLIERS: Record<string, number> = { дву: 2, трех: 3 };

const MONTH_PENALTY_PATTERNS: [MonthPenaltyKind, string][] = [
  ['deprivation', 'лишением? права управления транспортными средствами'],
  ['disqualification', 'дисквалификаци[юе]й?'],
  ['activityBan', 'лишением права занимать [а-я ]+? деятельностью'],
  ['correctionalLabor', 'исправительными работами'],
  ['forcedLabor', 'принудительными работами'],
  ['restrictionOfLiberty', 'ограничением свободы'],
  ['criminalArrest', 'арестом'],
  ['imprisonment', 'лишением свободы'],
];

interface Bounds {
  min?: number;
  max: number;
}

/** Reads the groups of `TERM`. Years become months; days and hours stay as they are. */
function readTerm(match: RegExpExecArray | null): Bounds | undefined {
  if (!match) return undefined;
  const [, minAmount, minUnit, upToWord, maxAmount = '', maxUnit = ''] = match;
  const convert = (amount: string, unit: string) =>
    Number(amount.replace(',', '.')) * (/год|лет/.test(unit) ? 12 : 1);
  const max = convert(maxAmount, maxUnit);
  if (minAmount) return { min: convert(minAmount, minUnit ?? maxUnit), max };
  return upToWord ? { max } : { min: max, max };
}

function findTerm(text: string, penaltyPattern: string): (Bounds & { isOptional: boolean }) | undefined {
  const match = new RegExp(`${penaltyPattern} на срок ${TERM}( или без таково)?`).exec(text);
  const bounds = readTerm(match);
  return bounds && { ...bounds, isOptional: match?.at(-1) !== undefined };
}

function findFine(text: string, isCriminal: boolean): Penalty | undefined {
  const [, minAmount, upToWord, maxAmount] = FINE.exec(text) ?? [];
  const multiplier = MULTIPLIERS[/в ([а-я]+)кратном размере/.exec(text)?.[1] ?? ''];
  if (multiplier)
    return { kind: 'fineMultiple', multiplier, minRubles: maxAmount ? Number(maxAmount) : undefined };
  if (!maxAmount) return undefined;
  const maxRubles = Number(maxAmount);
  const minRubles = Number(minAmount ?? maxAmount);
  if (!isCriminal) return { kind: 'fine', minRubles, maxRubles };
  const income = readTerm(INCOME_PERIOD.exec(text));
  return {
    kind: 'criminalFine',
    minRubles: upToWord && !minAmount ? undefined : minRubles,
    maxRubles,
    minIncomeMonths: income?.min,
    maxIncomeMonths: income?.max,
  };
}

function parseAlternative(text: string, isCriminal: boolean): Alternative {
  const arrest = findTerm(text, 'административный арест');
  const suspension = findTerm(text, 'приостановление деятельности');
  const work = findTerm(text, 'обязательны(?:е|ми) работ(?:ы|ами)');
  const confiscation = /конфискаци[а-я]+ (.+?)( или без таковой)?$/.exec(text);
  const penalties: (Penalty | undefined)[] = [
    text.includes('предупреждение') ? { kind: 'warning' } : undefined,
    findFine(text, isCriminal),
    ...MONTH_PENALTY_PATTERNS.map(([kind, pattern]) => {
      const term = findTerm(text, pattern);
      return term && { kind, minMonths: term.min, maxMonths: term.max, isOptional: term.isOptional };
    }),
    arrest && { kind: 'arrest', minDays: arrest.min, maxDays: arrest.max },
    suspension && { kind: 'suspension', minDays: suspension.min, maxDays: suspension.max },
    work && { kind: 'compulsoryWork', minHours: work.min, maxHours: work.max },
    confiscation
      ? { kind: 'confiscation', item: confiscation[1] ?? '', isOptional: Boolean(confiscation[2]) }
      : undefined,
    text.includes('выдворени')
      ? { kind: 'expulsion', isOptional: /или без такового$/.test(text) }
      : undefined,
  ];
  const isForCamera = text.includes('в случае фиксации');
  const isInsteadOfArrest = text.includes('не может применяться административный арест');
  return {
    penalties: penalties.filter((penalty) => penalty !== undefined),
    condition: isForCamera ? 'camera' : isInsteadOfArrest ? 'cannotBeArrested' : undefined,
  };
}

/** Reads the sanctions out of a part's official `text`. A procedural part has none. */
export function parseSanction(text: string): Sanction[] {
  const paragraph = text.split('\n').find((line) => SANCTION_START.test(line));
  if (!paragraph) return [];
  const isCriminal = paragraph.startsWith('наказыва');
  return replaceNumerals(paragraph.replace(/[.;]$/, ''))
    .split('; ')
    .flatMap((clause) => {
      const subjects = SUBJECT_PATTERNS.filter(([, pattern]) => pattern.test(clause)).map(
        ([subject]) => subject,
      );
      const alternatives = clause
        .split(ALTERNATIVE_SEPARATOR)
        .map((alternative) => parseAlternative(alternative, isCriminal));
      return (subjects.length > 0 ? subjects : ['unspecified' as const]).map((subject) => ({
        subject,
        alternatives,
      }));
    });
}
