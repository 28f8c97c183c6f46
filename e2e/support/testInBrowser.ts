import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import type { Page } from 'playwright-core';

import { monitorPage } from './monitorPage';
import { EXPORT_DIRECTORY, startPreview, type PageOptions, type Preview } from './startPreview';

let sharedPreview: Promise<Preview> | undefined;

after(async () => (await sharedPreview)?.stop());

/**
 * Declares a test that starts on Home of a fresh install. It fails unless `violations`, the list from `monitorPage`,
 * is empty at its end.
 */
export function testInBrowser(
  name: string,
  runTest: (page: Page, violations: string[]) => Promise<void>,
  options: PageOptions = {},
): void {
  void test(name, async (testContext) => {
    const preview = await (sharedPreview ??= startPreview());
    testContext.after(() => Promise.all(preview.browser.contexts().map((context) => context.close())));

    let violations: string[] = [];
    const page = await preview.openApp({
      ...options,
      async preparePage(newPage) {
        violations = await monitorPage(newPage, preview.origin, EXPORT_DIRECTORY);
        await options.preparePage?.(newPage);
      },
    });
    await runTest(page, violations);
    assert.deepEqual(violations, []);
  });
}
