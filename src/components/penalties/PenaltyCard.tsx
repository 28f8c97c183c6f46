import { View } from 'react-native';

import type { ContentLinks } from '../../types/catalog';
import type { PenaltyCardModel } from '../../types/views';
import { AppButton } from '../common/AppButton';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Notice } from '../common/Notice';
import { SectionTitle } from '../common/Section';
import { PartFacts } from './PartFacts';
import { PartLinks } from './PartLinks';
import { SanctionCells } from './SanctionCells';

interface PenaltyCardProps {
  heading: string;
  model: PenaltyCardModel;
  links: ContentLinks;
  isEmphasized?: boolean;
}

export function PenaltyCard({ heading, model, links, isEmphasized }: PenaltyCardProps) {
  const { part, isTrafficOffence, discountPercent, copyPart, openCalculator } = model;
  return (
    <Card isEmphasized={isEmphasized}>
      <View>
        <View className="-mr-2.5 -mt-2.5 flex-row items-center">
          <SectionTitle title={heading} className="flex-1" />
          <IconButton
            icon="content-copy"
            size={20}
            color="secondary"
            label={`Копировать: ${heading}`}
            onPress={copyPart}
          />
        </View>
        <AppText size="reading" selectable>
          {part.title}
        </AppText>
      </View>
      {part.sanctions.map((sanction, index) => (
        <SanctionCells key={index} sanction={sanction} />
      ))}
      {part.exemption && <Notice text={part.exemption} />}
      <PartFacts
        part={part}
        isTrafficOffence={isTrafficOffence}
        hasFine={openCalculator !== undefined}
        discountPercent={discountPercent}
        links={links}
      />
      <PartLinks key={part.id} part={part} links={links} />
      {openCalculator && (
        <AppButton
          variant="outlined"
          icon="calculator-variant-outline"
          label="Рассчитать штраф"
          onPress={openCalculator}
        />
      )}
    </Card>
  );
}
