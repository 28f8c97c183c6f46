import { View } from 'react-native';

import type { GuideResultNode } from '../../types/guidance';
import type { PenaltyCardModel } from '../../types/views';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Section } from '../common/Section';
import { PenaltyCard } from '../penalties/PenaltyCard';
import { CitedParagraph } from '../provisions/CitedParagraph';
import type { LinkContext } from '../provisions/LinkedText';
import { StepList } from '../provisions/StepList';

const VERDICTS = {
  offence: { label: 'Правонарушение', icon: 'alert-outline', color: 'fine' },
  crime: { label: 'Признаки преступления', icon: 'alert-octagon-outline', color: 'danger' },
  noOffence: { label: 'Состава нет', icon: 'check-circle-outline', color: 'success' },
  procedure: { label: 'Порядок действий', icon: 'clipboard-list-outline', color: 'accent' },
} as const;

interface GuideResultProps extends LinkContext {
  node: GuideResultNode;
  penaltyCards: PenaltyCardModel[];
}

export function GuideResult({ node, penaltyCards, ...linkContext }: GuideResultProps) {
  const { label, icon, color } = VERDICTS[node.verdict];
  return (
    <>
      <View className="gap-1">
        <View className="flex-row items-center gap-1.5">
          <Icon name={icon} size={20} color={color} />
          <AppText size="label" weight="strong" tone={color} className="shrink">
            {label}
          </AppText>
        </View>
        <AppText role="heading" size="title" weight="heavy">
          {node.title}
        </AppText>
      </View>
      {penaltyCards.map((model) => (
        <PenaltyCard key={model.part.id} heading={model.citation} model={model} links={linkContext.links} />
      ))}
      <CitedParagraph statement={node} {...linkContext} />
      {node.steps.length > 0 && (
        <Section title="Что делать">
          <StepList steps={node.steps} {...linkContext} />
        </Section>
      )}
    </>
  );
}
