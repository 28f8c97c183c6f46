import {
  DAY_FORMS,
  formatCount,
  formatDuration,
  formatKopecks,
  formatRubles,
  selectPluralForm,
} from '../formatNumbers';

it('selects the same plural form as the Unicode rules for Russian', () => {
  const pluralRules = new Intl.PluralRules('ru');
  const counts = [...Array(1200).keys()];

  expect(counts.map((count) => selectPluralForm(count, ['one', 'few', 'many']))).toEqual(
    counts.map((count) => pluralRules.select(count)),
  );
});

it.each([
  [formatRubles(750), '750 ₽'],
  [formatRubles(10_000_000), '10 000 000 ₽'],
  [formatKopecks(375_000), '3 750 ₽'],
  [formatKopecks(56_250), '562,50 ₽'],
  [formatKopecks(100_005), '1 000,05 ₽'],
  [formatKopecks(75), '0,75 ₽'],
  [formatCount(1021, DAY_FORMS), '1 021 день'],
  [formatDuration(59), '59 с'],
])('formats %s with no-break spaces', (actual, expected) => {
  expect(actual).toBe(expected.replaceAll(' ', '\u00A0'));
});
