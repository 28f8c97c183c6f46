import { bundledContent } from '../../../data/bundledContent';
import { parseContentId } from '../../../utils/contentIds';
import { buildSearchIndex } from '../buildSearchIndex';
import { searchContent } from '../searchContent';
import { bundledIndex, getFirstHitId, listHitIds } from './searchFixtures';

describe('search by text', () => {
  it.each([
    ['a search term', 'тонировка', 'admin:12.5:3.1'],
    ['another word form', 'затонированными стёклами', 'admin:12.5:3.1'],
    ['a synonym', 'поддатый за рулём', 'admin:12.8:1'],
    ['a question', 'какой штраф за ремень', 'admin:12.6:0'],
    ['a prefix', 'тонир', 'admin:12.5:3.1'],
    ['joined words', 'непристегнут', 'admin:12.6:0'],
    ['a split word', 'евро протокол', 'clause:2.6.1'],
    ['a diminutive', 'пьяненький', 'admin:12.8:1'],
    ['a country adjective', 'нанял водителя с молдавскими правами', 'admin:12.32.1:0'],
    ['one known word among unknown ones', 'фыщжъх ъхжщыф щжъхфы тонировка', 'admin:12.5:3.1'],
    ['a query with an unknown word', 'тонировка фыщжъх', 'admin:12.5:3.1'],
  ])('finds the provision by %s', (_, query, expectedId) => {
    expect(getFirstHitId(query)).toBe(expectedId);
  });

  it('ignores case and «ё»', () => {
    expect(listHitIds('ПЕРЕКРЁСТОК')).toEqual(listHitIds('перекресток'));
  });

  it.each([
    ['кирпич', 'sign:3.1'],
    ['штраф за кирпич', 'admin:12.16:1'],
    ['знак остановка запрещена', 'sign:3.27'],
    ['можно ли ехать по обочине', 'clause:9.9'],
    ['можно ли разворот под знак поворот налево запрещён', 'sign:3.18.2'],
    ['знак с домиком и играющими детьми', 'sign:5.21'],
    ['что такое обгон', 'clause:1.2:обгон'],
  ])('takes the kind of answer from the wording of "%s"', (query, expectedId) => {
    expect(getFirstHitId(query)).toBe(expectedId);
  });

  it('distinguishes a phrase from its negation', () => {
    expect(['оплатить штраф', 'не оплатил штраф'].map(getFirstHitId)).toEqual([
      'admin:32.2:1',
      'admin:20.25:1',
    ]);
  });

  it('ranks the part for a repeated offence first only when the query names repetition', () => {
    expect(['встречка', 'встречка повторно'].map(getFirstHitId)).toEqual(['admin:12.15:4', 'admin:12.15:5']);
  });

  it.each(['аптечка', 'огнетушитель'])('opens the notes of the list of faults for "%s"', (query) => {
    expect(getFirstHitId(query)).toBe('fault:примечания');
  });

  it('offers no penalty when the subject of the question is unknown', () => {
    expect(listHitIds('штраф за фыщжъх')).toEqual([]);
  });

  it('omits a part that matches only through the search terms of its article', () => {
    const ids = listHitIds('обгон');
    expect(ids).toContain('admin:12.15:4');
    expect(ids).not.toContain('admin:12.15:2');
  });

  it('keeps a strong hit of the second group within the first three rows', () => {
    expect(listHitIds('двойная сплошная').slice(0, 3)).toContain('marking:1.3');
  });

  it('lists at most two parts of a procedural article', () => {
    const ids = listHitIds('штрафстоянка').filter((id) => parseContentId(id).pageId === 'admin:27.13');
    expect(ids).toHaveLength(2);
  });

  it('lists at most 50 hits in a group', () => {
    const sizes = searchContent(bundledIndex, 'транспортное средство').groups.map(
      (group) => group.hits.length,
    );
    expect(Math.max(...sizes)).toBe(50);
  });

  it('lists the provision before a topic whose title is the query', () => {
    const topics = bundledContent.topics.slice(0, 1).map((topic) => ({ ...topic, title: 'Тёмная плёнка' }));
    const { groups } = searchContent(buildSearchIndex({ ...bundledContent, topics }), 'тёмная плёнка');
    expect(groups.slice(0, 2).map((group) => group.kind)).toEqual(['article', 'topic']);
  });
});

describe('search in the text of an act', () => {
  const quote = 'водитель обязан снизить скорость перед паромной пристанью';
  const filler = 'Вводные слова этого пункта повторяются много раз. '.repeat(20);
  const [act, ...otherActs] = bundledContent.acts;
  const section = { ...act!.sections[0]!, text: `${filler}Кроме того, ${quote} и ждать сигнала. ${filler}` };
  const index = buildSearchIndex({
    ...bundledContent,
    acts: [{ ...act!, sections: [section] }, ...otherActs],
  });
  const firstHit = searchContent(index, quote).groups[0]?.hits[0];

  it('ranks the section with the exact phrase first', () => {
    expect(firstHit?.id).toBe(section.id);
  });

  it('shows the phrase in a snippet of whole words', () => {
    expect(firstHit?.snippet).toBe(`…много раз. Кроме того, ${quote} и ждать сигнала. Вводные…`);
  });
});
