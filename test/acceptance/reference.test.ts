import { screen } from '@testing-library/react-native';

import { getArticle, getSign } from '../factories/content';
import { renderApp } from '../renderApp';
import { goBack, openTab, pressButton, typeQuery } from '../support/actions';
import { openFirstHit } from '../support/flows';
import { listRowTexts, openRow } from '../support/lists';
import { getScreenTitle, getVisibleText, normalizeSpaces } from '../support/queries';
import { swipeLeft } from '../support/swipeLeft';

it('1. shows the full text and the penalty cards of article 12.8 on a fresh install, offline', async () => {
  const article = getArticle('admin:12.8');
  const { linkOpener } = await renderApp();

  await pressButton('Кодексы');
  await openRow(`12.8 ${article.title}`);

  const lines = [...article.parts, ...article.notes].flatMap(({ text, summary }) =>
    (text ?? summary).split('\n'),
  );
  for (const line of lines) expect(getVisibleText()).toContain(normalizeSpaces(line.replace(/^- /, '')));
  expect(listRowTexts().slice(0, 3)).toEqual([
    expect.stringMatching(/^Часть 1 .*Штраф 45 000 ₽ и Лишение прав 18–24 мес\./i),
    expect.stringMatching(/^Часть 2 .*Штраф 45 000 ₽ и Лишение прав 18–24 мес\./i),
    expect.stringMatching(/^Часть 3 .*Арест 10–15 суток или Штраф 45 000 ₽/),
  ]);
  expect(linkOpener.requestedUrls).toEqual([]);
});

it('2. lists the pedestrian crossing first under signs for the query "5.19"', async () => {
  await renderApp();

  await typeQuery('5.19');

  const rows = listRowTexts();
  expect(rows).toContain('Знаки');
  expect(rows[rows.indexOf('Знаки') + 1]).toMatch(/5\.19\.1 Пешеходный переход/);
});

it('3. fills the star of a sign and lists the sign in Favorites', async () => {
  await renderApp();
  await openFirstHit('знак 3.27');

  await pressButton('Добавить в избранное');

  expect(screen.getByRole('button', { name: 'Убрать из избранного' })).toBeSelected();
  await goBack();
  await openTab('Избранное');
  expect(listRowTexts()).toEqual([`Знак 3.27 ${getSign('sign:3.27').name}`]);
});

it('4. shows the empty state after the only favorite is swiped away', async () => {
  const { database } = await renderApp({ favoriteIds: ['admin:12.8'] });
  await openTab('Избранное');

  await swipeLeft('favorite-admin:12.8');

  expect(screen.getByText('Нажмите на звёздочку у любой статьи или знака')).toBeOnTheScreen();
  expect(database.selectRows('SELECT * FROM favorites')).toEqual([]);
});

it('11. explains that there is no connection when the official source is opened offline', async () => {
  await renderApp();
  await openFirstHit('12.8');

  await pressButton('Официальный источник');

  expect(screen.getByText(/^Нет соединения/)).toBeOnTheScreen();
  expect(getScreenTitle()).toBe('Статья 12.8');
});
