import { Pressable, View } from 'react-native';

import type { ContentLinks } from '../../types/catalog';
import type { Question } from '../../types/practice';
import type { QuizAnswer } from '../../types/userData';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { CitedParagraph } from '../provisions/CitedParagraph';
import { PlateImage } from '../provisions/PlateImage';

const IMAGE_HEIGHT = 140;

const OPTION_STATES = {
  open: { className: 'border-outline', icon: 'radiobox-blank', color: 'secondary', suffix: '' },
  correct: {
    className: 'border-success bg-successTint',
    icon: 'check-circle',
    color: 'success',
    suffix: '. Правильный ответ',
  },
  wrong: {
    className: 'border-danger bg-dangerTint',
    icon: 'close-circle',
    color: 'danger',
    suffix: '. Ваш ответ, неверный',
  },
} as const;

interface QuestionViewProps {
  question: Question;
  /** Indexes into `question.options`, in display order. */
  optionOrder: number[];
  answer?: QuizAnswer;
  links: ContentLinks;
  onChoose?: (optionIndex: number) => void;
}

function formatVerdict({ chosen, correct }: QuizAnswer): string {
  if (chosen === null) return 'Время вышло';
  return correct ? 'Верно' : 'Неверно';
}

/** A question with its options. Once answered, it keeps the right and the chosen option and adds the explanation. */
export function QuestionView({ question, optionOrder, answer, links, onChoose }: QuestionViewProps) {
  const visibleIndexes = optionOrder.filter(
    (index) => !answer || index === question.correctIndex || index === answer.chosen,
  );
  return (
    <View className="gap-3">
      {question.imageId && (
        <PlateImage
          source={links.getImage(question.imageId)}
          height={IMAGE_HEIGHT}
          label="Рисунок к вопросу"
        />
      )}
      <AppText role="heading" size="reading" weight="strong">
        {question.text}
      </AppText>
      <View className="gap-2">
        {visibleIndexes.map((index) => {
          const answeredState = index === question.correctIndex ? 'correct' : 'wrong';
          const { className, icon, color, suffix } = OPTION_STATES[answer ? answeredState : 'open'];
          return (
            <Pressable
              key={index}
              role="radio"
              aria-label={`${question.options[index]}${suffix}`}
              aria-checked={index === answer?.chosen}
              disabled={answer !== undefined}
              onPress={() => onChoose?.(index)}
              className={`min-h-12 flex-row items-center gap-2.5 rounded-card border p-3 active:opacity-60 ${className}`}
            >
              <Icon name={icon} size={22} color={color} />
              <AppText className="flex-1">{question.options[index]}</AppText>
            </Pressable>
          );
        })}
      </View>
      {answer && (
        <View className="gap-1 rounded-card bg-surface p-3.5">
          <AppText
            accessibilityLiveRegion="polite"
            size="heading"
            weight="heavy"
            tone={answer.correct ? 'success' : 'danger'}
          >
            {formatVerdict(answer)}
          </AppText>
          <CitedParagraph
            statement={{ text: question.explanation, refs: [question.ref] }}
            links={links}
            contextId={question.id}
          />
        </View>
      )}
    </View>
  );
}
