import * as fc from 'fast-check';

import { checkProperty } from '../../../../test/support/checkProperty';
import { parseSpeed } from '../followGuide';

it('reads any speed from 1 to 400, with or without spaces and the unit', () => {
  const suffixArbitrary = fc.constantFrom('', ' ', 'км/ч', ' км/ч', ' КМ/Ч ');

  checkProperty(
    fc.property(fc.integer({ min: 1, max: 400 }), suffixArbitrary, (speedKmh, suffix) => {
      expect(parseSpeed(` ${speedKmh}${suffix}`)).toBe(speedKmh);
    }),
  );
});

it.each(['', '0', '401', '-60', '60,5', '60.5', '6 0', '1e2', '0x40', 'км/ч', '60 миль'])(
  'rejects %j',
  (input) => {
    expect(parseSpeed(input)).toBeUndefined();
  },
);

it('gives nothing or a whole speed in range for any input', () => {
  const inputArbitrary = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...'0159 ,.-e'), maxLength: 4 }),
  );

  checkProperty(
    fc.property(inputArbitrary, (input) => {
      const speedKmh = parseSpeed(input);
      return speedKmh === undefined || (Number.isInteger(speedKmh) && speedKmh >= 1 && speedKmh <= 400);
    }),
  );
});
