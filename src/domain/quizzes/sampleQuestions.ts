import type { Question } from '../../types/practice';
import type { QuestionStatistics, QuizCategory } from '../../types/userData';

export interface DrawnQuestion {
  question: Question;
  /** Indexes into `question.options`, in display order. */
  optionOrder: number[];
}

function shuffleItems<Item>(items: Item[], getRandomNumber: () => number): Item[] {
  const remainingItems = [...items];
  const shuffledItems: Item[] = [];
  while (remainingItems.length > 0) {
    shuffledItems.push(...remainingItems.splice(Math.floor(getRandomNumber() * remainingItems.length), 1));
  }
  return shuffledItems;
}

/** The "mistakes" category holds the questions whose last answer was wrong. */
export function selectQuestionPool(
  questions: Question[],
  category: QuizCategory,
  statistics: QuestionStatistics[],
): Question[] {
  if (category === 'mixed') return questions;
  if (category !== 'mistakes') return questions.filter((question) => question.category === category);

  const mistakeIds = new Set(statistics.filter((row) => !row.isLastCorrect).map((row) => row.questionId));
  return questions.filter(({ id }) => mistakeIds.has(id));
}

/** Draws `questionCount` questions without repeats, or all of a smaller pool, each with shuffled options. */
export function sampleQuestions(
  pool: Question[],
  questionCount: number,
  getRandomNumber: () => number,
): DrawnQuestion[] {
  return shuffleItems(pool, getRandomNumber)
    .slice(0, questionCount)
    .map((question) => ({
      question,
      optionOrder: shuffleItems([...question.options.keys()], getRandomNumber),
    }));
}
