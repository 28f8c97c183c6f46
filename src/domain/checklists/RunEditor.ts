import type { ChecklistItem } from '../../types/practice';
import type { ChecklistRun } from '../../types/userData';
import type { TaskQueue } from '../../utils/TaskQueue';
import { updateRunAnswer, type AnswerUpdate } from './checklistRun';

/**
 * Saves a run's changes one at a time, each on top of the last saved state. Every method resolves to the saved run
 * or rejects; a note whose write failed goes out with the next write.
 */
export class RunEditor {
  private readonly unsavedNotes = new Map<ChecklistItem, string>();

  constructor(
    private savedRun: ChecklistRun,
    private readonly saveRun: (run: ChecklistRun) => Promise<void>,
    private readonly queue: TaskQueue,
  ) {}

  updateAnswer(item: ChecklistItem, update: AnswerUpdate): Promise<ChecklistRun> {
    return this.saveChange((run) => updateRunAnswer(run, item, update));
  }

  updateNote(item: ChecklistItem, note: string): Promise<ChecklistRun> {
    this.unsavedNotes.set(item, note);
    return this.saveChange((run) => run);
  }

  finishRun(finishedAt: string): Promise<ChecklistRun> {
    return this.saveChange((run) => ({ ...run, state: 'finished', finishedAt }));
  }

  private saveChange(change: (run: ChecklistRun) => ChecklistRun): Promise<ChecklistRun> {
    return this.queue.addTask(async () => {
      const notes = [...this.unsavedNotes];
      let run = change(this.savedRun);
      for (const [item, note] of notes) run = updateRunAnswer(run, item, (answer) => ({ ...answer, note }));
      if (run === this.savedRun) return run;

      await this.saveRun(run);
      this.savedRun = run;
      for (const [item, note] of notes) {
        // A note that changed during the write stays unsaved.
        if (this.unsavedNotes.get(item) === note) this.unsavedNotes.delete(item);
      }
      return run;
    });
  }
}
