import { findMissingFigures } from '../checkFigures';

it.each([
  ['a changed figure', 'Не ближе 15 м.', 'Не ближе 150 м.', ['15']],
  ['a changed fraction', 'До 3,5 т.', 'До 3 т или 5 т.', ['3,5']],
  ['a missing provision number', 'Кроме пункта 9.1(1).', 'Кроме п. 9.1.', ['9.1(1)']],
  ['a missing measure in words', 'Стаж от двух лет.', 'Нужен стаж.', ['2']],
  ['a missing figure of a footnote', '<*> Не дольше 7 минут.', 'Недолго.', ['7']],
])('reports %s', (_description, officialText, summary, expected) => {
  expect(findMissingFigures(officialText, summary, [])).toEqual(expected);
});

it.each([
  ['a figure in words', 'Не более 2 саней.', 'До двух саней.'],
  ['grouped digits', 'До 1000 мм.', 'До 1\u00a0000 мм.'],
  ['a footnote’s citation', '<*> По закону от 1 мая 2001 г. № 7-ФЗ.', 'По закону.'],
  ['a renumbered sign', 'У знака 5.33.1.', 'У знака 5.39.'],
])('accepts %s', (_description, officialText, summary) => {
  expect(findMissingFigures(officialText, summary, [])).toEqual([]);
});

it('accepts a number that a cited range covers', () => {
  expect(findMissingFigures('Знаки 3.1, 3.2, 3.3.', 'Знаки 3.1–3.3.', ['sign:3.2'])).toEqual([]);
});
