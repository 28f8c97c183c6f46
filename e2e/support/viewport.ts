// FlashList keeps off-screen rows in the DOM, so Playwright's own "visible" does not mean "in the viewport".
import assert from 'node:assert/strict';
import type { Locator, Page } from 'playwright-core';

import { retryAssertion } from './retryAssertion';

/** Allows for the padding and the label above a row's first line. */
const MAX_TOP_OFFSET = 48;

/** The text that is opaque, unclipped and uncovered, in DOM order, without icons and with single spaces. */
export async function readVisibleText(page: Page): Promise<string> {
  const text = await page.evaluate(() => {
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    let visibleText = '';
    let previousBlock: Element | null = null;
    while (walker.nextNode()) {
      const block = walker.currentNode.parentElement?.closest('div, h1');
      if (!block?.checkVisibility({ opacityProperty: true })) continue;
      range.selectNode(walker.currentNode);
      const isInViewport = [...range.getClientRects()].every(({ x, width, top, bottom }) =>
        [top + 2, bottom - 2].every((y) => block.contains(document.elementFromPoint(x + width / 2, y))),
      );
      if (!isInViewport) continue;
      visibleText += `${block === previousBlock ? '' : ' '}${walker.currentNode.textContent}`;
      previousBlock = block;
    }
    return visibleText;
  });
  return text
    .replace(/[\p{Private_Use}\p{Format}]/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Waits until all `expectedTexts` are in the viewport at once. Neighboring elements are separated by a space. */
export function waitForVisibleText(page: Page, ...expectedTexts: (string | RegExp)[]): Promise<void> {
  return retryAssertion(async () => {
    const text = await readVisibleText(page);
    for (const expected of expectedTexts) {
      const isFound = typeof expected === 'string' ? text.includes(expected) : expected.test(text);
      assert.ok(isFound, `expected "${expected}" in the viewport, which shows: ${text}`);
    }
  });
}

/** Waits until `target` starts at the top of the list that scrolls it. */
export function waitForTopOfList(target: Locator): Promise<void> {
  return retryAssertion(async () => {
    const topOffset = await target.evaluate((element) => {
      let list = element;
      while (list.parentElement && getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
      const isOpaque = element.checkVisibility({ opacityProperty: true });
      return isOpaque ? element.getBoundingClientRect().top - list.getBoundingClientRect().top : NaN;
    });
    assert.ok(topOffset >= -1 && topOffset <= MAX_TOP_OFFSET, `topOffset of ${target} is ${topOffset}`);
  });
}
