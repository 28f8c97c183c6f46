// Proves that the checks behind every browser test can fail. Each test empties `violations` after reading it.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { retryAssertion } from './support/retryAssertion';
import { testInBrowser } from './support/testInBrowser';

async function consumeViolations(violations: string[], expectedPatterns: RegExp[]): Promise<void> {
  for (const pattern of expectedPatterns) {
    await retryAssertion(() => assert.match(violations.join('\n'), pattern));
  }
  violations.length = 0;
}

testInBrowser('a request to another origin is reported', async (page, violations) => {
  const server = createServer((_, response) => response.end()).listen(0, '127.0.0.1');
  await once(server.unref(), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/index.html`;

  await page.evaluate((requestUrl) => void fetch(requestUrl).catch(() => undefined), url);

  await consumeViolations(violations, [new RegExp(`request: GET ${url}`), /console error: .*ERR_FAILED/]);
  server.close();
});

testInBrowser('a same-origin request for no file of the export is reported', async (page, violations) => {
  await page.evaluate(() => void fetch('/api/events').catch(() => undefined));

  await consumeViolations(violations, [/request: GET .*\/api\/events/, /console error: .*ERR_FAILED/]);
});

testInBrowser('an unhandled rejection is reported', async (page, violations) => {
  await page.evaluate(() => void Promise.reject(new Error('deliberate rejection')));

  await consumeViolations(violations, [/page error: deliberate rejection/]);
});
