import type { ReactElement } from 'react';

import type { ContentLinks, TextRange } from '../../types/catalog';
import type { EntryGroup } from '../../types/views';
import { SectionTitle } from '../common/Section';
import { VirtualList } from '../common/VirtualList';
import { EntryRow } from './EntryRow';

type Row = { key: string; title: string } | { key: string; id: string; snippet?: string };

interface GroupedEntryListProps {
  groups: EntryGroup[];
  links: Pick<ContentLinks, 'getEntry' | 'openContent'>;
  header?: ReactElement;
  footer?: ReactElement;
  resetKey?: string;
  findHighlights?: (text: string) => TextRange[];
}

function flattenGroups(groups: EntryGroup[]): Row[] {
  return groups.flatMap(({ title, items }) => [
    ...(title ? [{ key: `title:${title}`, title }] : []),
    ...items.map((item) => ({ key: item.id, ...item })),
  ]);
}

/** A screen's virtualized list of content rows under group titles. */
export function GroupedEntryList({
  groups,
  links,
  header,
  footer,
  resetKey,
  findHighlights,
}: GroupedEntryListProps) {
  function renderRow({ item, index }: { item: Row; index: number }) {
    if ('title' in item) return <SectionTitle title={item.title} className={index === 0 ? 'pt-1' : 'pt-5'} />;
    const entry = links.getEntry(item.id);
    if (!entry) return null;
    return (
      <EntryRow
        entry={entry}
        snippet={item.snippet}
        findHighlights={findHighlights}
        onOpen={links.openContent}
      />
    );
  }

  return (
    <VirtualList
      data={flattenGroups(groups)}
      keyExtractor={(row) => row.key}
      getItemType={(row) => ('title' in row ? 'title' : 'entry')}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      resetKey={resetKey}
    />
  );
}
