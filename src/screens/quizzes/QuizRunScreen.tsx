import { useRef } from 'react';
import { View, type ScrollView } from 'react-native';

import { AppButton } from '../../components/common/AppButton';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { LoadState } from '../../components/common/LoadState';
import { ProgressBar } from '../../components/common/ProgressBar';
import { Screen } from '../../components/common/Screen';
import { ScrollPage } from '../../components/common/ScrollPage';
import { ProgressRing } from '../../components/quizzes/ProgressRing';
import { QuestionView } from '../../components/quizzes/QuestionView';
import { useQuizRun } from '../../hooks/useQuizRun';
import { useQuizStart, type QuizSession } from '../../hooks/useQuizStart';
import type { ScreenProps } from '../../types/navigation';

const WARNING_SECONDS = 5;

function StartedQuiz({ session }: { session: QuizSession }) {
  const { question, optionOrder, answer, attempt, questionNumber, timer, links, ...quiz } =
    useQuizRun(session);
  const scrollRef = useRef<ScrollView>(null);
  const revealExplanation = () => answer && scrollRef.current?.scrollToEnd();
  const timerRing = timer && (
    <View className="pr-3">
      <ProgressRing
        kind="timer"
        percent={(100 * timer.secondsLeft) / timer.totalSeconds}
        color={timer.secondsLeft <= WARNING_SECONDS ? 'danger' : 'accent'}
        text={String(timer.secondsLeft)}
        label={`Осталось секунд: ${timer.secondsLeft}`}
      />
    </View>
  );

  return (
    <Screen
      title={`Вопрос ${questionNumber} из ${attempt.total}`}
      onBack={quiz.goBack}
      actions={timerRing}
      footer={<AppButton {...quiz.nextAction} />}
    >
      <View className="px-4 pb-3">
        <ProgressBar label="Отвечено вопросов" value={attempt.answers.length} total={attempt.total} />
      </View>
      <ScrollPage key={question.id} ref={scrollRef} onContentSizeChange={revealExplanation}>
        <QuestionView
          question={question}
          optionOrder={optionOrder}
          answer={answer}
          links={links}
          onChoose={quiz.submitAnswer}
        />
      </ScrollPage>
      <ConfirmDialog
        title="Прервать тест?"
        message="Попытка останется в истории, но в лучший результат не войдёт."
        confirmLabel="Прервать"
        cancelLabel="Продолжить"
        {...quiz.leaveDialogProps}
      />
    </Screen>
  );
}

export function QuizRunScreen({ route, navigation }: ScreenProps<'QuizRun'>) {
  const { session, loadStateProps } = useQuizStart(route.params);
  if (session.status === 'ready') return <StartedQuiz session={session.value} />;
  return (
    <Screen title="Тест" onBack={navigation.goBack}>
      <LoadState
        status={session.status}
        failureMessage="Не удалось начать тест: попытка не сохранилась"
        {...loadStateProps}
      />
    </Screen>
  );
}
