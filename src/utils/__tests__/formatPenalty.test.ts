import { getPart } from '../../../test/factories/content';
import { normalizeSpaces } from '../../../test/support/queries';
import { bundledContent } from '../../data/bundledContent';
import type { Alternative, Penalty } from '../../types/penalties';
import { describeMeasures, formatLimitation } from '../formatPartFacts';
import { describePenalty, formatSanctions } from '../formatPenalty';
import { splitSharedPenalty } from '../splitSharedPenalty';

it.each<[Penalty, string]>([
  [{ kind: 'fine', minRubles: 1500, maxRubles: 2250 }, '1 500–2 250 ₽'],
  [{ kind: 'deprivation', minMonths: 18, maxMonths: 24 }, '18–24 мес.'],
  [{ kind: 'deprivation', minMonths: 12, maxMonths: 12 }, '1 год'],
  [{ kind: 'imprisonment', minMonths: 36, maxMonths: 84 }, '3–7 лет'],
  [{ kind: 'imprisonment', maxMonths: 12 }, 'до 1 года'],
  [{ kind: 'imprisonment', maxMonths: 24 }, 'до 2 лет'],
  [{ kind: 'arrest', maxDays: 15 }, 'до 15 суток'],
  [{ kind: 'compulsoryWork', minHours: 100, maxHours: 200 }, '100–200 ч'],
])('words the amount of %j as %s', (penalty, amount) => {
  expect(normalizeSpaces(describePenalty(penalty).amount)).toBe(amount);
});

describe('formatSanctions', () => {
  it.each([
    ['admin:12.9:7', 'Наказание: лишение прав 1 год или штраф 7 500 ₽ (если зафиксировано камерой)'],
    [
      'admin:12.8:3',
      'Наказание: арест 10–15 суток или штраф 45 000 ₽ (только для тех, кого нельзя арестовать)',
    ],
    [
      'admin:20.25:1',
      'Наказание: штраф в 2-кратном размере (не менее 1 000 ₽) или арест до 15 суток или обязательные работы до 50 ч',
    ],
  ])('keeps the alternatives and conditions of %s', (partId, expected) => {
    expect(normalizeSpaces(formatSanctions(getPart(partId).sanctions))).toBe(expected);
  });

  it('gives each subject its own line', () => {
    const lines = formatSanctions(getPart('admin:12.23:3').sanctions).split('\n');

    expect(lines.map((line) => line.split(/:| \(/)[0])).toEqual([
      'Водитель',
      'Должностные лица',
      'Юридические лица',
    ]);
  });

  it('words every bundled sanction with no missing value', () => {
    const texts = bundledContent.articles.flatMap(({ parts }) =>
      parts.map(({ sanctions }) => formatSanctions(sanctions)),
    );

    expect(texts.filter((text) => /undefined|NaN|null/.test(text))).toEqual([]);
  });
});

describe('splitSharedPenalty', () => {
  const fine: Penalty = { kind: 'criminalFine', maxRubles: 300_000 };
  const imprisonment: Penalty = { kind: 'imprisonment', maxMonths: 24 };
  const ban: Penalty = { kind: 'activityBan', maxMonths: 36 };
  const splitAlternatives = (alternatives: Alternative[]) =>
    splitSharedPenalty({ subject: 'unspecified', alternatives });

  it('separates a penalty that every alternative ends with', () => {
    expect(splitAlternatives([{ penalties: [fine, ban] }, { penalties: [imprisonment, ban] }])).toEqual({
      alternatives: [{ penalties: [fine] }, { penalties: [imprisonment] }],
      sharedPenalty: ban,
    });
  });

  it.each<[string, Penalty[]]>([
    ['lacks', []],
    ['makes optional', [{ ...ban, isOptional: true }]],
  ])('leaves in place a penalty that one alternative %s', (_difference, additionalPenalties) => {
    const alternatives = [{ penalties: [fine, ban] }, { penalties: [imprisonment, ...additionalPenalties] }];

    expect(splitAlternatives(alternatives)).toEqual({ alternatives });
  });
});

it('names the court only beside a second limitation period', () => {
  const courtPeriod = { count: 90, unit: 'days', body: 'court' } as const;

  expect(normalizeSpaces(formatLimitation([courtPeriod]))).toBe('90 дней');
  expect(normalizeSpaces(formatLimitation([{ count: 60, unit: 'days', body: 'police' }, courtPeriod]))).toBe(
    '60 дней, в суде 90 дней',
  );
});

it.each([
  [{ removal: true, detention: false }, 'Отстранение'],
  [{ removal: false, detention: true }, 'Задержание ТС'],
  [{ removal: false, detention: false }, 'Нет'],
  [{ removal: false, detention: false, measuresNote: 'Примечание' }, 'По обстоятельствам'],
])('describes the measures %j as «%s»', (measures, value) => {
  expect(describeMeasures({ ...getPart('admin:12.6:0'), measuresNote: undefined, ...measures }).value).toBe(
    value,
  );
});
