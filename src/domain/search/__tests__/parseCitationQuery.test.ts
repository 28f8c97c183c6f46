import * as fc from 'fast-check';

import { parseCitationQuery } from '../query/parseCitationQuery';

const PROPERTY_OPTIONS = { seed: 1208, numRuns: 500 };

const segments = fc.array(fc.integer({ min: 1, max: 40 }), { minLength: 2, maxLength: 3 });
const partLabel = fc.constantFrom('1', '2', '3.1', '4', '12');

describe('parseCitationQuery', () => {
  it('reads the number with any separator between its segments', () => {
    fc.assert(
      fc.property(segments, fc.constantFrom('.', ',', ' ', '/', '-', '. ', 'ю'), (parts, separator) => {
        expect(parseCitationQuery(`ст ${parts.join(separator)}`)?.number).toBe(parts.join('.'));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('reads the article and the part in either order, with any abbreviations and spacing', () => {
    const articleWord = fc.constantFrom('', 'ст', 'ст.', 'статья', 'статьи');
    const partWord = fc.constantFrom('ч', 'ч.', 'часть');
    const space = fc.constantFrom('', ' ');
    fc.assert(
      fc.property(
        fc.record({ segments, partLabel, articleWord, partWord, space, isPartFirst: fc.boolean() }),
        (sample) => {
          const number = sample.segments.join('.');
          const article = `${sample.articleWord}${sample.space}${number}`.trim();
          const part = `${sample.partWord}${sample.space}${sample.partLabel}`;
          const text = sample.isPartFirst ? `${part} ${article}` : `${article} ${part}`;
          expect(parseCitationQuery(text)).toMatchObject({
            number,
            partLabel: sample.partLabel,
            remainder: '',
          });
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('reads a part whose number precedes its keyword', () => {
    expect(parseCitationQuery('4 часть статьи 12.15')).toMatchObject({ number: '12.15', partLabel: '4' });
  });

  it('writes a number in parentheses as another segment', () => {
    expect(parseCitationQuery('13.11(1)')?.number).toBe('13.11.1');
  });

  it.each([
    ['ст 12.8', 'article'],
    ['12.8 коап рф', 'admin'],
    ['ст. 264.1 ук', 'criminal'],
    ['п 8.4', 'item'],
    ['ст 8.4 пдд', 'clause'],
    ['знак 3.1', 'sign'],
    ['разметка 1.1', 'marking'],
    ['п. 4.3 перечня', 'fault'],
  ])('takes the scope of "%s" from its keywords', (text, scope) => {
    expect(parseCitationQuery(text)?.scope).toBe(scope);
  });

  it('keeps the name of an act as the remainder', () => {
    expect(parseCitationQuery('п 11 пленума 20')).toMatchObject({ number: '11', remainder: 'пленума 20' });
  });

  it.each(['0.3 промилле', '3,5 тонны', 'превышение на 47', '196-фз'])(
    'finds no citation in "%s"',
    (text) => {
      expect(parseCitationQuery(text)).toBeUndefined();
    },
  );
});
