import { View } from 'react-native';

import type { ContentLinks } from '../../types/catalog';
import type { Part, Wording, WordingMode } from '../../types/provisions';
import type { PenaltyCardModel } from '../../types/views';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { SectionTitle } from '../common/Section';
import { PenaltyCard } from '../penalties/PenaltyCard';
import { RichText } from '../provisions/RichText';
import { WordingText } from '../provisions/WordingText';

interface PartProps {
  mode: WordingMode;
  links: ContentLinks;
  isEmphasized: boolean;
}

export function formatPartHeading({ label, title }: Part): string {
  return label === '' ? title : `Часть ${label}. ${title}`;
}

/** The answer first: the penalty card, then the wording and, for a crime, what must be proved. */
export function SanctionedPart({
  model,
  mode,
  links,
  isEmphasized,
}: PartProps & { model: PenaltyCardModel }) {
  const { part } = model;
  const heading = part.label === '' ? 'Нарушение' : `Часть ${part.label}`;
  return (
    <View className="gap-3 pb-6">
      <PenaltyCard heading={heading} model={model} links={links} isEmphasized={isEmphasized} />
      <WordingText wording={part} mode={mode} links={links} contextId={part.id} />
      {part.elements.length > 0 && (
        <View className="gap-3 rounded-card bg-surface p-3.5">
          <SectionTitle title="Что нужно доказать" />
          {part.elements.map(({ name, text }) => (
            <View key={name}>
              <AppText size="caption" weight="strong" tone="secondary">
                {name}
              </AppText>
              <RichText text={text} links={links} contextId={part.id} />
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

/** A procedural part or a note. */
export function PlainPart({
  heading,
  row,
  mode,
  links,
  isEmphasized,
}: PartProps & { heading: string; row: Wording & { id: string } }) {
  return (
    <Card isEmphasized={isEmphasized} className="mb-3">
      <SectionTitle title={heading} />
      <WordingText wording={row} mode={mode} links={links} contextId={row.id} />
    </Card>
  );
}
