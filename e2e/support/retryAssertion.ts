import { setTimeout } from 'node:timers/promises';

import { ACTION_TIMEOUT_MS } from './startPreview';

const POLL_INTERVAL_MS = 50;

/** Calls `assertion` until it passes. After `ACTION_TIMEOUT_MS` it rethrows the last failure. */
export async function retryAssertion(assertion: () => unknown): Promise<void> {
  const deadline = Date.now() + ACTION_TIMEOUT_MS;
  for (;;) {
    try {
      await assertion();
      return;
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await setTimeout(POLL_INTERVAL_MS);
    }
  }
}
