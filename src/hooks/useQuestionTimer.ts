import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { getSecondsLeft } from '../domain/quizzes/quizAttempt';

const TICK_INTERVAL_MS = 200;

/** Counts down from `shownAt` by the clock, so time in the background counts. Stopped, it keeps its last value. */
export function useQuestionTimer(shownAt: Date, isRunning: boolean, onTimeout: () => void): number {
  const { clock } = useServices();
  const [lastChangeAt, setLastChangeAt] = useState(shownAt);
  const secondsLeft = getSecondsLeft(shownAt, lastChangeAt);

  const handleTick = useEffectEvent(() => {
    const now = clock.getNow();
    const currentSecondsLeft = getSecondsLeft(shownAt, now);
    if (currentSecondsLeft !== secondsLeft) setLastChangeAt(now);
    if (currentSecondsLeft === 0) onTimeout();
  });

  useEffect(() => {
    if (!isRunning) return undefined;
    const intervalId = setInterval(() => handleTick(), TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isRunning]);

  return secondsLeft;
}
