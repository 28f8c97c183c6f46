import { useState } from 'react';
import { View } from 'react-native';

import type { ContentLinks } from '../../types/catalog';
import { AppButton } from '../common/AppButton';
import { SectionTitle } from '../common/Section';
import { EntryRow } from './EntryRow';

const COLLAPSED_ROW_COUNT = 6;

interface EntryListProps {
  title?: string;
  ids: string[];
  links: ContentLinks;
}

/** A short list of linked content inside a page. Renders nothing when `ids` is empty. */
export function EntryList({ title, ids, links }: EntryListProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (ids.length === 0) return null;

  const isCollapsed = !isExpanded && ids.length > COLLAPSED_ROW_COUNT + 1;
  const entries = (isCollapsed ? ids.slice(0, COLLAPSED_ROW_COUNT) : ids).flatMap(
    (id) => links.getEntry(id) ?? [],
  );
  return (
    <View>
      {title && <SectionTitle title={title} className="pt-1" />}
      {entries.map((entry) => (
        <EntryRow key={entry.id} entry={entry} onOpen={links.openContent} />
      ))}
      {isCollapsed && (
        <View className="pt-2.5">
          <AppButton
            variant="outlined"
            label={`Показать все: ${ids.length}`}
            onPress={() => setIsExpanded(true)}
          />
        </View>
      )}
    </View>
  );
}
