import { openUserData } from '../../src/services/database/openUserData';
import type { Services } from '../../src/services/services';
import type { ChecklistRun, QuizAttempt } from '../../src/types/userData';
import { createFavorite } from '../factories/userData';
import { createSeededRandom } from './createSeededRandom';
import { FakeClipboard } from './FakeClipboard';
import { FakeClock } from './FakeClock';
import { FakeDatabase } from './FakeDatabase';
import { FakeKeyValueStore } from './FakeKeyValueStore';
import { FakeLinkOpener } from './FakeLinkOpener';

/** The state of the phone before launch. The default is a fresh install, offline, at noon on 1 March 2026. */
export interface DeviceState {
  now?: string;
  databaseSql?: string;
  storedValues?: Record<string, string>;
  favoriteIds?: string[];
  /** Oldest first. */
  runs?: ChecklistRun[];
  /** Oldest first. */
  attempts?: QuizAttempt[];
}

async function insertUserData(database: FakeDatabase, state: DeviceState): Promise<void> {
  const { favorites, checklistRuns, quizAttempts } = await openUserData(database);
  for (const targetId of state.favoriteIds ?? []) await favorites.addFavorite(createFavorite(targetId));
  for (const run of state.runs ?? []) await checklistRuns.saveRun(run);
  for (const attempt of state.attempts ?? []) await quizAttempts.saveAttempt(attempt);
}

export async function createFakeServices(state: DeviceState = {}) {
  const database = await FakeDatabase.create(state.databaseSql);
  if (state.favoriteIds || state.runs || state.attempts) await insertUserData(database, state);

  const services = {
    openDatabase: jest.fn(async () => database),
    keyValueStore: new FakeKeyValueStore(state.storedValues),
    linkOpener: new FakeLinkOpener(),
    clipboard: new FakeClipboard(),
    haptics: { playFeedback: jest.fn() },
    clock: new FakeClock(state.now ?? '2026-03-01T12:00'),
    random: createSeededRandom(),
    systemUi: { setColorScheme: jest.fn(), setBackgroundColor: jest.fn(), hideSplashScreen: jest.fn() },
  } satisfies Services;
  return { ...services, database };
}

export type FakeServices = Awaited<ReturnType<typeof createFakeServices>>;
