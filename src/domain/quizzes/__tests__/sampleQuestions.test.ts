import * as fc from 'fast-check';

import { createQuestion } from '../../../../test/factories/content';
import { createSeededRandom } from '../../../../test/fakes/createSeededRandom';
import { checkProperty } from '../../../../test/support/checkProperty';
import { sampleQuestions, selectQuestionPool } from '../sampleQuestions';

const createPool = (size: number) => Array.from({ length: size }, (_, index) => createQuestion(index));

describe('sampleQuestions', () => {
  it('draws the requested number without repeats, or all of a smaller pool', () => {
    checkProperty(
      fc.property(
        fc.nat(40),
        fc.constantFrom(10, 20, 30),
        fc.integer({ min: 1, max: 1e9 }),
        (poolSize, questionCount, seed) => {
          const drawn = sampleQuestions(
            createPool(poolSize),
            questionCount,
            createSeededRandom(seed).getNumber,
          );
          expect(drawn).toHaveLength(Math.min(poolSize, questionCount));
          expect(new Set(drawn.map(({ question }) => question.id)).size).toBe(drawn.length);
        },
      ),
    );
  });

  it('can draw any question of the pool first', () => {
    const { getNumber } = createSeededRandom();

    const firstIds = Array.from(
      { length: 200 },
      () => sampleQuestions(createPool(12), 10, getNumber)[0]?.question.id,
    );

    expect(new Set(firstIds).size).toBe(12);
  });

  it('shows three options in each of their six orders', () => {
    const drawn = sampleQuestions(createPool(100), 100, createSeededRandom().getNumber);

    expect(new Set(drawn.map(({ optionOrder }) => optionOrder.join('')))).toEqual(
      new Set(['012', '021', '102', '120', '201', '210']),
    );
  });
});

describe('selectQuestionPool', () => {
  const questions = [createQuestion(1, 'fines'), createQuestion(2, 'signs'), createQuestion(3, 'rules')];
  const statistics = [
    { questionId: 'question-1', answerCount: 3, correctCount: 1, isLastCorrect: true },
    { questionId: 'question-3', answerCount: 3, correctCount: 2, isLastCorrect: false },
    { questionId: 'removed', answerCount: 1, correctCount: 0, isLastCorrect: false },
  ];

  it.each([
    ['mixed', ['question-1', 'question-2', 'question-3']],
    ['signs', ['question-2']],
    ['mistakes', ['question-3']],
  ] as const)('selects the category "%s"', (category, expectedIds) => {
    expect(selectQuestionPool(questions, category, statistics).map(({ id }) => id)).toEqual(expectedIds);
  });
});
