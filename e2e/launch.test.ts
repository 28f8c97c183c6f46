import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { CDPSession } from 'playwright-core';

import { EXPORT_DIRECTORY } from './support/startPreview';
import { testInBrowser } from './support/testInBrowser';
import { openFirstResult } from './support/actions';

/** Metro wraps a JSON file as `function (…) { m.exports = <literal> }`. */
const JSON_MODULE_PATTERN = /^function\([\w,]*\)\{\w+\.exports=([[{].*)/s;
const CYRILLIC_PATTERN = /[а-я]|\\u04/;

/** Returns the literals of the Russian JSON modules that V8 has evaluated since the previous call. */
async function takeEvaluatedContent(session: CDPSession): Promise<string[]> {
  const { result: scripts } = await session.send('Profiler.takePreciseCoverage');
  return scripts
    .filter(({ url }) => url.endsWith('.js'))
    .flatMap(({ url, functions }) => {
      const source = readFileSync(path.join(EXPORT_DIRECTORY, new URL(url).pathname), 'utf8');
      return functions
        .flatMap(({ ranges }) => ranges.filter(({ count }) => count > 0))
        .flatMap(
          ({ startOffset, endOffset }) =>
            JSON_MODULE_PATTERN.exec(source.slice(startOffset, endOffset))?.[1] ?? [],
        )
        .filter((literal) => CYRILLIC_PATTERN.test(literal));
    });
}

/** Runs in the page. */
function pauseWhenHomeIsRendered(): void {
  new MutationObserver((_, observer) => {
    if (!document.getElementById('root')?.textContent.includes('Калькулятор')) return;
    observer.disconnect();
    debugger;
  }).observe(document, { childList: true, subtree: true });
}

testInBrowser('meta.json is the only content file evaluated before Home is rendered', async (page) => {
  const session = await page.context().newCDPSession(page);
  await session.send('Debugger.enable');
  await session.send('Profiler.enable');
  await page.addInitScript(pauseWhenHomeIsRendered);
  await page.goto('about:blank');
  await session.send('Profiler.startPreciseCoverage', { callCount: true });

  const pause = new Promise((resolve) => session.once('Debugger.paused', resolve));
  await page.goBack({ waitUntil: 'commit' });
  await pause;
  const launchContent = await takeEvaluatedContent(session);
  await session.send('Debugger.resume');

  assert.deepEqual(
    launchContent.map((literal) => literal.includes('rulesetParams')),
    [true],
  );
  await openFirstResult(page, '12.8');
  assert.ok(
    (await takeEvaluatedContent(session)).length > 0,
    'coverage must detect the files that search loads',
  );
});
