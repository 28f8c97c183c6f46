// Captures every scene of the exported preview. Positional arguments pick scenes by name.
import { mkdirSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { startPreview } from '../support/startPreview';
import { SCENES } from './scenes';

/** Lets transitions, list measurement and image decoding finish. */
const SETTLE_TIME_MS = 700;

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    theme: { type: 'string', default: 'light' },
    width: { type: 'string', default: '390' },
    height: { type: 'string', default: '844' },
    'font-scale': { type: 'string', default: '1' },
    'pixel-ratio': { type: 'string', default: '1' },
    'export-directory': { type: 'string' },
    'output-directory': { type: 'string', default: 'artifacts/screenshots' },
  },
});

async function captureScenes(sceneNames: string[]): Promise<void> {
  const preview = await startPreview(options['export-directory']);
  mkdirSync(options['output-directory'], { recursive: true });

  for (const [sceneName, scene] of Object.entries(SCENES).filter(([name]) => sceneNames.includes(name))) {
    const page = await preview.openApp({
      ...scene.options,
      colorScheme: options.theme === 'dark' ? 'dark' : 'light',
      width: Number(options.width),
      height: Number(options.height),
      deviceScaleFactor: Number(options['pixel-ratio']),
      query: `fontScale=${options['font-scale']}&${scene.options?.query ?? ''}`,
    });
    let captureCount = 0;
    async function capture(stateName: string) {
      await page.waitForTimeout(SETTLE_TIME_MS);
      await page.screenshot({
        path: `${options['output-directory']}/${sceneName}-${++captureCount}-${stateName}.png`,
      });
    }
    await scene.run(page, capture).catch(async (error: unknown) => {
      console.error(`scene "${sceneName}" failed: ${String(error)}`);
      process.exitCode = 1;
      await capture('failure');
    });
    await page.context().close();
  }
  await preview.stop();
}

void captureScenes(positionals.length > 0 ? positionals : Object.keys(SCENES));
