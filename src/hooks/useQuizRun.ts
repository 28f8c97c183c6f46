import { useEffect, useRef, useState } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { SAVE_FAILED_MESSAGE, useToast } from '../contexts/ToastContext';
import {
  abandonAttempt,
  getSecondsLeft,
  recordAnswer,
  SECONDS_PER_QUESTION,
} from '../domain/quizzes/quizAttempt';
import type { QuizAttempt } from '../types/userData';
import { requireValue } from '../utils/requireValue';
import { useAppNavigation } from './useAppNavigation';
import { useContentLinks } from './useContentLinks';
import { useLeaveConfirmation } from './useLeaveConfirmation';
import { useQuestionTimer } from './useQuestionTimer';
import type { QuizSession } from './useQuizStart';

export function useQuizRun({ drawnQuestions, initialAttempt, saveAttempt }: QuizSession) {
  const { clock, haptics } = useServices();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const [attempt, setAttempt] = useState(initialAttempt);
  /** The attempt with an answer whose write failed. */
  const [unsavedAttempt, setUnsavedAttempt] = useState<QuizAttempt>();
  const [shown, setShown] = useState(() => ({ index: 0, at: clock.getNow() }));
  // A ref, because both taps of a double tap arrive before the next render.
  const lastAnsweredIndex = useRef(-1);
  /** Includes an answer whose write has not ended. */
  const latestAttempt = useRef(initialAttempt);

  const { question, optionOrder } = requireValue(
    drawnQuestions[shown.index],
    `question at index ${shown.index}`,
  );
  const answer = attempt.answers[shown.index];
  const isInProgress = attempt.state === 'inProgress';

  function showNextQuestion() {
    setShown({ index: shown.index + 1, at: clock.getNow() });
  }

  async function saveAnswer(answeredAttempt: QuizAttempt) {
    try {
      await saveAttempt(answeredAttempt);
    } catch {
      setUnsavedAttempt(answeredAttempt);
      showToast(SAVE_FAILED_MESSAGE);
      return;
    }
    setUnsavedAttempt(undefined);
    setAttempt(answeredAttempt);

    const savedAnswer = answeredAttempt.answers[shown.index];
    haptics.playFeedback(savedAnswer?.correct ? 'success' : 'error');
    if (savedAnswer?.chosen !== null) return;
    showToast('Время вышло: ответ засчитан как неверный');
    if (answeredAttempt.state === 'inProgress') showNextQuestion();
  }

  function submitAnswer(chosen: number | null) {
    if (lastAnsweredIndex.current >= shown.index) return;
    lastAnsweredIndex.current = shown.index;
    const now = clock.getNow();
    const isLate = attempt.timed && getSecondsLeft(shown.at, now) === 0;
    latestAttempt.current = recordAnswer(attempt, question, isLate ? null : chosen, now);
    void saveAnswer(latestAttempt.current);
  }

  // If this write fails, the next launch marks the attempt as abandoned.
  const leaveDialogProps = useLeaveConfirmation(isInProgress, () => {
    lastAnsweredIndex.current = attempt.total;
    return saveAttempt(abandonAttempt(latestAttempt.current, clock.getNow())).catch(() => undefined);
  });
  const secondsLeft = useQuestionTimer(shown.at, attempt.timed && !answer && !unsavedAttempt, () =>
    submitAnswer(null),
  );

  useEffect(() => {
    if (attempt.state === 'timedOut') navigation.replace('QuizResult', { attemptId: attempt.id });
  }, [attempt, navigation]);

  function getNextAction() {
    if (unsavedAttempt)
      return { label: 'Сохранить ответ ещё раз', onPress: () => void saveAnswer(unsavedAttempt) };
    if (isInProgress) return { label: 'Далее', isDisabled: !answer, onPress: showNextQuestion };
    return {
      label: 'Результаты',
      onPress: () => navigation.replace('QuizResult', { attemptId: attempt.id }),
    };
  }

  return {
    question,
    optionOrder,
    answer,
    attempt,
    questionNumber: shown.index + 1,
    timer: attempt.timed ? { secondsLeft, totalSeconds: SECONDS_PER_QUESTION } : undefined,
    submitAnswer,
    nextAction: getNextAction(),
    leaveDialogProps,
    links: useContentLinks(),
    goBack: navigation.goBack,
  };
}
