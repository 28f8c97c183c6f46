import { ChecklistRunRepository } from './ChecklistRunRepository';
import type { Database } from './database';
import { FavoriteRepository } from './FavoriteRepository';
import { migrateDatabase } from './migrations';
import { QuizAttemptRepository } from './QuizAttemptRepository';

export interface UserData {
  favorites: FavoriteRepository;
  checklistRuns: ChecklistRunRepository;
  quizAttempts: QuizAttemptRepository;
  deleteAllRows(): Promise<void>;
}

/** Migrates `database` and returns its repositories. Call it once per launch. */
export async function openUserData(database: Database): Promise<UserData> {
  await migrateDatabase(database);
  // Notes may hold names and plates, so deleted rows are overwritten in the file.
  await database.execAsync('PRAGMA secure_delete = ON');

  const quizAttempts = new QuizAttemptRepository(database);
  // On a full disk the stored data must still open; the next launch repeats this update.
  await quizAttempts.abandonAttemptsInProgress().catch(() => undefined);

  return {
    favorites: new FavoriteRepository(database),
    checklistRuns: new ChecklistRunRepository(database),
    quizAttempts,
    deleteAllRows: () =>
      database.withTransactionAsync(() =>
        database.execAsync('DELETE FROM favorites; DELETE FROM checklist_runs; DELETE FROM quiz_attempts;'),
      ),
  };
}
