import * as fc from 'fast-check';

import { checkProperty } from '../../../../test/support/checkProperty';
import { parseAmount } from '../parseAmount';

const amountArbitrary = fc.integer({ min: 1, max: 10_000_000 });

it.each(['5000', '5 000', '5 000 ₽', '5000 руб.', '5\u202F000\u00A0Р', ' 5000,00 рублей\n', '05000'])(
  'reads %j as 5000 rubles',
  (input) => {
    expect(parseAmount(input)).toEqual({ rubles: 5000 });
  },
);

it.each([
  ['  ', 'empty'],
  ['5000,50', 'notInteger'],
  ['0,5', 'notInteger'],
  ['0', 'tooSmall'],
  ['-5', 'tooSmall'],
  ['−5', 'tooSmall'],
  ['10 000 001', 'tooLarge'],
  ['9'.repeat(400), 'tooLarge'],
  ['1e3', 'notNumber'],
  ['0x10', 'notNumber'],
  ['Infinity', 'notNumber'],
  ['₽', 'notNumber'],
  ['1500–2250', 'notNumber'],
  ['5.000', 'ambiguousSeparator'],
  ['1,000,000', 'ambiguousSeparator'],
])('rejects input %# with the error that names the cause', (input, error) => {
  expect(parseAmount(input)).toEqual({ error });
});

it('reads back any amount in the Russian currency format', () => {
  const { format } = new Intl.NumberFormat('ru-RU', { style: 'currency', currency: 'RUB' });

  checkProperty(fc.property(amountArbitrary, (rubles) => parseAmount(format(rubles)).rubles === rubles));
});

it('never rounds kopecks away', () => {
  checkProperty(
    fc.property(
      amountArbitrary,
      fc.integer({ min: 1, max: 99 }),
      fc.constantFrom(',', '.'),
      (rubles, kopecks, separator) => {
        expect(parseAmount(`${rubles}${separator}${kopecks}`)).toEqual({ error: 'notInteger' });
      },
    ),
  );
});

it('gives either an error or a whole amount in range for any input', () => {
  const inputArbitrary = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...'0159 ,.-e₽р'), maxLength: 10 }),
  );

  checkProperty(
    fc.property(inputArbitrary, (input) => {
      const { rubles, error } = parseAmount(input);
      return rubles === undefined
        ? error !== undefined
        : Number.isInteger(rubles) && rubles >= 1 && rubles <= 10_000_000;
    }),
  );
});
