import { getEditDistance } from '../text/getEditDistance';

describe('getEditDistance', () => {
  it.each([
    ['substitution', 'абгон'],
    ['deletion', 'обгн'],
    ['insertion', 'обгонн'],
    ['swap of neighbors', 'огбон'],
  ])('counts a %s as one edit', (_, typo) => {
    expect(getEditDistance(typo, 'обгон', 2)).toBe(1);
  });

  it('returns maxDistance + 1 for a larger distance', () => {
    expect(getEditDistance('стоянка', 'обгоны', 2)).toBe(3);
  });
});
