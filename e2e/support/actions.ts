import type { Locator, Page } from 'playwright-core';

type Role = Parameters<Page['getByRole']>[0];

const SWIPE_STEP_COUNT = 12;

/** The first control on the current screen whose name contains `name`. Screens below it are hidden from roles. */
export function getControl(page: Page, name: string | RegExp, role: Role = 'button'): Locator {
  return page.getByRole(role, { name }).first();
}

export function tapControl(page: Page, name: string | RegExp, role: Role = 'button'): Promise<void> {
  return getControl(page, name, role).click();
}

export function fillField(page: Page, name: string, value: string): Promise<void> {
  return getControl(page, name, 'textbox').fill(value);
}

export function typeQuery(page: Page, query: string): Promise<void> {
  return page.getByRole('searchbox').last().fill(query);
}

export async function pickDate(page: Page, fieldLabel: string, isoDate: string): Promise<void> {
  await tapControl(page, `${fieldLabel}:`);
  await page.getByLabel('Дата', { exact: true }).fill(isoDate);
  await tapControl(page, 'Готово');
}

/** Searches from Home and opens the result whose row contains `rowText`. */
export async function openResult(page: Page, query: string, rowText: string | RegExp): Promise<void> {
  await typeQuery(page, query);
  await tapControl(page, rowText);
}

/** Searches from Home and taps the row under the first group title, whatever that row is. */
export async function openFirstResult(page: Page, query: string): Promise<void> {
  await typeQuery(page, query);
  await getControl(page, /^Все$/).waitFor();
  await page.getByRole('heading').first().locator('xpath=following::*[@role="button"][1]').click();
}

/** Scrolls the list under the middle of the screen. */
export async function scrollList(page: Page, distance: number): Promise<void> {
  const { width = 0, height = 0 } = page.viewportSize() ?? {};
  await page.mouse.move(width / 2, height * 0.6);
  await page.mouse.wheel(0, distance);
}

/** Picks the first option of each of `questionCount` questions and moves on. */
export async function answerQuestions(page: Page, questionCount: number): Promise<void> {
  for (let index = 0; index < questionCount; index++) {
    await page.getByRole('radio', { disabled: false }).first().click();
    await tapControl(page, /^(Далее|Результаты)$/);
  }
}

/** Drags a finger across `row` from right to left, as touch events from the browser's input pipeline. */
export async function swipeLeft(page: Page, row: Locator): Promise<void> {
  await row.click({ trial: true });
  const box = await row.boundingBox();
  if (!box) throw new Error(`${row} has no bounding box`);
  const session = await page.context().newCDPSession(page);
  const y = box.y + box.height / 2;
  for (let stepIndex = 0; stepIndex <= SWIPE_STEP_COUNT; stepIndex++) {
    const x = box.x + box.width * (0.9 - (0.8 * stepIndex) / SWIPE_STEP_COUNT);
    const type = stepIndex === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
