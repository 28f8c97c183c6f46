import { z } from 'zod';

import type { Settings } from '../types/userData';
import { parseJson } from './parseJson';
import type { KeyValueStore } from './services';

const SETTINGS_KEY = 'settings';
const RECENT_IDS_KEY = 'recentIds';

export const DEFAULT_SETTINGS: Settings = { theme: 'system', textSize: 'medium' };

const settingsSchema = z
  .object({
    theme: z.enum(['system', 'light', 'dark']).catch(DEFAULT_SETTINGS.theme),
    textSize: z.enum(['small', 'medium', 'large', 'extraLarge']).catch(DEFAULT_SETTINGS.textSize),
  })
  .catch(DEFAULT_SETTINGS);

const recentIdsSchema = z.array(z.string()).catch([]);

async function readValue(store: KeyValueStore, key: string): Promise<unknown> {
  return parseJson(await store.getItem(key).catch(() => null));
}

/** Each unreadable setting takes its default. */
export async function loadSettings(store: KeyValueStore): Promise<Settings> {
  return settingsSchema.parse(await readValue(store, SETTINGS_KEY));
}

export function saveSettings(store: KeyValueStore, settings: Settings): Promise<void> {
  return store.setItem(SETTINGS_KEY, JSON.stringify(settings));
}

export async function loadRecentIds(store: KeyValueStore): Promise<string[]> {
  return recentIdsSchema.parse(await readValue(store, RECENT_IDS_KEY));
}

export function saveRecentIds(store: KeyValueStore, recentIds: string[]): Promise<void> {
  return store.setItem(RECENT_IDS_KEY, JSON.stringify(recentIds));
}
