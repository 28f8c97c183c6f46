import { View } from 'react-native';

import { AppButton } from '../../components/common/AppButton';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { ScrollPage } from '../../components/common/ScrollPage';
import { Section } from '../../components/common/Section';
import { AnsweredStep } from '../../components/guides/AnsweredStep';
import { GuideQuestion } from '../../components/guides/GuideQuestion';
import { GuideResult } from '../../components/guides/GuideResult';
import { EntryList } from '../../components/provisions/EntryList';
import { useGuide } from '../../hooks/useGuide';
import type { ScreenProps } from '../../types/navigation';

export function GuideScreen({ route, navigation }: ScreenProps<'Guide'>) {
  const { guide, currentNode, currentNodeId, answeredSteps, speedForm, links, ...actions } = useGuide(
    route.params.id,
  );
  const linkContext = { links, contextId: guide.id };
  const hasAnswers = answeredSteps.length > 0;
  const footers = {
    choice: undefined,
    speed: <AppButton label="Далее" onPress={speedForm.submit} />,
    result: (
      <AppButton variant="outlined" icon="restart" label="Начать заново" onPress={actions.restartGuide} />
    ),
  };

  return (
    <Screen
      title={guide.shortTitle}
      onBack={hasAnswers ? actions.undoAnswer : navigation.goBack}
      actions={hasAnswers && <IconButton icon="close" label="Закрыть" onPress={navigation.goBack} />}
      footer={footers[currentNode.type]}
    >
      <ScrollPage key={currentNodeId}>
        {currentNode.type === 'result' ? (
          <GuideResult
            node={currentNode}
            penaltyCards={currentNode.partIds.map((id) =>
              actions.createPenaltyCard(id, currentNode.condition),
            )}
            {...linkContext}
          />
        ) : (
          <GuideQuestion
            node={currentNode}
            speedForm={speedForm}
            onChoose={actions.addAnswer}
            {...linkContext}
          />
        )}
        {hasAnswers && (
          <Section title="Ваши ответы">
            <View className="gap-2">
              {answeredSteps.map((step, index) => (
                <AnsweredStep key={index} {...step} onChange={() => actions.returnToStep(index)} />
              ))}
            </View>
          </Section>
        )}
        {currentNode.type === 'result' && (
          <EntryList title="Подробнее" ids={[...currentNode.partIds, guide.topicId]} links={links} />
        )}
      </ScrollPage>
    </Screen>
  );
}
