// The syntax of a citation: «частями 2 и 4 статьи 12.7» is one chain of two segments.
import { compareProvisionNumbers } from './compareProvisionNumbers';

/** `other` is a unit that has no id but continues a chain: a chapter, a paragraph, a table. */
export type Unit = 'part' | 'article' | 'item' | 'section' | 'sign' | 'marking' | 'line' | 'other';

export interface CitedNumber {
  value: string;
  /** For the first number of a segment, the offset of the unit word. */
  start: number;
  end: number;
  /** True for the second number of «2 - 4». */
  isRangeEnd: boolean;
}

export interface Segment {
  unit: Unit;
  numbers: CitedNumber[];
  /** True when no comma or conjunction separates this segment from the previous one. */
  isAdjacent: boolean;
  end: number;
}

export interface Chain {
  segments: Segment[];
  start: number;
  end: number;
}

const UNIT_PATTERNS: [Unit, string][] = [
  ['part', 'ч\\.ч\\.|чч?\\.|част(?:ью?|и|ей|ями?|ях)'],
  ['article', 'ст\\.ст\\.|ст\\.|стать(?:ями?|ях|[её]й|[яиею])|статей'],
  ['item', 'п\\.п\\.|пп?\\.|пункт(?:ами?|ах|о[вм]|[аеуы])?'],
  ['section', 'разд\\.|раздел(?:ами?|ах|о[вм]|[аеуы])?'],
  ['sign', 'знак(?:ами?|ах|о[вм]|[аеуи])?\\)?|табличк(?:ами?|ах|ой|[аеуи])|табличек'],
  ['marking', 'разметк(?:ами?|ах|ой|[аеуи])|разметок'],
  ['line', 'лини(?:ями?|ях|ей|[яиюй])'],
  ['other', 'гл\\.|абз\\.|подп\\.|табл\\.|(?:подпункт|подраздел|абзац|глав|таблиц)[а-я]{0,3}'],
];
const ANY_UNIT = UNIT_PATTERNS.map(([, pattern]) => pattern).join('|');
const UNIT_SEARCH = new RegExp(`(?:^|[^а-яёa-z/.])(?=(?:${ANY_UNIT})(?![а-яё]))`, 'gi');
const UNIT_WORD = new RegExp(
  `(?:${UNIT_PATTERNS.map(([, pattern]) => `(${pattern})`).join('|')})(?![а-яё]) ?`,
  'iy',
);

const ORDINAL_STEMS = [
  'перв',
  'втор',
  'трет',
  'четв[её]рт',
  'пят',
  'шест',
  'седьм',
  'восьм',
  'девят',
  'десят',
];
const ORDINAL = new RegExp(
  `(?:${ORDINAL_STEMS.map((stem) => `(${stem})`).join('|')})(?:ой|ая|ую|ьей|ья|ью)(?![а-яё])`,
  'y',
);
// 12, 12.21.1, 13.11(1) and 1.3-3, but not the start of a date, a decimal fraction or «12-й».
const NUMBER = /[1-9]\d{0,3}(?:(?:\.\d{1,2}){1,3}(?:-\d(?![.]?\d))?)?(?:\(\d\))?(?![.,]?\d|-?[а-яё]|\(\d\))/y;
// A subitem's letter or a paragraph's ordinal.
const LABEL = /["«][а-я](?:\.\d)?["»]|[а-я]+(?:ого|ьего|ом|ьем|ым|ьим|ый|ой|ий)(?![а-яё])/y;
const MEASURE =
  /(?: \d{3})* ?(?:[%₽°]|(?:км|см|мм|кг|м|т|г|л|лет|года?|раза?)(?![а-яё])|руб|тыс|сут[ок]|дн[еяи]|день|мес|час[аоы ]|мин[у. ]|метр|тонн|процент)/y;

const CONJUNCTION = '(?:,? (?:и \\(или\\)|и/или|или|либо|и|а также) |, )';
const LIST_SEPARATOR = new RegExp(`${CONJUNCTION}|( ?[-–] ?|—)`, 'y');
const SEGMENT_SEPARATOR = new RegExp(`${CONJUNCTION}(?:в |по )?|( \\(?)`, 'y');
// What may follow a number without ending its list: a footnote mark, a sign's name, a remark in brackets.
const ASIDE = /(?: <\*>| «[^«»\n]*»| "[^"\n]*"| \((?!ч\.|част[ьи] \d)(?:[^()\n]|\([^()\n]*\))*\))+/y;
// «проезжей части», «24 ч.» and «т. п.» are not units.
const FALSE_UNIT_PREFIX = /(?:проезж[а-я]+ част|\d ч\.|т\. ?п\.)$/;

