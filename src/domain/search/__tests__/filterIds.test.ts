import { bundledContent } from '../../../data/bundledContent';
import { filterIds } from '../filterIds';
import { bundledIndex } from './searchFixtures';

const signIds = bundledContent.signs.filter((sign) => sign.group !== 'markings').map((sign) => sign.id);
const partIds = bundledContent.articles
  .filter((article) => article.chapter === 12)
  .flatMap((article) => article.parts.map((part) => part.id));

const filter = (query: string, candidateIds: string[]) => filterIds(bundledIndex, query, candidateIds).ids;

describe('filterIds', () => {
  it('keeps all candidates for a blank query', () => {
    expect(filter(' ', signIds)).toEqual(signIds);
  });

  it('keeps only the part that a citation names', () => {
    expect(filter('12.5 ч3.1', partIds)).toEqual(['admin:12.5:3.1']);
  });

  it('returns only candidates', () => {
    expect(filter('кирпич', signIds)).toEqual(['sign:3.1']);
  });

  it('lists the exact number before the numbers that start with it', () => {
    expect(filter('3.2', signIds).slice(0, 3)).toEqual(['sign:3.2', 'sign:3.20', 'sign:3.21']);
  });

  it('has no limit on the number of matches', () => {
    expect(filter('12.', partIds)).toEqual(partIds);
  });

  it('matches from one letter', () => {
    expect(filter('я', ['sign:3.1', 'sign:8.10'])).toEqual(['sign:8.10']);
  });

  it('drops a candidate that lacks one of the words', () => {
    expect(filter('тонировка шлагбаум', partIds)).toEqual([]);
  });

  it.each(['танировка', 'njybhjdrf'])('corrects "%s"', (query) => {
    expect(filter(query, partIds)[0]).toBe('admin:12.5:3.1');
  });

  it('matches a diminutive', () => {
    expect(filter('пьяненький', partIds)[0]).toBe('admin:12.8:1');
  });

  it('matches glossary terms', () => {
    expect(filter('велик', ['clause:1.2:обгон', 'clause:1.2:велосипед'])).toEqual(['clause:1.2:велосипед']);
  });

  it('offers no part for a speed below the lowest band', () => {
    expect(filter('превышение на 15', partIds)).toEqual([]);
  });
});
