import { useCallback, useEffect } from 'react';

import { useCatalog } from '../contexts/CatalogContext';
import type { UserData } from '../services/database/openUserData';
import { useAppNavigation } from './useAppNavigation';
import { useContentLinks } from './useContentLinks';
import { useStoredValue } from './useStoredValue';

export function useQuizResult(attemptId: string) {
  const navigation = useAppNavigation();
  const { stored, load, loadStateProps } = useStoredValue(
    useCallback(({ quizAttempts }: UserData) => quizAttempts.getAttempt(attemptId), [attemptId]),
  );
  useEffect(load, [load]);

  return {
    attempt: stored,
    loadStateProps,
    getQuestion: useCatalog().getQuestion,
    links: useContentLinks(),
    openSetup: () => navigation.popTo('QuizSetup'),
  };
}
