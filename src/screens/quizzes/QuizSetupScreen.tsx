import { View } from 'react-native';

import { AppButton } from '../../components/common/AppButton';
import { AppText } from '../../components/common/AppText';
import { ChipGroup } from '../../components/common/ChipGroup';
import { LoadState } from '../../components/common/LoadState';
import { RowCard } from '../../components/common/RowCard';
import { Screen } from '../../components/common/Screen';
import { ScrollPage } from '../../components/common/ScrollPage';
import { Section } from '../../components/common/Section';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { SwitchRow } from '../../components/common/SwitchRow';
import { CATEGORY_NAMES } from '../../components/quizzes/categoryNames';
import { useQuizSetup } from '../../hooks/useQuizSetup';
import type { ScreenProps } from '../../types/navigation';
import { formatCount, type PluralForms } from '../../utils/formatNumbers';

const QUESTION_FORMS: PluralForms = ['вопрос', 'вопроса', 'вопросов'];
const CATEGORY_OPTIONS = (['mixed', 'fines', 'signs', 'rules'] as const).map((value) => ({
  value,
  label: CATEGORY_NAMES[value],
}));

export function QuizSetupScreen({ navigation }: ScreenProps<'QuizSetup'>) {
  const { options, changeOptions, poolSize, mistakeCount, ...setup } = useQuizSetup();
  const screenProps = { title: 'Тесты', onBack: navigation.goBack };

  if (setup.hasFailed) {
    return (
      <Screen {...screenProps}>
        <LoadState status="failed" {...setup.loadStateProps} />
      </Screen>
    );
  }

  return (
    <Screen {...screenProps} footer={<AppButton label="Начать тест" onPress={setup.startQuiz} />}>
      <ScrollPage>
        <Section title="Тема">
          <ChipGroup
            options={CATEGORY_OPTIONS}
            selectedValues={[options.category]}
            onSelect={(category) => changeOptions({ category })}
          />
          <AppText size="caption" tone="secondary">
            В теме {formatCount(poolSize, QUESTION_FORMS)}, к каждому есть объяснение
          </AppText>
        </Section>
        <Section title="Сколько вопросов">
          <SegmentedControl
            label="Сколько вопросов"
            options={setup.questionCounts.map((value) => ({ value, label: String(value) }))}
            selectedValue={options.questionCount}
            onSelect={(questionCount) => changeOptions({ questionCount })}
          />
        </Section>
        <SwitchRow
          label="На время"
          description={`${formatCount(setup.secondsPerQuestion, ['секунда', 'секунды', 'секунд'])} на вопрос`}
          value={options.timed}
          onChange={(timed) => changeOptions({ timed })}
        />
        <View className="gap-2">
          {mistakeCount > 0 && (
            <RowCard
              icon="replay"
              title={CATEGORY_NAMES.mistakes}
              subtitle={`${formatCount(mistakeCount, QUESTION_FORMS)} с неверным ответом`}
              onPress={setup.startMistakeReview}
            />
          )}
          <RowCard
            icon="history"
            title="История"
            subtitle="Попытки, лучший результат и точность"
            onPress={setup.openHistory}
          />
        </View>
      </ScrollPage>
    </Screen>
  );
}
