import { parseSpeedQuery } from '../query/parseSpeedQuery';

describe('parseSpeedQuery', () => {
  it.each([
    ['превышение на 47', 47],
    ['превысил на 25 км/ч', 25],
    ['скорость +62', 62],
    ['превышение больше 60', 61],
    ['превышение от 40 до 60', 60],
    ['превышение 20-40', 40],
    ['ехал 110 при 60', 50],
    ['130 вместо 90', 40],
    ['при ограничении 40 ехал 105', 65],
    ['превышение на 30 при ограничении 90', 30],
  ])('reads "%s" as an excess of %i km/h', (text, excessKmh) => {
    expect(parseSpeedQuery(text)?.excessKmh).toBe(excessKmh);
  });

  it.each(['превышение габаритов на 30 см', 'скорость 60', 'превышение скорости', 'ехал 50 при 60'])(
    'finds no excess in "%s"',
    (text) => {
      expect(parseSpeedQuery(text)).toBeUndefined();
    },
  );
});
