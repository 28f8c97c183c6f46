import { catalog } from '../../../test/factories/content';
import { bundledContent } from '../bundledContent';
import { getContentEntry } from '../getContentEntry';

it.each([
  ['admin:12.8:1', 'ч. 1 ст. 12.8 КоАП РФ'],
  ['admin:12.6:0', 'ст. 12.6 КоАП РФ'],
  ['admin:20.25:note-3', 'прим. 3 к ст. 20.25 КоАП РФ'],
  ['criminal:264.1:2', 'ч. 2 ст. 264.1 УК РФ'],
  ['clause:13.11(1)', 'п. 13.11(1) ПДД РФ'],
  ['marking:1.1', 'Разметка 1.1'],
  ['sign:8.24', 'Табличка 8.24'],
])('cites %s as «%s»', (id, citation) => {
  expect(getContentEntry(catalog, id)?.citation).toBe(citation);
});

it.each(['', 'admin', 'admin:12.8:4', 'clause:2.7:1', 'act:plenum-20:999', 'novel:1'])(
  'has no entry for the id "%s"',
  (id) => {
    expect(getContentEntry(catalog, id)).toBeUndefined();
  },
);

it('has an entry for every page, part, note, term and act section', () => {
  const { articles, sections, clauses, signs, acts, topics, guides } = bundledContent;
  const records = [
    ...[articles, sections, clauses, signs, acts, topics, guides].flat(),
    ...articles.flatMap(({ parts, notes }) => [...parts, ...notes]),
    ...clauses.flatMap(({ terms }) => terms),
    ...acts.flatMap((act) => act.sections),
  ];

  expect(records.map(({ id }) => id).filter((id) => getContentEntry(catalog, id)?.id !== id)).toEqual([]);
});
