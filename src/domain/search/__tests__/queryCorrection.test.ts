import * as fc from 'fast-check';

import { filterIds } from '../filterIds';
import { findHighlights } from '../findHighlights';
import { searchContent } from '../searchContent';
import { bundledIndex, listHitIds } from './searchFixtures';

describe('query correction', () => {
  it.each([
    ['a typo', 'танировка', 'тонировка'],
    ['two typos in a long word', 'исскуственная неровность', 'искусственная неровность'],
    ['the soft sign in place of the hard one', 'вьезд запрещен', 'въезд запрещен'],
    ['the Latin layout', ',tp cnhf[jdrb', 'без страховки'],
    ['the Latin layout in a citation', 'cn 12.8', 'ст 12.8'],
    ['a typo in the Latin layout', 'nfybhjdrf', 'тонировка'],
  ])('reports the correction of %s', (_, query, correctedQuery) => {
    expect(searchContent(bundledIndex, query).correctedQuery).toBe(correctedQuery);
  });

  it.each(['тонировка', 'тонир', 'ремнями', 'ч. 1 ст. 12.8', 'abs'])(
    'reports no correction for "%s"',
    (query) => {
      expect(searchContent(bundledIndex, query).correctedQuery).toBeUndefined();
    },
  );

  it('reads Latin look-alike letters as Cyrillic', () => {
    expect(listHitIds('OCAГO')).toEqual(listHitIds('ОСАГО'));
  });

  it('reads decomposed letters as composed ones', () => {
    expect(listHitIds('жёлтый'.normalize('NFD'))).toEqual(listHitIds('жёлтый'));
  });
});

describe('bad input', () => {
  it.each(['', 'я', '   ', '***', '\\\\', '([', '🚗🚓', 'фыщжъх', '99.99'])(
    'finds nothing for "%s"',
    (query) => {
      expect(searchContent(bundledIndex, query)).toEqual({ groups: [], highlightTerms: [] });
    },
  );

  it('never throws, and returns no empty group and no repeated hit', () => {
    const fragment = fc.oneof(
      fc.constantFrom('ст', 'ч', 'п', 'знак', 'прим', 'не', 'на', 'превышение', 'при', 'constructor', '12.8'),
      fc.constantFrom(' ', ' ', '.', ',', '(', ')', '[', '*', '\\', '+', '-', '%'),
      fc.nat(300).map(String),
      fc.string({ unit: 'binary', maxLength: 3 }),
      fc.stringMatching(/^[а-яёa-z]{1,9}$/),
    );
    const queries = fc.array(fragment, { maxLength: 40 }).map((fragments) => fragments.join(''));
    fc.assert(
      fc.property(queries, (query) => {
        const { groups, highlightTerms } = searchContent(bundledIndex, query);
        findHighlights(query, highlightTerms);
        filterIds(bundledIndex, query, ['admin:12.8:1', 'sign:3.1']);

        const ids = groups.flatMap((group) => group.hits.map((hit) => hit.id));
        expect(groups.filter((group) => group.hits.length === 0)).toEqual([]);
        expect(new Set(ids).size).toBe(ids.length);
      }),
      { seed: 1208, numRuns: 500 },
    );
  });
});
