import { z } from 'zod';

import type { ChecklistRun, ChecklistRunSummary } from '../../types/userData';
import { TaskQueue } from '../../utils/TaskQueue';
import type { Database, SqlValue } from './database';
import { parseStoredAnswers } from './parseStoredAnswers';

const SUMMARY_COLUMNS = `id, template_id AS templateId, started_at AS startedAt, finished_at AS finishedAt, state,
  checked_count AS checkedCount, violation_count AS violationCount`;

const answerSchema = z.object({
  itemId: z.string(),
  itemText: z.string(),
  checked: z.boolean(),
  finding: z.enum(['violation', 'notApplicable']).optional(),
  partId: z.string().optional(),
  note: z.string(),
});

export class ChecklistRunRepository {
  /** The pending edits of the open run. Reads wait for them, so a screen opened next shows every edit. */
  readonly editQueue = new TaskQueue();

  constructor(private readonly database: Database) {}

  /** Newest first. */
  listRuns(): Promise<ChecklistRunSummary[]> {
    const sql = `SELECT ${SUMMARY_COLUMNS} FROM checklist_runs INDEXED BY checklist_run_summaries ORDER BY rowid DESC`;
    return this.selectRows(sql, []);
  }

  async getRun(id: string): Promise<ChecklistRun> {
    const [row] = await this.selectRows<ChecklistRunSummary & { answers: string }>(
      `SELECT ${SUMMARY_COLUMNS}, answers FROM checklist_runs WHERE id = ?`,
      [id],
    );
    if (!row) throw new Error(`no checklist run has id "${id}"`);
    return { ...row, ...parseStoredAnswers(row.answers, answerSchema) };
  }

  async saveRun(run: ChecklistRun): Promise<void> {
    await this.database.runAsync(
      `INSERT INTO checklist_runs
         (id, template_id, started_at, finished_at, state, checked_count, violation_count, answers)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?)
       ON CONFLICT (id) DO UPDATE SET
         finished_at = excluded.finished_at, state = excluded.state, checked_count = excluded.checked_count,
         violation_count = excluded.violation_count, answers = excluded.answers`,
      [
        run.id,
        run.templateId,
        run.startedAt,
        run.finishedAt,
        run.state,
        run.checkedCount,
        run.violationCount,
        JSON.stringify(run.answers),
      ],
    );
  }

  async deleteRun(id: string): Promise<void> {
    await this.database.runAsync('DELETE FROM checklist_runs WHERE id = ?', [id]);
  }

  private selectRows<Row>(sql: string, params: SqlValue[]): Promise<Row[]> {
    return this.editQueue.addTask(() => this.database.getAllAsync<Row>(sql, params));
  }
}
