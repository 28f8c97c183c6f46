import { Pressable, View } from 'react-native';

import type { ContentLinks } from '../../types/catalog';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { PenaltyChips } from '../penalties/PenaltyChips';

interface ViolationPartsProps {
  partIds: string[];
  selectedPartId?: string;
  links: ContentLinks;
  onSelect: (partId: string) => void;
}

/** The parts that a violation may fall under, each with its penalty. The officer picks one. */
export function ViolationParts({ partIds, selectedPartId, links, onSelect }: ViolationPartsProps) {
  const entries = partIds.flatMap((id) => links.getEntry(id) ?? []);
  return entries.map(({ id, citation, title, sanctions }) => (
    <View key={id} className="flex-row items-center border-t border-border pt-2.5">
      <Pressable
        role="radio"
        aria-checked={id === selectedPartId}
        onPress={() => onSelect(id)}
        className="flex-1 flex-row gap-2.5 active:opacity-60"
      >
        <Icon name={id === selectedPartId ? 'radiobox-marked' : 'radiobox-blank'} size={22} color="accent" />
        <View className="flex-1 gap-1">
          <AppText size="label" weight="strong">
            {citation}
          </AppText>
          <AppText size="caption" tone="secondary">
            {title}
          </AppText>
          {sanctions?.[0] && <PenaltyChips sanction={sanctions[0]} />}
        </View>
      </Pressable>
      <IconButton
        icon="chevron-right"
        color="secondary"
        label={`Открыть ${citation}`}
        onPress={() => links.openContent(id)}
      />
    </View>
  ));
}
