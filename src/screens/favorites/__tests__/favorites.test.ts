import { fireEvent, screen } from '@testing-library/react-native';

import { createContent, getAct, getArticle, getClause, getSign } from '../../../../test/factories/content';
import { relaunchApp, renderApp } from '../../../../test/renderApp';
import { flushUpdates, goBack, openTab, pressButton, pressTwice } from '../../../../test/support/actions';
import { openFirstHit } from '../../../../test/support/flows';
import { listRows, listRowTexts, pressRow } from '../../../../test/support/lists';
import { getScreenTitle, normalizeSpaces } from '../../../../test/support/queries';
import { swipeLeft } from '../../../../test/support/swipeLeft';
import { bundledContent } from '../../../data/bundledContent';

const EMPTY_MESSAGE = 'Нажмите на звёздочку у любой статьи или знака';

it('lists a sign, a clause, an act and an article in the order added, after a restart', async () => {
  const act = getAct('act:plenum-20');
  const services = await renderApp();
  for (const query of ['знак 3.27', 'пдд 2.7', act.citationName, 'ст. 12.8']) {
    await openFirstHit(query);
    await pressButton('Добавить в избранное');
    await goBack();
  }

  await relaunchApp(services);
  await openTab('Избранное');

  const titles = [
    getSign('sign:3.27').name,
    getClause('clause:2.7').title,
    act.title,
    getArticle('admin:12.8').title,
  ];
  expect(listRowTexts()).toEqual(titles.map((title) => expect.stringContaining(normalizeSpaces(title))));
});

it('stores one favorite after a double tap on the star', async () => {
  const { database } = await renderApp();
  await openFirstHit('знак 3.27');

  await pressTwice('button', 'Добавить в избранное');

  expect(database.selectRows('SELECT target_kind, target_id FROM favorites')).toEqual([
    { target_kind: 'sign', target_id: 'sign:3.27' },
  ]);
  expect(screen.queryByText(/Не удалось/)).toBeNull();
});

it('leaves the star of an article empty when the clause with its number is a favorite', async () => {
  await renderApp({ favoriteIds: ['clause:12.8'] });

  await openFirstHit('ст. 12.8');

  expect(screen.getByRole('button', { name: 'Добавить в избранное' })).not.toBeSelected();
});

it('removes a favorite when its star is tapped again', async () => {
  await renderApp({ favoriteIds: ['sign:3.27'] });
  await openTab('Избранное');
  await pressRow(listRows()[0]!);
  expect(getScreenTitle()).toBe('Знак 3.27');

  await pressButton('Убрать из избранного');
  await goBack();

  expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
});

it('removes only the swiped row', async () => {
  await renderApp({ favoriteIds: ['sign:3.27', 'sign:2.4', 'sign:3.1'] });
  await openTab('Избранное');

  await swipeLeft('favorite-sign:2.4');

  expect(listRowTexts()).toEqual([expect.stringContaining('Знак 3.27'), expect.stringContaining('Знак 3.1')]);
});

it('keeps a row after a short drag', async () => {
  await renderApp({ favoriteIds: ['sign:3.27'] });
  await openTab('Избранное');

  await swipeLeft('favorite-sign:3.27', 30);

  expect(listRowTexts()).toEqual([expect.stringContaining('Знак 3.27')]);
});

it('removes a row through its screen reader action', async () => {
  await renderApp({ favoriteIds: ['sign:3.27'] });
  await openTab('Избранное');
  const row = screen.getByRole('button', { name: 'Знак 3.27' });
  const action = row.props.accessibilityActions.find(
    ({ label }: { label: string }) => label === 'Убрать из избранного',
  );

  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: action.name } });
  await flushUpdates();

  expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
});

describe('after a content update removes a favorite', () => {
  async function openFavoritesAfterUpdate() {
    const services = await renderApp({ favoriteIds: ['sign:3.27', 'sign:2.4'] });
    await relaunchApp(
      services,
      createContent({ signs: bundledContent.signs.filter(({ id }) => id !== 'sign:3.27') }),
    );
    await openTab('Избранное');
  }

  it('marks its row as no longer in the edition', async () => {
    await openFavoritesAfterUpdate();

    expect(listRowTexts()).toEqual([
      'Знак 3.27 Нет в действующей редакции',
      `Знак 2.4 ${getSign('sign:2.4').name}`,
    ]);
  });

  it('lets the user remove its row', async () => {
    await openFavoritesAfterUpdate();

    await pressButton('Убрать из избранного: Знак 3.27');

    expect(listRowTexts()).toEqual([expect.stringContaining('Знак 2.4')]);
  });
});
