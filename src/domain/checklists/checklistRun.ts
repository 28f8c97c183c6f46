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

export function updateRunAnswer(run: ChecklistRun, item: ChecklistItem, update: AnswerUpdate): ChecklistRun {
  const emptyAnswer = { itemId: item.id, itemText: item.text, checked: false, note: '' };
  const answer = run.answers.find(({ itemId }) => itemId === item.id) ?? emptyAnswer;
  const answers = [...run.answers.filter(({ itemId }) => itemId !== item.id), update(answer)];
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

/** Sets `finding`, or clears the item if it already has it. A violation starts at the item's most common part. */
export function toggleFinding(
  answer: ChecklistAnswer,
  item: ChecklistItem,
  finding: ChecklistFinding,
): ChecklistAnswer {
  if (answer.finding === finding) return toggleChecked(answer);
  return { ...answer, checked: true, finding, partId: finding === 'violation' ? item.partIds[0] : undefined };
}
