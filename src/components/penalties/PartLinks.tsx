import { useState } from 'react';
import { View } from 'react-native';

import type { ContentLinks } from '../../types/catalog';
import type { Part } from '../../types/provisions';
import { Chip } from '../common/Chip';

const COLLAPSED_LINK_COUNT = 4;

/** Chips for what applies on repetition and for the clauses and signs that the part enforces. */
export function PartLinks({ part, links }: { part: Part; links: ContentLinks }) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (part.repeat.length + part.enforces.length === 0) return null;

  const isCollapsed = !isExpanded && part.enforces.length > COLLAPSED_LINK_COUNT + 1;
  const enforcedIds = isCollapsed ? part.enforces.slice(0, COLLAPSED_LINK_COUNT) : part.enforces;
  const renderChip = (id: string, prefix = '') => (
    <Chip
      key={id}
      label={`${prefix}${links.getEntry(id)?.shortCitation}`}
      onPress={() => links.openContent(id)}
    />
  );

  return (
    <View className="flex-row flex-wrap gap-2 border-t border-border pt-3">
      {part.repeat.map((id) => renderChip(id, 'Повторно: '))}
      {enforcedIds.map((id) => renderChip(id))}
      {isCollapsed && (
        <Chip
          icon="chevron-down"
          label={`Ещё ${part.enforces.length - COLLAPSED_LINK_COUNT}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}
