import type { Question, QuestionCategory } from '../../types/practice';
import type { CategoryAccuracy, QuestionStatistics, QuizAttemptSummary } from '../../types/userData';

const QUESTION_CATEGORIES: QuestionCategory[] = ['fines', 'signs', 'rules'];

function isBetterAttempt(attempt: QuizAttemptSummary, other: QuizAttemptSummary): boolean {
  const difference = attempt.correct * other.total - other.correct * attempt.total;
  return difference > 0 || (difference === 0 && attempt.total > other.total);
}

/** The completed attempt with the highest share of correct answers; a longer attempt wins a tie. */
export function findBestAttempt(attempts: QuizAttemptSummary[]): QuizAttemptSummary | undefined {
  let bestAttempt: QuizAttemptSummary | undefined;
  for (const attempt of attempts) {
    const isCompleted = attempt.state === 'finished' || attempt.state === 'timedOut';
    // A review of mistakes repeats questions whose answers were just shown, and may hold a single one.
    if (!isCompleted || attempt.category === 'mistakes') continue;
    if (!bestAttempt || isBetterAttempt(attempt, bestAttempt)) bestAttempt = attempt;
  }
  return bestAttempt;
}

export function calculateCategoryAccuracy(
  statistics: QuestionStatistics[],
  questions: Question[],
): CategoryAccuracy[] {
  const categoriesById = new Map(questions.map(({ id, category }) => [id, category]));
  return QUESTION_CATEGORIES.map((category) => {
    const rows = statistics.filter(({ questionId }) => categoriesById.get(questionId) === category);
    return {
      category,
      answerCount: rows.reduce((sum, row) => sum + row.answerCount, 0),
      correctCount: rows.reduce((sum, row) => sum + row.correctCount, 0),
    };
  });
}
