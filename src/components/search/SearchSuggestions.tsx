import type { SearchModel } from '../../types/views';
import { ChipGroup } from '../common/ChipGroup';
import { Notice } from '../common/Notice';
import { ScrollPage } from '../common/ScrollPage';
import { Section } from '../common/Section';
import { EntryList } from '../provisions/EntryList';

const EXAMPLE_QUERIES = ['12.8', 'тонировка', 'встречка', 'превышение на 47', 'знак 3.27', 'помеха справа'];

/** What search shows until the query is long enough: the recent sections and example queries. */
export function SearchSuggestions({ search: { recentIds, links, changeQuery } }: { search: SearchModel }) {
  const currentIds = recentIds.filter((id) => links.getEntry(id));
  return (
    <ScrollPage>
      <EntryList title="Недавние разделы" ids={currentIds} links={links} />
      {currentIds.length === 0 && (
        <Notice text="Введите номер или опишите нарушение своими словами. Разделы, которые вы откроете, появятся здесь." />
      )}
      <Section title="Например">
        <ChipGroup
          options={EXAMPLE_QUERIES.map((query) => ({ value: query, label: query }))}
          onSelect={changeQuery}
        />
      </Section>
    </ScrollPage>
  );
}
