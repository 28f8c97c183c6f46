import * as fc from 'fast-check';

import { replaceNumerals } from '../numerals';

const UNITS = [
  '',
  ...'одного двух трех четырех пяти шести семи восьми девяти десяти одиннадцати двенадцати тринадцати четырнадцати пятнадцати шестнадцати семнадцати восемнадцати девятнадцати'.split(
    ' ',
  ),
];
const TENS = [
  '',
  '',
  ...'двадцати тридцати сорока пятидесяти шестидесяти семидесяти восьмидесяти девяноста'.split(' '),
];
const HUNDREDS = [
  '',
  ...'ста двухсот трехсот четырехсот пятисот шестисот семисот восьмисот девятисот'.split(' '),
];

function spellGroup(value: number, scaleWord = ''): (string | undefined)[] {
  const remainder = value % 100;
  const words =
    remainder < 20 ? [UNITS[remainder]] : [TENS[Math.floor(remainder / 10)], UNITS[remainder % 10]];
  return value === 0 ? [] : [HUNDREDS[Math.floor(value / 100)], ...words, scaleWord];
}

function spellInGenitive(value: number): string {
  return [
    ...spellGroup(Math.floor(value / 1e6), 'миллионов'),
    ...spellGroup(Math.floor(value / 1000) % 1000, 'тысяч'),
    ...spellGroup(value % 1000),
  ]
    .filter(Boolean)
    .join(' ');
}

it('reads back any range spelled in the genitive', () => {
  const amount = fc.oneof(fc.integer({ min: 1, max: 999 }), fc.integer({ min: 1, max: 9_999_999 }));
  fc.assert(
    fc.property(amount, amount, (min, max) => {
      expect(replaceNumerals(`от ${spellInGenitive(min)} до ${spellInGenitive(max)} рублей`)).toBe(
        `от ${min} до ${max} рублей`,
      );
    }),
    { seed: 20270110, numRuns: 1000 },
  );
});

it.each([
  ['одной тысячи пятисот', '1500'],
  ['тысячу', '1000'],
  ['Трёх', '3'],
  ['полутора лет', '1,5 лет'],
  ['на срок один год', 'на срок 1 год'],
  ['статья о стаже и семье', 'статья о стаже и семье'],
])('writes «%s» as «%s»', (text, expected) => {
  expect(replaceNumerals(text)).toBe(expected);
});
