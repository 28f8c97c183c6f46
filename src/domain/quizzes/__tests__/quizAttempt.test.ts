import { createQuestion } from '../../../../test/factories/content';
import { abandonAttempt, createAttempt, getSecondsLeft, recordAnswer } from '../quizAttempt';

const question = createQuestion(3);
const getTime = (elapsedMs: number) => new Date(Date.UTC(2026, 2, 1) + elapsedMs);
const attempt = createAttempt(
  'attempt',
  { category: 'mixed', questionCount: 10, timed: true },
  2,
  getTime(0),
);

it.each([
  [[0], { state: 'inProgress', correct: 1, finishedAt: null }],
  [[0, 1], { state: 'finished', correct: 1, finishedAt: getTime(40_000).toISOString() }],
  [[null, 0], { state: 'finished', correct: 1 }],
  [[0, null], { state: 'timedOut', correct: 1 }],
])('records the choices %j of two questions whose right option is 0', (choices, expected) => {
  let answeredAttempt = attempt;
  for (const chosen of choices)
    answeredAttempt = recordAnswer(answeredAttempt, question, chosen, getTime(40_000));

  expect(answeredAttempt).toMatchObject({ ...expected, durationSec: 40 });
});

it('gives no negative duration after the clock is set back', () => {
  expect(abandonAttempt(attempt, getTime(-60_000))).toMatchObject({ state: 'abandoned', durationSec: 0 });
});

it.each([
  [0, 30],
  [29_999, 1],
  [30_000, 0],
  [600_000, 0],
  [-5000, 30],
])('leaves after %d ms %d seconds', (elapsedMs, secondsLeft) => {
  expect(getSecondsLeft(getTime(0), getTime(elapsedMs))).toBe(secondsLeft);
});
