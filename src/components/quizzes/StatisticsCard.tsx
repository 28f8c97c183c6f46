import { View } from 'react-native';

import type { CategoryAccuracy, QuizAttemptSummary } from '../../types/userData';
import { formatInteger, formatPercent } from '../../utils/formatNumbers';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ProgressBar } from '../common/ProgressBar';
import { SectionTitle } from '../common/Section';
import { PenaltyCell } from '../penalties/PenaltyCell';
import { formatAttemptTitle, formatScore } from './attemptText';
import { CATEGORY_NAMES } from './categoryNames';

function formatAccuracy({ answerCount, correctCount }: CategoryAccuracy): string {
  if (answerCount === 0) return 'ещё нет ответов';
  return `${formatPercent((100 * correctCount) / answerCount)} · ${formatInteger(correctCount)} из ${formatInteger(answerCount)}`;
}

interface StatisticsCardProps {
  bestAttempt?: QuizAttemptSummary;
  accuracy: CategoryAccuracy[];
}

export function StatisticsCard({ bestAttempt, accuracy }: StatisticsCardProps) {
  return (
    <Card>
      {bestAttempt && (
        <PenaltyCell
          name="Лучший результат"
          amount={formatScore(bestAttempt)}
          note={formatAttemptTitle(bestAttempt)}
          tone="fine"
        />
      )}
      <SectionTitle title="Точность по темам" />
      {accuracy.map((row) => (
        <View key={row.category} className="gap-1.5">
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <AppText size="label">{CATEGORY_NAMES[row.category]}</AppText>
            <AppText size="label" tone="secondary">
              {formatAccuracy(row)}
            </AppText>
          </View>
          <ProgressBar
            label={CATEGORY_NAMES[row.category]}
            value={row.correctCount}
            total={row.answerCount}
          />
        </View>
      ))}
    </Card>
  );
}
