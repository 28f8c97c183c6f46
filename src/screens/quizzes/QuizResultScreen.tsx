import { AppButton } from '../../components/common/AppButton';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { LoadState } from '../../components/common/LoadState';
import { Screen } from '../../components/common/Screen';
import { VirtualList } from '../../components/common/VirtualList';
import { QuestionView } from '../../components/quizzes/QuestionView';
import { ScoreSummary } from '../../components/quizzes/ScoreSummary';
import { useQuizResult } from '../../hooks/useQuizResult';
import type { ScreenProps } from '../../types/navigation';
import type { QuizAnswer } from '../../types/userData';

export function QuizResultScreen({ route, navigation }: ScreenProps<'QuizResult'>) {
  const { attempt, loadStateProps, getQuestion, links, openSetup } = useQuizResult(route.params.attemptId);

  function renderAnswer({ item: answer, index }: { item: QuizAnswer; index: number }) {
    const question = getQuestion(answer.questionId);
    return (
      <Card className="mb-3">
        <AppText size="caption" weight="strong" tone="secondary">
          Вопрос {index + 1}
        </AppText>
        {question ? (
          <QuestionView
            question={question}
            optionOrder={[...question.options.keys()]}
            answer={answer}
            links={links}
          />
        ) : (
          <AppText tone="secondary">
            Нет в действующей редакции. Ваш ответ был {answer.correct ? 'верным' : 'неверным'}.
          </AppText>
        )}
      </Card>
    );
  }

  return (
    <Screen
      title="Результат"
      onBack={navigation.goBack}
      footer={<AppButton label="Новый тест" onPress={openSetup} />}
    >
      {attempt.status === 'ready' ? (
        <VirtualList
          data={attempt.value.answers}
          renderItem={renderAnswer}
          ListHeaderComponent={<ScoreSummary attempt={attempt.value} />}
        />
      ) : (
        <LoadState status={attempt.status} {...loadStateProps} />
      )}
    </Screen>
  );
}
