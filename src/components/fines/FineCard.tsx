import { Pressable, View } from 'react-native';

import type { ContentLinks, TextRange } from '../../types/catalog';
import type { FineRow } from '../../types/fineTable';
import { formatBadge } from '../../utils/formatBadge';
import { AppText } from '../common/AppText';
import { SanctionCells } from '../penalties/SanctionCells';
import { LinkedText } from '../provisions/LinkedText';

interface FineCardProps {
  row: FineRow;
  links: ContentLinks;
  findHighlights?: (text: string) => TextRange[];
}

export function FineCard({ row: { part, sanction }, links, findHighlights }: FineCardProps) {
  const entry = links.getEntry(part.id);
  const remarks = [
    part.detention && 'задержание ТС',
    part.sanctions.length > 1 && 'есть другие субъекты',
  ].filter(Boolean);
  return (
    <Pressable
      role="button"
      onPress={() => links.openContent(part.id)}
      className="mb-2 gap-2 rounded-card border border-border p-3 active:opacity-60"
    >
      <View className="gap-0.5">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <AppText weight="heavy">{entry && formatBadge(entry)}</AppText>
          <AppText size="caption" tone="secondary" className="shrink">
            {remarks.join(' · ')}
          </AppText>
        </View>
        <LinkedText text={part.title} highlights={findHighlights?.(part.title)} />
      </View>
      <SanctionCells sanction={sanction} isCompact />
    </Pressable>
  );
}
