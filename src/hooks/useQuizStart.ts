import { useCallback, useEffect } from 'react';

import { useCatalog } from '../contexts/CatalogContext';
import { useServices } from '../contexts/ServicesContext';
import { createAttempt } from '../domain/quizzes/quizAttempt';
import { sampleQuestions, selectQuestionPool, type DrawnQuestion } from '../domain/quizzes/sampleQuestions';
import type { UserData } from '../services/database/openUserData';
import type { QuizAttempt, QuizOptions } from '../types/userData';
import { useStoredValue } from './useStoredValue';

export interface QuizSession {
  drawnQuestions: DrawnQuestion[];
  initialAttempt: QuizAttempt;
  saveAttempt: (attempt: QuizAttempt) => Promise<void>;
}

/** Draws the questions and stores the new attempt. */
export function useQuizStart(options: QuizOptions) {
  const { content } = useCatalog();
  const { clock, random } = useServices();

  const { stored, load, loadStateProps } = useStoredValue(
    useCallback(
      async ({ quizAttempts }: UserData): Promise<QuizSession> => {
        const statistics = options.category === 'mistakes' ? await quizAttempts.listQuestionStatistics() : [];
        const pool = selectQuestionPool(content.questions, options.category, statistics);
        if (pool.length === 0) throw new Error(`category "${options.category}" has no questions`);

        const drawnQuestions = sampleQuestions(pool, options.questionCount, random.getNumber);
        const initialAttempt = createAttempt(
          random.createId(),
          options,
          drawnQuestions.length,
          clock.getNow(),
        );
        await quizAttempts.saveAttempt(initialAttempt);
        return {
          drawnQuestions,
          initialAttempt,
          saveAttempt: (attempt) => quizAttempts.saveAttempt(attempt),
        };
      },
      [clock, content, options, random],
    ),
  );
  useEffect(load, [load]);

  return { session: stored, loadStateProps };
}