function matchAt(pattern: RegExp, text: string, offset: number): RegExpExecArray | null {
  pattern.lastIndex = offset;
  return pattern.exec(text);
}

function findMatchedGroup(match: RegExpExecArray): number {
  return match.findIndex((group, index) => index > 0 && group !== undefined);
}

function readNumber(text: string, offset: number, unit: Unit): { value: string; end: number } | null {
  const digits = matchAt(NUMBER, text, offset)?.[0];
  if (digits) {
    const end = offset + digits.length;
    return matchAt(MEASURE, text, end) ? null : { value: digits, end };
  }
  const ordinal = unit === 'part' ? matchAt(ORDINAL, text, offset) : null;
  if (ordinal) return { value: String(findMatchedGroup(ordinal)), end: offset + ordinal[0].length };
  const label = unit === 'other' || unit === 'item' ? matchAt(LABEL, text, offset)?.[0] : undefined;
  if (!label || (unit === 'item' && !/^["«]/.test(label))) return null;
  return { value: label, end: offset + label.length };
}

function skipAside(text: string, offset: number): number {
  return offset + (matchAt(ASIDE, text, offset)?.[0].length ?? 0);
}

function readSegment(text: string, offset: number, isAdjacent: boolean): Segment | null {
  const word = matchAt(UNIT_WORD, text, offset);
  const unit = word && UNIT_PATTERNS[findMatchedGroup(word) - 1]?.[0];
  const first = unit && readNumber(text, offset + word[0].length, unit);
  if (!first) return null;

  let last: CitedNumber = { ...first, start: offset, isRangeEnd: false };
  const numbers = [last];
  for (;;) {
    const separator = matchAt(LIST_SEPARATOR, text, skipAside(text, last.end));
    const start = separator ? separator.index + separator[0].length : -1;
    const next = separator && readNumber(text, start, unit);
    if (!next) break;
    const isRangeEnd = separator[1] !== undefined;
    if (isRangeEnd && /^\d/.test(next.value) && compareProvisionNumbers(last.value, next.value) >= 0) break;
    last = { ...next, start, isRangeEnd };
    numbers.push(last);
  }
  return { unit, numbers, isAdjacent, end: last.end };
}

function isPictureUnit(unit: Unit): boolean {
  return unit === 'sign' || unit === 'marking' || unit === 'line';
}

function readChain(text: string, start: number): Chain | null {
  const first = readSegment(text, start, false);
  if (!first) return null;
  const segments = [first];
  let end = first.end;
  while (!isPictureUnit(first.unit)) {
    const separator = matchAt(SEGMENT_SEPARATOR, text, skipAside(text, end));
    const next =
      separator && readSegment(text, separator.index + separator[0].length, separator[1] !== undefined);
    if (!next || isPictureUnit(next.unit)) break;
    segments.push(next);
    end = separator[1] === ' (' && text[next.end] === ')' ? next.end + 1 : next.end;
  }
  return { segments, start, end };
}

/** Finds every chain in `text`, including one inside the brackets of another. */
export function scanChains(text: string): Chain[] {
  const chains: Chain[] = [];
  const segmentOffsets = new Set<number>();
  let offset = 0;
  for (;;) {
    const match = matchAt(UNIT_SEARCH, text, offset);
    if (!match) return chains;
    const start = match.index + match[0].length;
    offset = start + 1;
    if (segmentOffsets.has(start)) continue;
    const chain = readChain(text, start);
    if (!chain) continue;
    const wordEnd = start + (text[start + 1] === '.' ? 2 : 4);
    if (FALSE_UNIT_PREFIX.test(text.slice(Math.max(0, start - 12), wordEnd))) continue;
    for (const segment of chain.segments) segmentOffsets.add(segment.numbers[0]?.start ?? start);
    chains.push(chain);
  }
}
