import type { Database } from './database';

/**
 * Migration N is at index N - 1. A released migration never changes, and each one has a populated fixture in
 * `test/fixtures/schema-N.sql`.
 */
export const MIGRATIONS = [
  `CREATE TABLE favorites (
    id TEXT PRIMARY KEY NOT NULL,
    target_kind TEXT NOT NULL,
    target_id TEXT NOT NULL,
    created_at TEXT NOT NULL,
    UNIQUE (target_kind, target_id)
  );
  CREATE TABLE checklist_runs (
    id TEXT PRIMARY KEY NOT NULL,
    template_id TEXT NOT NULL,
    started_at TEXT NOT NULL,
    finished_at TEXT,
    state TEXT NOT NULL,
    checked_count INTEGER NOT NULL,
    violation_count INTEGER NOT NULL,
    answers TEXT NOT NULL
  );
  CREATE TABLE quiz_attempts (
    id TEXT PRIMARY KEY NOT NULL,
    category TEXT NOT NULL,
    timed INTEGER NOT NULL,
    total INTEGER NOT NULL,
    correct INTEGER NOT NULL,
    duration_sec INTEGER NOT NULL,
    started_at TEXT NOT NULL,
    finished_at TEXT,
    state TEXT NOT NULL,
    answers TEXT NOT NULL
  );`,
  // Covering indexes, so that a history list does not read the answers, which are most of the file.
  `CREATE INDEX checklist_run_summaries
    ON checklist_runs (state, id, template_id, started_at, finished_at, checked_count, violation_count);
  CREATE INDEX quiz_attempt_summaries
    ON quiz_attempts (state, id, category, timed, total, correct, duration_sec, started_at, finished_at);`,
];

export class NewerSchemaError extends Error {
  constructor(schemaVersion: number) {
    super(`schemaVersion ${schemaVersion} is newer than the supported version ${MIGRATIONS.length}`);
  }
}

/** Applies each pending migration in its own transaction. A database from a newer app is not written to. */
export async function migrateDatabase(database: Database): Promise<void> {
  const [row] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const schemaVersion = row?.user_version ?? 0;
  if (schemaVersion > MIGRATIONS.length) throw new NewerSchemaError(schemaVersion);

  for (const [index, sql] of MIGRATIONS.entries()) {
    if (index < schemaVersion) continue;
    await database.withTransactionAsync(() =>
      database.execAsync(`${sql} PRAGMA user_version = ${index + 1};`),
    );
  }
}
