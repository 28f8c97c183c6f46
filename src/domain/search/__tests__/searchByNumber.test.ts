import { bundledContent } from '../../../data/bundledContent';
import { searchContent } from '../searchContent';
import { bundledIndex, getFirstHitId, listHitIds } from './searchFixtures';

describe('search by number', () => {
  it.each([
    ['12.5 ч3.1', 'admin:12.5:3.1'],
    ['ч4 ст12.15', 'admin:12.15:4'],
    ['12.15.4', 'admin:12.15:4'],
    ['статья 20 25', 'admin:20.25:1'],
    ['ук 264,2', 'criminal:264.2:1'],
    ['12.26.', 'admin:12.26:1'],
    ['13.11.1', 'clause:13.11(1)'],
    ['п 12.4', 'clause:12.4'],
    ['знак 3.1', 'sign:3.1'],
    ['разметка 1.1', 'marking:1.1'],
    ['примечание к 12.8', 'admin:12.8:note'],
    ['п. 11 пленума 20', 'act:plenum-20:11'],
    ['ст. 13 закона о полиции', 'act:law-3:13'],
  ])('resolves "%s" to %s', (query, expectedId) => {
    expect(getFirstHitId(query)).toBe(expectedId);
  });

  it('resolves the full citation of every part to that part', () => {
    const misses = bundledContent.articles.flatMap(({ code, number, parts }) =>
      parts.filter(({ id, label }) => {
        const citation = `${label && `ч. ${label} `}ст. ${number} ${code === 'admin' ? 'КоАП' : 'УК'} РФ`;
        return getFirstHitId(citation) !== id;
      }),
    );
    expect(misses.map((part) => part.id)).toEqual([]);
  });

  it('lists the parts of an article in order', () => {
    expect(listHitIds('12.8').slice(0, 3)).toEqual(['admin:12.8:1', 'admin:12.8:2', 'admin:12.8:3']);
  });

  it('ranks 12.1 above 12.10', () => {
    const ids = listHitIds('12.1');
    expect(ids.indexOf('admin:12.10:1')).toBeGreaterThan(ids.indexOf('admin:12.1:1.1'));
  });

  it('ranks an article above the part of another article with the same digits', () => {
    const ids = listHitIds('12.21.1');
    expect(ids.indexOf('admin:12.21:1')).toBeGreaterThan(ids.indexOf('admin:12.21.1:13'));
  });

  it('lists every kind that has a bare number, articles first', () => {
    const firstIds = searchContent(bundledIndex, '4.6').groups.map((group) => group.hits[0]?.id);
    expect(firstIds.slice(0, 3)).toEqual(['admin:4.6:1', 'clause:4.6', 'sign:4.6']);
  });

  it('lists the pedestrian crossing first under signs for 5.19', () => {
    expect(listHitIds('5.19', 'sign')[0]).toBe('sign:5.19.1');
  });

  it('falls back to the article when the cited part is repealed', () => {
    expect(getFirstHitId('12.9 ч 1')).toBe('admin:12.9:2');
  });
});

describe('search by speed', () => {
  it.each([
    ['превышение на 21', 'admin:12.9:2'],
    ['превышение на 40', 'admin:12.9:2'],
    ['превышение на 47', 'admin:12.9:3'],
    ['ехал 125 при 60', 'admin:12.9:4'],
    ['превышение на 81', 'admin:12.9:5'],
    ['повторное превышение на 47', 'admin:12.9:6'],
  ])('resolves "%s" to %s', (query, expectedId) => {
    expect(getFirstHitId(query)).toBe(expectedId);
  });

  it('shows the article and its threshold, not a part, for an excess of 20 km/h', () => {
    expect(searchContent(bundledIndex, 'превышение на 20').groups[0]?.hits).toEqual([
      { id: 'admin:12.9', snippet: 'Наказывается только превышение более чем на 20 км/ч' },
    ]);
  });
});
