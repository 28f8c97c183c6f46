import type { ReactElement } from 'react';

import type { ContentLinks } from '../../types/catalog';
import type { EntryGroup, TextFilter } from '../../types/views';
import { NoMatchState } from '../common/EmptyState';
import { SearchField } from '../common/SearchField';
import { GroupedEntryList } from './GroupedEntryList';

interface FilteredEntryListProps {
  filter: TextFilter;
  placeholder: string;
  /** What the list shows while there is no query. Defaults to all of the filter's candidates. */
  unfilteredGroups?: EntryGroup[];
  header?: ReactElement;
  links: Pick<ContentLinks, 'getEntry' | 'openContent'>;
}

/** A filter field over a list of content rows. */
export function FilteredEntryList({
  filter,
  placeholder,
  unfilteredGroups,
  header,
  links,
}: FilteredEntryListProps) {
  const matchGroups = [{ items: filter.ids.map((id) => ({ id })) }];
  return (
    <>
      <SearchField value={filter.query} placeholder={placeholder} onChangeText={filter.setQuery} />
      {filter.ids.length === 0 ? (
        <NoMatchState
          message="Ничего не найдено. Попробуйте номер или другое слово"
          onReset={filter.clearQuery}
        />
      ) : (
        <GroupedEntryList
          groups={filter.appliedQuery === '' ? (unfilteredGroups ?? matchGroups) : matchGroups}
          header={header}
          links={links}
          findHighlights={filter.findHighlights}
          resetKey={filter.appliedQuery}
        />
      )}
    </>
  );
}
