import { z } from 'zod';

import type { QuestionStatistics, QuizAttempt, QuizAttemptSummary } from '../../types/userData';
import type { Database } from './database';
import { parseStoredAnswers } from './parseStoredAnswers';

type SummaryRow = Omit<QuizAttemptSummary, 'timed'> & { timed: number };
type StatisticsRow = Omit<QuestionStatistics, 'isLastCorrect'> & { isLastCorrect: number };

const SUMMARY_COLUMNS = `id, category, timed, total, correct, duration_sec AS durationSec, started_at AS startedAt,
  finished_at AS finishedAt, state`;

// Equal answers are counted first, so that JSON is parsed once per distinct answer and not once per row.
// With a single max() in the outer query, SQLite takes the bare column isLastCorrect from the row of that maximum.
const STATISTICS_QUERY = `
  WITH distinct_answers AS (
    SELECT answer.value AS json, count(*) AS row_count, max(attempt.rowid) AS last_rowid
    FROM quiz_attempts AS attempt,
         json_each(iif(json_valid(attempt.answers), attempt.answers, '[]')) AS answer
    WHERE answer.type = 'object'
    GROUP BY answer.value
  )
  SELECT json ->> 'questionId' AS questionId,
         sum(row_count) AS answerCount,
         total(row_count * (json ->> 'correct')) AS correctCount,
         json ->> 'correct' AS isLastCorrect,
         max(last_rowid)
  FROM distinct_answers
  GROUP BY questionId`;

const answerSchema = z.object({ questionId: z.string(), chosen: z.int().nullable(), correct: z.boolean() });

function convertSummaryRow(row: SummaryRow): QuizAttemptSummary {
  return { ...row, timed: row.timed === 1 };
}

export class QuizAttemptRepository {
  private cachedStatistics?: { changeCount?: number; rows: StatisticsRow[] };

  constructor(private readonly database: Database) {}

  /** Newest first. */
  async listAttempts(): Promise<QuizAttemptSummary[]> {
    const sql = `SELECT ${SUMMARY_COLUMNS} FROM quiz_attempts INDEXED BY quiz_attempt_summaries ORDER BY rowid DESC`;
    return (await this.database.getAllAsync<SummaryRow>(sql, [])).map(convertSummaryRow);
  }

  async getAttempt(id: string): Promise<QuizAttempt> {
    const [row] = await this.database.getAllAsync<SummaryRow & { answers: string }>(
      `SELECT ${SUMMARY_COLUMNS}, answers FROM quiz_attempts WHERE id = ?`,
      [id],
    );
    if (!row) throw new Error(`no quiz attempt has id "${id}"`);
    return { ...convertSummaryRow(row), ...parseStoredAnswers(row.answers, answerSchema) };
  }

  /** The query reads every stored answer, so its result is reused until the next write to the database. */
  async listQuestionStatistics(): Promise<QuestionStatistics[]> {
    const [row] = await this.database.getAllAsync<{ count: number }>('SELECT total_changes() AS count', []);
    if (!this.cachedStatistics || this.cachedStatistics.changeCount !== row?.count) {
      const rows = await this.database.getAllAsync<StatisticsRow>(STATISTICS_QUERY, []);
      this.cachedStatistics = { changeCount: row?.count, rows };
    }
    return this.cachedStatistics.rows.map(({ questionId, answerCount, correctCount, isLastCorrect }) => ({
      questionId,
      answerCount,
      correctCount,
      isLastCorrect: isLastCorrect === 1,
    }));
  }

  async saveAttempt(attempt: QuizAttempt): Promise<void> {
    await this.database.runAsync(
      `INSERT INTO quiz_attempts
         (id, category, timed, total, correct, duration_sec, started_at, finished_at, state, answers)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
       ON CONFLICT (id) DO UPDATE SET
         correct = excluded.correct, duration_sec = excluded.duration_sec, finished_at = excluded.finished_at,
         state = excluded.state, answers = excluded.answers`,
      [
        attempt.id,
        attempt.category,
        attempt.timed ? 1 : 0,
        attempt.total,
        attempt.correct,
        attempt.durationSec,
        attempt.startedAt,
        attempt.finishedAt,
        attempt.state,
        JSON.stringify(attempt.answers),
      ],
    );
  }

  async abandonAttemptsInProgress(): Promise<void> {
    await this.database.runAsync(
      "UPDATE quiz_attempts SET state = 'abandoned' WHERE state = 'inProgress'",
      [],
    );
  }

  async deleteAttempt(id: string): Promise<void> {
    await this.database.runAsync('DELETE FROM quiz_attempts WHERE id = ?', [id]);
  }
}
