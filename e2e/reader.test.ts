import assert from 'node:assert/strict';
import type { Page } from 'playwright-core';

import { getControl, openFirstResult, tapControl, typeQuery } from './support/actions';
import { testInBrowser } from './support/testInBrowser';
import { readVisibleText, waitForTopOfList, waitForVisibleText } from './support/viewport';

async function openFindInPlenum(page: Page): Promise<void> {
  await openFirstResult(page, 'пленум 20');
  await tapControl(page, 'Найти в документе');
}

testInBrowser('a link to a late part of a long article opens with that part at the top', async (page) => {
  await openFirstResult(page, '12.21.1 ч 9');

  await waitForTopOfList(getControl(page, /^Часть 9$/, 'heading'));
});

testInBrowser('a link to a late item of Plenum ruling 20 opens with that item at the top', async (page) => {
  await openFirstResult(page, 'пленум 20 п 27');

  await waitForTopOfList(page.getByText(/^Пункт 27 ·/));
});

testInBrowser('the table of contents jumps to a distant item', async (page) => {
  await openFirstResult(page, 'пленум 20 п 27');
  await tapControl(page, 'Содержание');
  await tapControl(page, /^п\. 4 /);

  await waitForTopOfList(page.getByText(/^Пункт 4 ·/));
});

testInBrowser('find in document scrolls to a match far below', async (page) => {
  await openFindInPlenum(page);
  assert.doesNotMatch(await readVisibleText(page), /собственнику прицепа/);

  await typeQuery(page, 'камеры собственнику прицепа');

  await waitForVisibleText(page, 'Абзац 1 из', 'камеры собственнику прицепа');
});
