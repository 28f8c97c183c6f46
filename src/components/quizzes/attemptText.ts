import type { QuizAttemptSummary } from '../../types/userData';
import { CATEGORY_NAMES } from './categoryNames';

export function formatAttemptTitle({ category, timed }: QuizAttemptSummary): string {
  return timed ? `${CATEGORY_NAMES[category]} · на время` : CATEGORY_NAMES[category];
}

export function formatScore({ correct, total }: QuizAttemptSummary): string {
  return `${correct} из ${total}`;
}

const INTERRUPTED_STATE = { name: 'Прерван', icon: 'stop-circle-outline', iconColor: 'secondary' } as const;

/** History shows an attempt in progress only if marking it as abandoned failed. */
export const ATTEMPT_STATES = {
  finished: { name: 'Завершён', icon: 'check-circle-outline', iconColor: 'success' },
  timedOut: { name: 'Время вышло', icon: 'timer-alert-outline', iconColor: 'accent' },
  abandoned: INTERRUPTED_STATE,
  inProgress: INTERRUPTED_STATE,
} as const;
