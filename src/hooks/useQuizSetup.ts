import { useFocusEffect } from '@react-navigation/native';
import { useState } from 'react';

import { useCatalog } from '../contexts/CatalogContext';
import { QUESTION_COUNTS, SECONDS_PER_QUESTION } from '../domain/quizzes/quizAttempt';
import { selectQuestionPool } from '../domain/quizzes/sampleQuestions';
import type { UserData } from '../services/database/openUserData';
import type { QuizOptions } from '../types/userData';
import { useAppNavigation } from './useAppNavigation';
import { useStoredValue } from './useStoredValue';

const DEFAULT_OPTIONS: QuizOptions = { category: 'mixed', questionCount: 10, timed: false };

const listStatistics = (userData: UserData) => userData.quizAttempts.listQuestionStatistics();

export function useQuizSetup() {
  const { questions } = useCatalog().content;
  const navigation = useAppNavigation();
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const { stored, load, loadStateProps } = useStoredValue(listStatistics);
  useFocusEffect(load);

  function startQuiz(quizOptions: QuizOptions) {
    // The second tap of a double tap would replace the route's params, which draws a second attempt.
    if (navigation.isFocused()) navigation.navigate('QuizRun', quizOptions);
  }

  const statistics = stored.status === 'ready' ? stored.value : [];
  return {
    options,
    questionCounts: QUESTION_COUNTS,
    secondsPerQuestion: SECONDS_PER_QUESTION,
    poolSize: selectQuestionPool(questions, options.category, statistics).length,
    mistakeCount: selectQuestionPool(questions, 'mistakes', statistics).length,
    hasFailed: stored.status === 'failed',
    loadStateProps,
    changeOptions: (change: Partial<QuizOptions>) => setOptions({ ...options, ...change }),
    startQuiz: () => startQuiz(options),
    startMistakeReview: () => startQuiz({ ...options, category: 'mistakes' }),
    openHistory: () => navigation.navigate('QuizHistory'),
  };
}
