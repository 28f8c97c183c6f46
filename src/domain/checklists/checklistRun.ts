import type { ChecklistItem, ChecklistTemplateId } from '../../types/practice';
import type { ChecklistAnswer, ChecklistFinding, ChecklistRun } from '../../types/userData';

export const MAX_NOTE_LENGTH = 500;

export type AnswerUpdate = (answer: ChecklistAnswer) => ChecklistAnswer;

export function createRun(id: string, templateId: ChecklistTemplateId, startedAt: string): ChecklistRun {
  return {
    id,
    templateId,
    startedAt,
    finishedAt: null,
    state: 'inProgress',
    checkedCount: 0,
    violationCount: 0,
    answers: [],
    isDamaged: false,
  };
}

/** Returns the stored answer to `item`, or an empty one. */
export function getAnswer(run: ChecklistRun, item: ChecklistItem): ChecklistAnswer {
  const emptyAnswer = { itemId: item.id, itemText: item.text, checked: false, note: '' };
  return run.answers.find(({ itemId }) => itemId === item.id) ?? emptyAnswer;
}

export function updateRunAnswer(run: ChecklistRun, item: ChecklistItem, update: AnswerUpdate): ChecklistRun {
  const answers = [...run.answers.filter(({ itemId }) => itemId !== item.id), update(getAnswer(run, item))];
  return {
    ...run,
    answers,
    checkedCount: answers.filter(({ checked }) => checked).length,
    violationCount: answers.filter(({ finding }) => finding === 'violation').length,
  };
}

/** Ticks an unchecked item as in order, and clears a checked one whatever its finding. */
export function toggleChecked(answer: ChecklistAnswer): ChecklistAnswer {
  return { ...answer, checked: !answer.checked, finding: undefined, partId: undefined };
}

/** Sets `finding`, or clears the item if it already has it. The officer picks a violation's part unless it has only one. */
export function toggleFinding(
  answer: ChecklistAnswer,
  item: ChecklistItem,
  finding: ChecklistFinding,
): ChecklistAnswer {
  if (answer.finding === finding) return toggleChecked(answer);
  return {
    ...answer,
    checked: true,
    finding,
    partId: finding === 'violation' && item.partIds.length === 1 ? item.partIds[0] : undefined,
  };
}
