import { createQuestion } from '../../../../test/factories/content';
import { createStoredAttempt } from '../../../../test/factories/userData';
import { calculateCategoryAccuracy, findBestAttempt } from '../quizStatistics';

describe('findBestAttempt', () => {
  const nineOfTen = createStoredAttempt({ correct: 9 });

  it('compares shares, not counts', () => {
    expect(findBestAttempt([createStoredAttempt({ correct: 20, total: 30 }), nineOfTen])).toBe(nineOfTen);
  });

  it('prefers the longer attempt in a tie', () => {
    expect(findBestAttempt([nineOfTen, createStoredAttempt({ correct: 27, total: 30 })])?.total).toBe(30);
  });

  it.each([{ state: 'abandoned' }, { state: 'inProgress' }, { category: 'mistakes' }] as const)(
    'ignores an attempt with %j',
    (overrides) => {
      expect(findBestAttempt([createStoredAttempt({ correct: 10, ...overrides })])).toBeUndefined();
    },
  );
});

it('sums the accuracy by category and skips removed questions', () => {
  const questions = [createQuestion(1, 'fines'), createQuestion(2, 'fines')];
  const statistics = ['question-1', 'question-2', 'removed'].map((questionId) => ({
    questionId,
    answerCount: 3,
    correctCount: 2,
    isLastCorrect: true,
  }));

  expect(calculateCategoryAccuracy(statistics, questions)).toEqual([
    { category: 'fines', answerCount: 6, correctCount: 4 },
    { category: 'signs', answerCount: 0, correctCount: 0 },
    { category: 'rules', answerCount: 0, correctCount: 0 },
  ]);
});
