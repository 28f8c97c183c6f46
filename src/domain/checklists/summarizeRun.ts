import type { ChecklistItem } from '../../types/practice';
import type { ChecklistAnswer, ChecklistRun } from '../../types/userData';
import type { RunSummary, SummaryItem } from '../../types/views';

/** Returns the answers to items that `items` no longer has. */
export function listRemovedAnswers(run: ChecklistRun, items: ChecklistItem[]): ChecklistAnswer[] {
  return run.answers.filter(
    (answer) => (answer.checked || answer.note !== '') && !items.some(({ id }) => id === answer.itemId),
  );
}

/** Groups every item of the template, in its order, and then the removed items that the run answered. */
export function summarizeRun(run: ChecklistRun, items: ChecklistItem[]): RunSummary {
  const currentItems = items.map((item): SummaryItem => {
    const answer = run.answers.find(({ itemId }) => itemId === item.id);
    return { itemId: item.id, itemText: item.text, checked: false, note: '', ...answer, isRemoved: false };
  });
  const removedItems = listRemovedAnswers(run, items).map((answer) => ({ ...answer, isRemoved: true }));
  const allItems = [...currentItems, ...removedItems];

  return {
    violations: allItems.filter(({ finding }) => finding === 'violation'),
    passed: allItems.filter(({ checked, finding }) => checked && !finding),
    notApplicable: allItems.filter(({ finding }) => finding === 'notApplicable'),
    unchecked: allItems.filter(({ checked }) => !checked),
  };
}
