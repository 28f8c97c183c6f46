import type { ChecklistAnswer } from '../../types/userData';

const MARKS = {
  unchecked: { name: 'checkbox-blank-outline', color: 'outline' },
  passed: { name: 'checkbox-marked', color: 'success' },
  violation: { name: 'alert-box', color: 'danger' },
  notApplicable: { name: 'minus-box-outline', color: 'secondary' },
} as const;

/** The icon and colour of an item's state. */
export function getAnswerMark(answer: ChecklistAnswer | undefined) {
  return MARKS[answer?.finding ?? (answer?.checked ? 'passed' : 'unchecked')];
}
