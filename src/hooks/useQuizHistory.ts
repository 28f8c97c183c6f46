import { useCallback, useEffect } from 'react';

import { useCatalog } from '../contexts/CatalogContext';
import { calculateCategoryAccuracy, findBestAttempt } from '../domain/quizzes/quizStatistics';
import type { UserData } from '../services/database/openUserData';
import { useAppNavigation } from './useAppNavigation';
import { useDeletion } from './useDeletion';
import { useStoredValue } from './useStoredValue';

const deleteAttempt = (userData: UserData, id: string) => userData.quizAttempts.deleteAttempt(id);

export function useQuizHistory() {
  const { content } = useCatalog();
  const navigation = useAppNavigation();

  const { stored, load, loadStateProps } = useStoredValue(
    useCallback(
      async ({ quizAttempts }: UserData) => {
        const attempts = await quizAttempts.listAttempts();
        const accuracy = calculateCategoryAccuracy(
          await quizAttempts.listQuestionStatistics(),
          content.questions,
        );
        return { attempts, accuracy, bestAttempt: findBestAttempt(attempts) };
      },
      [content],
    ),
  );
  useEffect(load, [load]);

  return {
    history: stored,
    loadStateProps,
    deletion: useDeletion(deleteAttempt, load),
    openAttempt: (attemptId: string) => navigation.navigate('QuizResult', { attemptId }),
  };
}
