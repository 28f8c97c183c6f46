import { searchContent } from '../searchContent';
import { bundledIndex, getFirstHitId } from './searchFixtures';

it('reports a repealed part that the query names', () => {
  expect(searchContent(bundledIndex, '12.9 ч1').missingPartLabel).toBe('1');
});

it.each(['12.9 ч2', '12.9', '12.6 ч1'])('reports no missing part for «%s»', (query) => {
  expect(searchContent(bundledIndex, query).missingPartLabel).toBeUndefined();
});

it.each(['ехал 110 в городе', '47 км/ч'])('answers «%s», which has no limit, with the article', (query) => {
  expect(getFirstHitId(query)).toBe('admin:12.9');
});

it.each(['отказ от продувки', 'отказался дуть'])(
  'answers «%s» with the referral, not with 12.26',
  (query) => {
    expect(getFirstHitId(query)).toBe('admin:27.12:1.1');
  },
);
