import * as fc from 'fast-check';

import { checkProperty } from '../../../../test/support/checkProperty';
import { createTextFinder } from '../createTextFinder';

function listMatches(query: string, text: string) {
  return createTextFinder(query)(text).map(({ start, end }) => text.slice(start, end));
}

it.each([
  ['case', 'маяк', 'Маяк и МАЯК', ['Маяк', 'МАЯК']],
  ['ё', 'желтый', 'ЖЁЛТЫЙ', ['ЖЁЛТЫЙ']],
  ['decomposed letters', 'же\u0308лтыи\u0306', 'желтый', ['желтый']],
  ['spacing', ' ст.  12 ', 'ст.\u00A012', ['ст.\u00A012']],
  ['the kind of dash', '10-15', '10–15', ['10–15']],
  ['the kind of quote', '"стоп"', '«Стоп»', ['«Стоп»']],
])('ignores %s', (_difference, query, text, matches) => {
  expect(listMatches(query, text)).toEqual(matches);
});

it('takes a dot literally', () => {
  expect(listMatches('12.8', '1228 12.8')).toEqual(['12.8']);
});

it('finds nothing for a single character', () => {
  expect(listMatches(' а ', 'а а а')).toEqual([]);
});

it('finds any phrase, pattern characters included, in a text that contains it', () => {
  const phraseArbitrary = fc.string({
    unit: fc.constantFrom(...'аЁеЯz19.*+?^${}()|[]\\/-–"«🚓'),
    minLength: 2,
  });

  checkProperty(
    fc.property(phraseArbitrary, (phrase) => {
      expect(listMatches(phrase, `юю ${phrase} юю`)).toEqual([phrase]);
    }),
  );
});

it('returns ordered ranges that do not overlap, for any query', () => {
  checkProperty(
    fc.property(fc.string({ unit: 'binary' }), (query) => {
      const offsets = createTextFinder(query)(query.repeat(3)).flatMap(({ start, end }) => [start, end]);
      expect(offsets).toEqual([...offsets].sort((left, right) => left - right));
    }),
  );
});
