import type { DocumentKind } from '../indexing/listDocuments';

type KindFactors = Partial<Record<DocumentKind, number>>;

/** With no other cue, a query describes an offence. */
const BASE_PRIORS: Record<DocumentKind, number> = {
  trafficOffence: 1,
  otherOffence: 0.96,
  crime: 0.92,
  procedure: 0.96,
  note: 0.8,
  clause: 0.93,
  term: 0.8,
  admission: 0.86,
  fault: 0.82,
  sign: 0.88,
  marking: 0.86,
  act: 0.85,
  actSection: 0.76,
  topic: 0.9,
};

function createCuePattern(alternatives: string): RegExp {
  return new RegExp(`(^|[^а-я])(${alternatives})($|[^а-я])`);
}

/** The wording of a query that shows which kind of document it asks for. */
const INTENTS: { pattern: RegExp; factors: KindFactors }[] = [
  {
    pattern: createCuePattern(
      'штраф[а-я]{0,2}|оштраф[а-я]+|наказ[а-я]+|ответственность|лиш(ение|ат|ают)|что будет|грозит|стать[яеию]|коап',
    ),
    factors: { trafficOffence: 1.2, otherOffence: 1.2, crime: 1.15, procedure: 1.15 },
  },
  {
    pattern: /^(по|на|под|через|без|не) /,
    factors: { trafficOffence: 1.05, term: 0.8, sign: 0.9, marking: 0.9 },
  },
  {
    // A verb in the past tense reports what a driver did.
    pattern: createCuePattern('(?!сигнал|правил|предел|самосвал)[а-я]{2,}[аеиуыя]л(ся)?'),
    factors: { trafficOffence: 1.1, otherOffence: 1.1, crime: 1.1, procedure: 1.05 },
  },
  { pattern: createCuePattern('уголов[а-я]+|ук|тюрьм[а-я]+'), factors: { crime: 1.3 } },
  {
    pattern:
      /^(что (значит|означает) |как (выглядит|называется) |какой )?([а-я]+(ый|ий|ой|ая) )?(знак|табличк)[аи]?( |$)/,
    factors: { sign: 1.3 },
  },
  {
    // A description of a picture.
    pattern:
      /(^| )(знак|табличка) со? |(бел|син|красн|желт|зелен|черн)(ый|ий|ом|ем) (круг|круж|квадрат|треугольни|ромб|фон)/,
    factors: { sign: 1.2 },
  },
  { pattern: createCuePattern('действует|распространяется|зона действия'), factors: { sign: 1.2 } },
  { pattern: createCuePattern('разметк[аи]|на асфальте'), factors: { marking: 1.2 } },
  {
    pattern: createCuePattern(
      'можно|нельзя|докуда|разрешен[аоы]? ли|обязан[аы]?|должен|нужн[оаы]|нужен|надо|где|когда|кто|кому|как|расстояни[еи]|метров|возраста?|пдд|правил[ао]|пункт',
    ),
    factors: { clause: 1.18, admission: 1.15, fault: 1.1, procedure: 1.1, actSection: 1.08 },
  },
  {
    pattern: createCuePattern('что так(ое|ая|ой)|кто так(ой|ие)|считается|определение|понятие|термин|это'),
    factors: { term: 1.35 },
  },
  {
    pattern: createCuePattern(
      'пленум[а-я]*|приказ[а-я]?|закон[а-я]?|фз|гост[а-я]?|конвенци[а-я]+|регламент[а-я]?|вс',
    ),
    factors: { act: 1.35, actSection: 1.35 },
  },
];

/** «Можно ли под знак …» asks what the sign allows, and not for the penalty. */
const SIGN_QUESTION_PATTERN =
  /(^| )(можно|может|могут|разрешен[аоы]?|кому|кого|докуда) (.* )?(знак|под кирпич)/;
const SIGN_QUESTION_FACTOR = 1.5;

/** Returns the score factor of each kind of document for the normalized query `text`. */
export function getPriors(text: string): Record<DocumentKind, number> {
  const priors = { ...BASE_PRIORS };
  if (SIGN_QUESTION_PATTERN.test(text)) priors.sign *= SIGN_QUESTION_FACTOR;
  // Otherwise «под знак» and «за знак» describe an offence; they do not ask for a sign.
  const cueText = text.replace(/^что за /, '').replace(/(^| )(под|за|на|без|нет) знак[а-я]*/g, ' ');
  for (const { pattern, factors } of INTENTS) {
    if (!pattern.test(cueText)) continue;
    for (const kind of Object.keys(factors) as DocumentKind[]) priors[kind] *= factors[kind]!;
  }
  return priors;
}
