import { View } from 'react-native';

import { useIsLargeText } from '../../styles/useTextWidth';
import type { QuizAttempt } from '../../types/userData';
import { formatDuration, formatPercent } from '../../utils/formatNumbers';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';
import { SectionTitle } from '../common/Section';
import { ATTEMPT_STATES, formatAttemptTitle, formatScore } from './attemptText';
import { ProgressRing } from './ProgressRing';

export function ScoreSummary({ attempt }: { attempt: QuizAttempt }) {
  const isLargeText = useIsLargeText();
  const percent = (100 * attempt.correct) / attempt.total;
  return (
    <View className="gap-4 pb-3">
      <View className={`gap-4 rounded-card bg-surface p-4 ${isLargeText ? '' : 'flex-row items-center'}`}>
        <ProgressRing
          kind="score"
          percent={percent}
          color="success"
          text={formatPercent(percent)}
          label={formatPercent(percent)}
        />
        <View className="shrink gap-0.5">
          <AppText size="display" weight="heavy">
            {formatScore(attempt)}
          </AppText>
          <AppText size="label">{formatAttemptTitle(attempt)}</AppText>
          <AppText size="caption" tone="secondary">
            {ATTEMPT_STATES[attempt.state].name} · {formatDuration(attempt.durationSec)}
          </AppText>
        </View>
      </View>
      {attempt.isDamaged && <Notice tone="error" text="Часть ответов не удалось прочитать. Итог сохранён." />}
      {attempt.answers.length > 0 && <SectionTitle title="Разбор ответов" />}
      {attempt.answers.length === 0 && !attempt.isDamaged && <Notice text="В этой попытке нет ответов." />}
    </View>
  );
}
