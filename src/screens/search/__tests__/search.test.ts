import { screen, within } from '@testing-library/react-native';

import { getPart } from '../../../../test/factories/content';
import { relaunchApp, renderApp } from '../../../../test/renderApp';
import { goBack, openTab, pressButton, typeQuery } from '../../../../test/support/actions';
import { openFirstHit } from '../../../../test/support/flows';
import { listRows, listRowTexts } from '../../../../test/support/lists';
import { getInheritedColor, loadNativeStyles } from '../../../../test/support/nativeStyles';
import { getScreenTitle, getVisibleText, listHeadings } from '../../../../test/support/queries';
import { LIGHT_COLORS } from '../../../styles/tokens';

async function openSearch(options?: Parameters<typeof renderApp>[0]) {
  const services = await renderApp(options);
  await openTab('Поиск');
  return services;
}

function listRecentSigns() {
  return getVisibleText().match(/Знак [\d.]+/g) ?? [];
}

it('shows the penalty in the first row for an article number', async () => {
  await openSearch();

  await typeQuery('12.8');

  expect(listRowTexts().slice(0, 2)).toEqual([
    'Статьи',
    `12.8 ч. 1 ${getPart('admin:12.8:1').title} 45 000 ₽ и лишение 18–24 мес.`,
  ]);
});

it('highlights the match', async () => {
  loadNativeStyles();
  await openSearch();

  await typeQuery('знак остановка запрещена');

  const match = within(listRows()[1]!).getAllByText(/^Остановка( запрещена)?$/)[0]!;
  expect(getInheritedColor(match, 'backgroundColor')).toBe(LIGHT_COLORS.fineTint);
});

it('opens the article at the part that matched', async () => {
  await openSearch();

  await openFirstHit('превышение на 47');

  expect(getScreenTitle()).toBe('Статья 12.9');
  expect(screen.getByRole('button', { name: 'ч. 3', selected: true })).toBeOnTheScreen();
});

it('narrows the results to one group by its chip', async () => {
  await openSearch();
  await typeQuery('3.1');
  expect(listHeadings().length).toBeGreaterThan(1);

  await pressButton(/^Знаки \d+$/);

  expect(listHeadings()).toEqual(['Знаки']);
});

it('shows every group again for a new query', async () => {
  await openSearch();
  await typeQuery('3.1');
  await pressButton(/^Знаки \d+$/);

  await typeQuery('ст. 12.8');

  expect(listHeadings()).toContain('Статьи');
});

it('says which query it searched after correcting the keyboard layout', async () => {
  await openSearch();

  await typeQuery('njybhjdrf');

  expect(screen.getByText('Показаны результаты для «тонировка»')).toBeOnTheScreen();
});

it('suggests a number when nothing matches', async () => {
  await openSearch();

  await typeQuery('щщщъъъ');

  expect(screen.getByText(/^Ничего не найдено.*12\.8/)).toBeOnTheScreen();
});

it.each(['(((', '**', '\\\\', '[a-', '🚓🚓', 'щ'.repeat(200)])(
  'shows the no-match state for bad input %#',
  async (query) => {
    await openSearch();

    await typeQuery(query);

    expect(screen.getByText(/^Ничего не найдено/)).toBeOnTheScreen();
  },
);

it('limits the field to 200 characters', async () => {
  await openSearch();

  expect(screen.getByRole('searchbox')).toHaveProp('maxLength', 200);
});

it('runs an example query', async () => {
  await openSearch();

  await pressButton('знак 3.27');

  expect(listRowTexts()[1]).toContain('Знак 3.27');
});

describe('recent sections', () => {
  it.each(['1', '    ', ' я '])('replace the results for the query "%s"', async (query) => {
    await openSearch({ storedValues: { recentIds: '["sign:3.27"]' } });

    await typeQuery(query);

    expect(listHeadings()).toContain('Недавние разделы');
    expect(listRecentSigns()).toEqual(['Знак 3.27']);
  });

  it('come newest first and without repeats, after a restart', async () => {
    const services = await openSearch();
    for (const query of ['знак 3.27', 'знак 2.4', 'знак 3.1', 'знак 2.4']) {
      await openFirstHit(query);
      await goBack();
    }

    await relaunchApp(services);
    await openTab('Поиск');

    expect(listRecentSigns()).toEqual(['Знак 2.4', 'Знак 3.1', 'Знак 3.27']);
  });

  it('leave out what a content update removed', async () => {
    await openSearch({ storedValues: { recentIds: '["sign:99.9", "unknown", "sign:2.4"]' } });

    expect(listRecentSigns()).toEqual(['Знак 2.4']);
  });
});
