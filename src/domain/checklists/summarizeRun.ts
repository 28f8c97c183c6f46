import type { ChecklistItem } from '../../types/practice';
import type { ChecklistAnswer, ChecklistRun } from '../../types/userData';
import type { RunSummary, SummaryItem } from '../../types/views';
import { getAnswer } from './checklistRun';

/** `item` is undefined when a content update removed it. */
function createSummaryItem(answer: ChecklistAnswer, item: ChecklistItem | undefined): SummaryItem {
  const { itemText, finding, partId } = answer;
  const isRemoved = item === undefined;
  if (finding !== 'violation') return { ...answer, isRemoved, statement: itemText, partIds: [] };

  const statement = item?.violation ?? `Не выполнено: ${itemText}`;
  return {
    ...answer,
    isRemoved,
    statement,
    partIds: partId === undefined ? (item?.partIds ?? []) : [partId],
  };
}

/** Returns the answered items that `items` no longer has. */
export function listRemovedItems(run: ChecklistRun, items: ChecklistItem[]): SummaryItem[] {
  return run.answers
    .filter(
      (answer) => (answer.checked || answer.note !== '') && !items.some(({ id }) => id === answer.itemId),
    )
    .map((answer) => createSummaryItem(answer, undefined));
}

/** Groups every item of the template, in its order, and then the removed items that the run answered. */
export function summarizeRun(run: ChecklistRun, items: ChecklistItem[]): RunSummary {
  const currentItems = items.map((item) => createSummaryItem(getAnswer(run, item), item));
  const allItems = [...currentItems, ...listRemovedItems(run, items)];

  return {
    violations: allItems.filter(({ finding }) => finding === 'violation'),
    passed: allItems.filter(({ checked, finding }) => checked && !finding),
    notApplicable: allItems.filter(({ finding }) => finding === 'notApplicable'),
    unchecked: allItems.filter(({ checked }) => !checked),
  };
}
