import { View } from 'react-native';

import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { EmptyState } from '../../components/common/EmptyState';
import { HistoryRow } from '../../components/common/HistoryRow';
import { LoadState } from '../../components/common/LoadState';
import { Screen } from '../../components/common/Screen';
import { SectionTitle } from '../../components/common/Section';
import { VirtualList } from '../../components/common/VirtualList';
import { ATTEMPT_STATES, formatAttemptTitle, formatScore } from '../../components/quizzes/attemptText';
import { StatisticsCard } from '../../components/quizzes/StatisticsCard';
import { useQuizHistory } from '../../hooks/useQuizHistory';
import type { ScreenProps } from '../../types/navigation';
import type { QuizAttemptSummary } from '../../types/userData';
import { formatTimestamp } from '../../utils/dates';

export function QuizHistoryScreen({ navigation }: ScreenProps<'QuizHistory'>) {
  const { history, loadStateProps, deletion, openAttempt } = useQuizHistory();

  function renderAttempt({ item: attempt }: { item: QuizAttemptSummary }) {
    const { name, ...iconProps } = ATTEMPT_STATES[attempt.state];
    return (
      <HistoryRow
        {...iconProps}
        title={formatAttemptTitle(attempt)}
        outcome={`${formatScore(attempt)} · ${name}`}
        timestamp={formatTimestamp(attempt.startedAt)}
        onPress={() => openAttempt(attempt.id)}
        onDelete={() => deletion.requestDeletion(attempt.id)}
      />
    );
  }

  function renderContent() {
    if (history.status !== 'ready') return <LoadState status={history.status} {...loadStateProps} />;
    const { attempts, accuracy, bestAttempt } = history.value;
    if (attempts.length === 0) {
      const action = { label: 'Выбрать тест', onPress: navigation.goBack };
      return (
        <EmptyState
          icon="history"
          message="Попыток пока нет. Пройдите тест — результат появится здесь"
          action={action}
        />
      );
    }
    return (
      <VirtualList
        data={attempts}
        keyExtractor={(attempt) => attempt.id}
        renderItem={renderAttempt}
        ListHeaderComponent={
          <View className="gap-4 pb-2.5">
            <StatisticsCard bestAttempt={bestAttempt} accuracy={accuracy} />
            <SectionTitle title="Попытки" />
          </View>
        }
      />
    );
  }

  return (
    <Screen title="История тестов" onBack={navigation.goBack}>
      {renderContent()}
      <ConfirmDialog
        title="Удалить попытку?"
        message="Её ответы исчезнут и из статистики."
        confirmLabel="Удалить"
        {...deletion.dialogProps}
      />
    </Screen>
  );
}
