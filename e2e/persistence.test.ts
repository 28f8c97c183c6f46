// A reload is the browser's relaunch: only SQLite and the key-value store outlive it.
import assert from 'node:assert/strict';
import type { Page } from 'playwright-core';

import { fillField, getControl, openFirstResult, swipeLeft, tapControl } from './support/actions';
import { retryAssertion } from './support/retryAssertion';
import { testInBrowser } from './support/testInBrowser';
import { waitForVisibleText } from './support/viewport';

const HOSTILE_NOTE = `"Иванов" '); DROP TABLE checklist_runs; --\n<img src=x onerror=alert(1)> \\n %s ?1 🚔👮‍♀️`;
const DARK_PAGE_COLOR = 'rgb(44, 44, 44)';

async function addFavorite(page: Page, query: string): Promise<void> {
  await openFirstResult(page, query);
  await tapControl(page, 'Добавить в избранное');
  await getControl(page, 'Убрать из избранного').waitFor();
  await tapControl(page, 'Назад');
  await tapControl(page, 'Очистить');
}

testInBrowser(
  'a reload resumes a checklist run with its tick and its note exactly as typed',
  async (page) => {
    await tapControl(page, 'Чек-листы');
    await tapControl(page, 'Проверка водителя');
    await tapControl(page, /^Добавить заметку/);
    await fillField(page, 'Заметка', HOSTILE_NOTE);
    await page.getByRole('checkbox').nth(1).click();
    // The counter follows the saved state, and writes are ordered, so the note is in the database too.
    await waitForVisibleText(page, 'Отмечено 1 из');

    await page.reload();
    await tapControl(page, 'Чек-листы');
    await tapControl(page, 'Продолжить');

    assert.equal(await getControl(page, 'Заметка', 'textbox').inputValue(), HOSTILE_NOTE);
    assert.equal(await page.getByRole('checkbox').nth(1).isChecked(), true);
    assert.equal(await page.getByRole('checkbox', { checked: true }).count(), 1);
  },
);

testInBrowser(
  'the saved dark theme overrides a light system theme after a reload',
  async (page) => {
    await tapControl(page, 'Настройки', 'tab');
    await tapControl(page, 'Тёмная', 'radio');
    await page.getByRole('radio', { name: 'Тёмная', checked: true }).waitFor();

    await page.reload();

    const pageColor = await getControl(page, 'Постовой', 'heading').evaluate(
      (heading) => getComputedStyle(heading.closest('.bg-page') ?? heading).backgroundColor,
    );
    assert.equal(pageColor, DARK_PAGE_COLOR);
  },
  { colorScheme: 'light' },
);

testInBrowser(
  'a swipe removes that favorite for good and keeps the other',
  async (page) => {
    await addFavorite(page, 'ст 12.6');
    await addFavorite(page, 'знак 3.27');
    await tapControl(page, 'Избранное', 'tab');

    await swipeLeft(page, getControl(page, /^12\.6/));
    await retryAssertion(async () => assert.equal(await getControl(page, /^12\.6/).count(), 0));
    await page.reload();
    await tapControl(page, 'Избранное', 'tab');

    await waitForVisibleText(page, 'Знак 3.27');
    assert.equal(await getControl(page, /^12\.6/).count(), 0);
  },
  { hasTouch: true },
);
