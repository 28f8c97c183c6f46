import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../../test/renderApp';
import { openTab, pressButton, typeQuery } from '../../../../test/support/actions';
import { listRowTexts, openRow } from '../../../../test/support/lists';
import { getScreenTitle } from '../../../../test/support/queries';

function listRowNumbers() {
  return listRowTexts().map((text) => /^[\d.]+( ч\. [\d.]+)?/.exec(text)?.[0]);
}

async function applyFilters(...chips: string[]) {
  await pressButton(/^Фильтры/);
  for (const chip of chips) await pressButton(chip);
  await pressButton(/^Показать: /);
}

beforeEach(async () => {
  await renderApp();
  await openTab('Штрафы');
});

it('counts all 152 parts and starts in article order', () => {
  expect(screen.getByText('152 из 152')).toBeOnTheScreen();
  expect(listRowNumbers().slice(0, 3)).toEqual(['12.1 ч. 1', '12.1 ч. 1.1', '12.2 ч. 1']);
});

it('reverses the article order on a second tap', async () => {
  await pressButton('Сортировка: Статья, по возрастанию');

  expect(listRowNumbers()[0]).toBe('12.37 ч. 3');
});

it('sorts by deprivation both ways', async () => {
  await pressButton('Сортировка: Лишение');
  expect(listRowTexts()[0]).toContain('18–24 мес.');

  await pressButton('Сортировка: Лишение, по убыванию');
  expect(listRowTexts()[0]).toContain('1–3 мес.');
});

it('sorts the filtered rows by fine, with a row without a fine last', async () => {
  await applyFilters('Арест');

  await pressButton('Сортировка: Штраф');

  expect(listRowNumbers()).toEqual(['12.8 ч. 3', '12.26 ч. 2', '12.7 ч. 2', '12.27 ч. 2']);
  expect(screen.getByText('4 из 152')).toBeOnTheScreen();
});

it('shows the penalty of the filtered subject', async () => {
  await typeQuery('12.23');

  await applyFilters('Юрлица');

  expect(listRowNumbers()).toEqual(['12.23 ч. 3', '12.23 ч. 4', '12.23 ч. 5', '12.23 ч. 6']);
  expect(listRowTexts().filter((text) => !text.includes('Юридические лица'))).toEqual([]);
});

it('resets the text, the filters and the order from the empty state', async () => {
  await pressButton('Сортировка: Штраф');
  await typeQuery('12.8');
  await applyFilters('Со скидкой');
  expect(screen.getByText('0 из 152')).toBeOnTheScreen();

  await pressButton('Показать всё');

  expect(screen.getByText('152 из 152')).toBeOnTheScreen();
  expect(listRowNumbers()[0]).toBe('12.1 ч. 1');
  expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
});

it('offers a reset only while the table differs from its default', async () => {
  await pressButton('Сортировка: Статья, по возрастанию');
  expect(screen.getByRole('button', { name: 'Сбросить' })).toBeOnTheScreen();

  await pressButton('Сортировка: Статья, по убыванию');

  expect(screen.queryByRole('button', { name: 'Сбросить' })).toBeNull();
});

it('opens the article at the part of a row', async () => {
  await typeQuery('12.9');

  await openRow('12.9 ч. 5');

  expect(getScreenTitle()).toBe('Статья 12.9');
  expect(screen.getByRole('button', { name: 'ч. 5', selected: true })).toBeOnTheScreen();
});
