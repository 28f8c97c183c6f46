import { useState } from 'react';

import { useCatalog } from '../contexts/CatalogContext';
import { useServices } from '../contexts/ServicesContext';
import {
  answerSpeedQuestion,
  followGuide,
  MAX_SPEED_KMH,
  parseSpeed,
  type GuideAnswer,
} from '../domain/guides/followGuide';
import type { SpeedForm } from '../types/views';
import { requireValue } from '../utils/requireValue';
import { useBackButton } from './useBackButton';
import { useContentLinks } from './useContentLinks';
import { usePenaltyCards } from './usePenaltyCards';
import { useRecordVisit } from './useRecordVisit';

const SPEED_ERROR = `Введите целое число от 1 до ${MAX_SPEED_KMH}`;

export function useGuide(id: string) {
  const guide = requireValue(useCatalog().getGuide(id), `guide "${id}"`);
  const { haptics } = useServices();
  const [answers, setAnswers] = useState<GuideAnswer[]>([]);
  const [limit, setLimit] = useState('');
  const [measured, setMeasured] = useState('');
  const [isSpeedSubmitted, setIsSpeedSubmitted] = useState(false);
  const progress = followGuide(guide, answers);
  useRecordVisit(id);
  const undoAnswer = () => setAnswers(answers.slice(0, -1));
  useBackButton(answers.length > 0, undoAnswer);

  function addAnswer(answer: GuideAnswer) {
    haptics.playFeedback('selection');
    setAnswers([...answers, answer]);
  }

  function restartGuide() {
    setAnswers([]);
    setLimit('');
    setMeasured('');
    setIsSpeedSubmitted(false);
  }

  const limitKmh = parseSpeed(limit);
  const measuredKmh = parseSpeed(measured);
  const speedForm: SpeedForm = {
    limit,
    measured,
    limitError: isSpeedSubmitted && !limitKmh ? SPEED_ERROR : undefined,
    measuredError: isSpeedSubmitted && !measuredKmh ? SPEED_ERROR : undefined,
    setLimit,
    setMeasured,
    submit() {
      const { currentNode } = progress;
      setIsSpeedSubmitted(true);
      if (currentNode.type !== 'speed' || !limitKmh || !measuredKmh) return;
      addAnswer(answerSpeedQuestion(currentNode, limitKmh, measuredKmh));
    },
  };

  return {
    ...progress,
    guide,
    speedForm,
    addAnswer,
    undoAnswer,
    restartGuide,
    returnToStep: (stepIndex: number) => setAnswers(answers.slice(0, stepIndex)),
    links: useContentLinks(),
    createPenaltyCard: usePenaltyCards(),
  };
}
