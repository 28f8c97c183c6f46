import type { ChecklistItem, Question } from '../../src/types/practice';
import type {
  ChecklistAnswer,
  ChecklistRun,
  Favorite,
  QuizAnswer,
  QuizAttempt,
} from '../../src/types/userData';
import { parseContentId } from '../../src/utils/contentIds';

/** Local noon, so that the displayed time is the same in every time zone. */
export function createTimestamp(isoDate = '2026-02-20'): string {
  return new Date(`${isoDate}T12:00`).toISOString();
}

export function createFavorite(targetId: string): Favorite {
  const targetKind = parseContentId(targetId).kind?.favoriteKind ?? 'article';
  return { id: `favorite-${targetId}`, targetKind, targetId, createdAt: createTimestamp() };
}

export function createChecklistAnswer(
  item: ChecklistItem,
  overrides: Partial<ChecklistAnswer> = {},
): ChecklistAnswer {
  return { itemId: item.id, itemText: item.text, checked: true, note: '', ...overrides };
}

export function createStoredRun(overrides: Partial<ChecklistRun> = {}): ChecklistRun {
  const { answers = [], state = 'finished' } = overrides;
  return {
    id: 'run-1',
    templateId: 'driver',
    startedAt: createTimestamp(),
    finishedAt: state === 'finished' ? createTimestamp() : null,
    state,
    checkedCount: answers.filter(({ checked }) => checked).length,
    violationCount: answers.filter(({ finding }) => finding === 'violation').length,
    answers,
    isDamaged: false,
    ...overrides,
  };
}

export function createQuizAnswer(question: Question, correct: boolean): QuizAnswer {
  const chosen = (question.correctIndex + (correct ? 0 : 1)) % question.options.length;
  return { questionId: question.id, chosen, correct };
}

export function createStoredAttempt(overrides: Partial<QuizAttempt> = {}): QuizAttempt {
  return {
    id: 'attempt-1',
    category: 'mixed',
    timed: false,
    total: 10,
    correct: overrides.answers?.filter(({ correct }) => correct).length ?? 0,
    durationSec: 95,
    startedAt: createTimestamp(),
    finishedAt: createTimestamp(),
    state: 'finished',
    answers: [],
    isDamaged: false,
    ...overrides,
  };
}
