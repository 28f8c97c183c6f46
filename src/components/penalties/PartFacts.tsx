import { View } from 'react-native';

import type { ContentLinks } from '../../types/catalog';
import type { Part } from '../../types/provisions';
import { formatPercent } from '../../utils/formatNumbers';
import { describeMeasures, formatLimitation, JURISDICTION_NAMES } from '../../utils/formatPartFacts';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { LinkedText } from '../provisions/LinkedText';

interface PartFactsProps {
  part: Part;
  isTrafficOffence: boolean;
  hasFine: boolean;
  discountPercent: number;
  links: ContentLinks;
}

interface Fact {
  icon: string;
  label: string;
  value: string;
  note?: string;
}

function listFacts({ part, isTrafficOffence, hasFine, discountPercent }: PartFactsProps): Fact[] {
  const facts: Fact[] = [];
  if (part.jurisdiction) {
    const value = JURISDICTION_NAMES[part.jurisdiction];
    facts.push({ icon: 'gavel', label: 'Рассматривает', value, note: part.jurisdictionNote });
  }
  facts.push({ icon: 'timer-sand-empty', label: 'Давность', value: formatLimitation(part.limitation) });
  if (hasFine) {
    const label = `Скидка ${formatPercent(discountPercent)}`;
    const value = part.discountExcluded ? 'Не применяется' : 'Применяется';
    facts.push({ icon: 'sale-outline', label, value, note: part.discountNote });
  }
  if (isTrafficOffence || part.measuresNote) {
    facts.push({ icon: 'tow-truck', ...describeMeasures(part), note: part.measuresNote });
  }
  return facts;
}

/** Who hears the case, the limitation period, the discount, and removal and detention. */
export function PartFacts(props: PartFactsProps) {
  return (
    <View className="gap-2.5">
      {listFacts(props).map(({ icon, label, value, note }) => (
        <View key={label} className="flex-row gap-2">
          <Icon name={icon} size={20} color="secondary" />
          <View className="flex-1 gap-0.5">
            <View className="flex-row flex-wrap justify-between gap-x-3">
              <AppText size="label" tone="secondary">
                {label}
              </AppText>
              <AppText size="label" weight="strong" className="shrink">
                {value}
              </AppText>
            </View>
            {note && (
              <LinkedText
                text={note}
                size="caption"
                tone="secondary"
                links={props.links}
                contextId={props.part.id}
              />
            )}
          </View>
        </View>
      ))}
    </View>
  );
}
