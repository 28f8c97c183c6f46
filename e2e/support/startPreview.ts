import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { chromium, type Browser, type Page } from 'playwright-core';
import sirv from 'sirv';
import which from 'which';

export const EXPORT_DIRECTORY = 'dev/dist';
export const ACTION_TIMEOUT_MS = 20_000;

export interface PageOptions {
  colorScheme?: 'light' | 'dark';
  width?: number;
  height?: number;
  deviceScaleFactor?: number;
  hasTouch?: boolean;
  timezoneId?: string;
  /** The preview's own options, for example `fontScale=2`. */
  query?: string;
  /** Runs before the app loads. */
  preparePage?: (page: Page) => Promise<unknown>;
}

export interface Preview {
  browser: Browser;
  origin: string;
  /** Opens the app as a fresh install and waits for Home. */
  openApp(options?: PageOptions): Promise<Page>;
  stop(): Promise<void>;
}

/** Serves the exported preview on the loopback interface and starts Chromium. */
export async function startPreview(exportDirectory = EXPORT_DIRECTORY): Promise<Preview> {
  const server = createServer(sirv(exportDirectory)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  });

  async function openApp({
    width = 390,
    height = 844,
    query = '',
    preparePage,
    ...contextOptions
  }: PageOptions = {}) {
    const context = await browser.newContext({
      viewport: { width, height },
      locale: 'ru-RU',
      ...contextOptions,
    });
    const page = await context.newPage();
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    await preparePage?.(page);
    await page.goto(`${origin}/?${query}`);
    await page.getByRole('heading', { name: 'Постовой' }).waitFor();
    return page;
  }

  async function stop() {
    await browser.close();
    server.close();
  }

  return { browser, origin, openApp, stop };
}
