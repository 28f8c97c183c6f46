import { getPart } from '../../../../test/factories/content';
import { bundledContent } from '../../../data/bundledContent';
import type { FineFilter } from '../../../types/fineTable';
import { filterFineRows, listTrafficParts, sortFineRows } from '../fineTable';

const NO_FILTER: FineFilter = { subject: 'any', features: [], jurisdiction: 'any' };
const parts = listTrafficParts(bundledContent.articles);

function listFilteredIds(filter: Partial<FineFilter>) {
  return filterFineRows(parts, { ...NO_FILTER, ...filter }).map(({ part }) => part.id);
}

describe('filterFineRows', () => {
  it('finds every part with deprivation, whichever subject it is set for', () => {
    const expectedIds = parts.filter((part) => part.deprivationMonthsMax !== undefined).map(({ id }) => id);

    expect(listFilteredIds({ features: ['deprivation'] })).toEqual(expectedIds);
  });

  it('requires every selected feature', () => {
    expect(listFilteredIds({ features: ['arrest', 'detention'] })).toEqual([
      'admin:12.7:2',
      'admin:12.8:3',
      'admin:12.26:2',
    ]);
  });

  it('lists a part without a fine neither with nor without the discount', () => {
    const ids = [
      ...listFilteredIds({ features: ['discount'] }),
      ...listFilteredIds({ features: ['noDiscount'] }),
    ];

    expect(ids).not.toContain('admin:12.27:2');
    expect(ids.filter((id) => id === 'admin:12.8:1' || id === 'admin:12.6:0')).toEqual([
      'admin:12.6:0',
      'admin:12.8:1',
    ]);
  });

  it.each([
    ['police', ['admin:12.9:2', 'admin:12.9:4']],
    ['court', ['admin:12.8:1', 'admin:12.9:4']],
    ['other', ['admin:12.25:3']],
  ] as const)('lists what the body "%s" may hear', (jurisdiction, expectedIds) => {
    const sampleIds = ['admin:12.8:1', 'admin:12.9:2', 'admin:12.9:4', 'admin:12.25:3'];

    expect(listFilteredIds({ jurisdiction }).filter((id) => sampleIds.includes(id))).toEqual(expectedIds);
  });

  it('counts a part that names no subject for citizens, and one for officials and companies not', () => {
    const ids = listFilteredIds({ subject: 'citizen' });

    expect(ids).toContain('admin:12.6:0');
    expect(ids).not.toContain('admin:12.23:6');
  });

  it('gives a row the sanction of the filtered subject', () => {
    const [row] = filterFineRows([getPart('admin:12.23:3')], { ...NO_FILTER, subject: 'official' });

    expect(row?.sanction.subject).toBe('official');
  });
});

describe('sortFineRows', () => {
  const ids = [
    'admin:12.2:4',
    'admin:12.6:0',
    'admin:12.8:1',
    'admin:12.8:2',
    'admin:12.9:2',
    'admin:12.9:3',
  ];
  const rows = filterFineRows(ids.map(getPart), NO_FILTER);

  it.each([
    [false, ['12.9:2', '12.6:0', '12.9:3', '12.8:1', '12.8:2', '12.2:4']],
    [true, ['12.8:1', '12.8:2', '12.9:3', '12.6:0', '12.9:2', '12.2:4']],
  ])(
    'with isDescending %s keeps ties in article order and rows without a fine last',
    (isDescending, expectedKeys) => {
      const sortedRows = sortFineRows(rows, { key: 'fine', isDescending });

      expect(sortedRows.map(({ part }) => part.id.replace('admin:', ''))).toEqual(expectedKeys);
    },
  );

  it('leaves its input in article order', () => {
    sortFineRows(rows, { key: 'article', isDescending: true });

    expect(rows.map(({ part }) => part.id)).toEqual(ids);
  });
});
