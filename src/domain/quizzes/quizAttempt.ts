import type { Question } from '../../types/practice';
import type { QuizAttempt, QuizOptions } from '../../types/userData';

export const QUESTION_COUNTS = [10, 20, 30];
export const SECONDS_PER_QUESTION = 30;

export function createAttempt(
  id: string,
  { category, timed }: QuizOptions,
  total: number,
  now: Date,
): QuizAttempt {
  return {
    id,
    category,
    timed,
    total,
    correct: 0,
    durationSec: 0,
    startedAt: now.toISOString(),
    finishedAt: null,
    state: 'inProgress',
    answers: [],
    isDamaged: false,
  };
}

function getDurationSec(attempt: QuizAttempt, now: Date): number {
  return Math.max(0, Math.round((now.getTime() - Date.parse(attempt.startedAt)) / 1000));
}

/** Adds an answer; `chosen` is null for a timeout. The last answer ends the attempt. */
export function recordAnswer(
  attempt: QuizAttempt,
  question: Question,
  chosen: number | null,
  now: Date,
): QuizAttempt {
  const answers = [
    ...attempt.answers,
    { questionId: question.id, chosen, correct: chosen === question.correctIndex },
  ];
  const answeredAttempt = {
    ...attempt,
    answers,
    correct: answers.filter(({ correct }) => correct).length,
    durationSec: getDurationSec(attempt, now),
  };
  if (answers.length < attempt.total) return answeredAttempt;
  return {
    ...answeredAttempt,
    state: chosen === null ? 'timedOut' : 'finished',
    finishedAt: now.toISOString(),
  };
}

export function abandonAttempt(attempt: QuizAttempt, now: Date): QuizAttempt {
  return {
    ...attempt,
    state: 'abandoned',
    finishedAt: now.toISOString(),
    durationSec: getDurationSec(attempt, now),
  };
}

/** Whole seconds, rounded up, so that 0 means that the time is over. */
export function getSecondsLeft(questionShownAt: Date, now: Date): number {
  const elapsedSeconds = (now.getTime() - questionShownAt.getTime()) / 1000;
  return Math.min(SECONDS_PER_QUESTION, Math.max(0, Math.ceil(SECONDS_PER_QUESTION - elapsedSeconds)));
}
