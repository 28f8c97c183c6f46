import type { ContentLinks } from '../../types/catalog';
import type { LegalAct } from '../../types/provisions';
import type { EntryGroup } from '../../types/views';
import { BottomSheet } from '../common/BottomSheet';
import { GroupedEntryList } from '../provisions/GroupedEntryList';

interface ContentsSheetProps {
  act: LegalAct;
  links: ContentLinks;
  onSelect: (sectionId: string) => void;
  onDismiss: () => void;
}

function groupSections({ sections }: LegalAct): EntryGroup[] {
  const groups: EntryGroup[] = [];
  for (const { id, heading } of sections) {
    if (heading || groups.length === 0) groups.push({ title: heading, items: [] });
    // The empty snippet hides the act's name, which every row would repeat.
    groups[groups.length - 1]?.items.push({ id, snippet: '' });
  }
  return groups;
}

export function ContentsSheet({ act, links, onSelect, onDismiss }: ContentsSheetProps) {
  return (
    <BottomSheet title="Содержание" isFullHeight onDismiss={onDismiss}>
      <GroupedEntryList groups={groupSections(act)} links={{ ...links, openContent: onSelect }} />
    </BottomSheet>
  );
}
