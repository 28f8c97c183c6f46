/** @jest-environment node */
import { assembleContent } from '../build/assembleContent';
import { findDrawingErrors } from '../build/findDrawingErrors';
import { formatContentError } from '../contentError';
import { getImageFileName } from '../paths';
import { loadFixture, type Edit } from './loadFixture';

const ARTICLE = 'content/articles/admin/12.9.yaml';
const SIGNS = 'content/signs/1-warning.yaml';

describe('valid content', () => {
  const project = loadFixture();
  const content = assembleContent(project);
  const [article] = content.articles;

  it('has no errors', () => {
    expect(project.errors).toEqual([]);
  });

  it('sorts articles and clauses by segment', () => {
    expect([...content.articles, ...content.clauses].map(({ number }) => number)).toEqual([
      '12.9',
      '12.10',
      '32.2',
      '1.2',
      '1.10',
    ]);
  });

  it('attaches the official title, amendment date and source link to an article', () => {
    expect(article).toMatchObject({
      officialTitle: 'Быстрое катание',
      amendedAt: '2010-02-01',
      sourceUrl: 'https://example.org/administrative-code',
    });
  });

  it('typesets the quotes and dashes of the official wording', () => {
    expect(article?.parts[1]?.text).toMatch(/^Разгон «вдвое» сверх меры –\nвлечет/);
  });

  it('matches a term whatever its case and «ё»', () => {
    expect(content.clauses[0]?.terms).toMatchObject([
      { id: 'clause:1.2:твёрдый лёд', text: '«Твердый лед» – лед без луж.' },
    ]);
  });

  it('derives the flat fine fields by subject', () => {
    expect(article?.parts[0]).toMatchObject({
      fineCitizenMin: 300,
      fineCitizenMax: 900,
      fineOfficialMin: 7000,
      fineLegalMin: undefined,
    });
  });

  it('links clauses and signs back to the parts that enforce them', () => {
    const liability = [...content.clauses, ...content.signs].map((provision) => provision.liability);
    expect(liability).toEqual([[], ['admin:12.9:1'], ['admin:12.9:1'], [], []]);
  });

  it('lists the court positions of an article', () => {
    expect(content.articles.map(({ courtPositions }) => courtPositions)).toEqual([
      ['act:plenum-20:1'],
      [],
      [],
    ]);
  });

  it('expands a range of signs in a clause’s refs', () => {
    expect(content.clauses[1]?.refs).toEqual(['sign:1.1', 'sign:1.2', 'sign:1.3']);
  });

  it('fills a derived penalties block from the articles', () => {
    expect(content.topics[0]?.blocks).toEqual([
      { type: 'penalties', partIds: ['admin:12.9:2'], refs: ['admin:32.2:1.3'] },
    ]);
  });

  it('collects a topic’s articles from its refs and its text', () => {
    expect(content.topics[0]?.articleRefs).toEqual(['admin:12.10', 'admin:32.2']);
  });

  it('gives a question the image of its sign', () => {
    expect(content.questions[0]?.imageAsset).toBe('src/data/generated/images/sign_1_1.png');
  });

  it('puts the calendar and what Home shows into meta', () => {
    expect(content.meta).toMatchObject({
      hasOfficialTexts: true,
      rulesetParams: { calendar: { years: [2025], daysOff: ['2025-05-02'], workingDays: ['2025-11-01'] } },
      home: { guides: [{ id: 'guide:speeding', shortTitle: 'Разгон' }], ruleSectionCount: 1, topicCount: 1 },
    });
  });

  it('reports a sign without a drawing and a drawing without a sign', () => {
    const errors = findDrawingErrors(project, ['sign:1.1', 'sign:1.2', 'sign:9.9', 'illustration:rink']);
    expect(errors.map(({ id }) => id)).toEqual(['sign:1.3', 'sign:9.9']);
  });
});

it('builds the same records with null wording when the official texts are absent', () => {
  const project = loadFixture([], { hasOfficialTexts: false });
  const { meta, articles, clauses, signs, acts } = assembleContent(project);
  const provisions = [
    ...articles.flatMap(({ parts }) => parts),
    ...clauses,
    ...signs,
    ...acts.flatMap(({ sections }) => sections),
  ];

  expect(project.errors).toEqual([]);
  expect(meta.hasOfficialTexts).toBe(false);
  expect(provisions.map(({ text }) => text)).toEqual(Array(10).fill(null));
});

it.each<[string, Edit, string]>([
  [
    'an invalid field',
    [ARTICLE, 'minRubles: 300', 'minRubles: -1'],
    `${ARTICLE}: 12.9:1: parts.0.sanctions.0.alternatives.0.penalties.0.minRubles: `,
  ],
  ['invalid YAML', [SIGNS, 'signs:', 'signs: {'], `${SIGNS}: YAMLParseError`],
  [
    'an unknown id',
    [ARTICLE, 'sign:1.1', 'sign:1.9'],
    `${ARTICLE}: admin:12.9:1: enforces: unknown id "sign:1.9"`,
  ],
  [
    'an id of the wrong kind',
    [ARTICLE, 'sign:1.1', 'admin:12.10'],
    'enforces: "admin:12.10" has kind article',
  ],
  ['a duplicate id', [SIGNS, "'1.3'", "'1.2'"], `${SIGNS}: sign:1.2: id: duplicate id`],
  [
    'a provision that the law lacks',
    [SIGNS, "'1.3'", "'1.4'"],
    `${SIGNS}: sign:1.4: text: road-signs.txt has no "1.4"`,
  ],
  [
    'an unknown chapter',
    [ARTICLE, 'chapter: 12', 'chapter: 13'],
    `${ARTICLE}: admin:12.9: chapter: 13 is not in`,
  ],
  [
    'an unknown source',
    ['content/topics/speed.yaml', 'traffic-rules', 'rules'],
    'speed: sourceId: "rules" is not in',
  ],
  [
    'a missing official text',
    ['content/sources.yaml', 'id: road-signs', 'id: signs'],
    'signs: id: no signs.txt',
  ],
])('reports %s', (_description, edit, expected) => {
  expect(loadFixture([edit]).errors.map(formatContentError)).toContainEqual(
    expect.stringContaining(expected),
  );
});

it('skips an invalid file and builds the rest', () => {
  const { articles } = assembleContent(loadFixture([[ARTICLE, "number: '12.9'", 'number: 12.9']]));
  expect(articles.map(({ id }) => id)).toEqual(['admin:12.10', 'admin:32.2']);
});

it('names images so that Android, which drops dots, keeps them apart', () => {
  const toResourceName = (id: string) => getImageFileName(id).replace(/[^a-z0-9_]/g, '');
  expect(toResourceName('sign:8.1.1')).not.toBe(toResourceName('sign:8.11'));
});
