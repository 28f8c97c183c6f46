/** @jest-environment node */
import { createLock } from '../check/checkLock';
import { runChecks } from '../check/runChecks';
import { formatContentError } from '../contentError';
import { loadFixture, type Edit } from './loadFixture';

const ARTICLE = 'content/articles/admin/12.9.yaml';
const RULES = 'content/rules/01-general.yaml';
const GUIDE = 'content/guides/speeding.yaml';
const QUESTIONS = 'content/questions/fines.yaml';
const lock = createLock(loadFixture());

function listErrors(...edits: Edit[]): string[] {
  return runChecks(loadFixture(edits), lock).errors.map(formatContentError);
}

it('passes content that agrees with the official texts, and counts what it compared', () => {
  const { errors, reportLines } = runChecks(loadFixture(), lock);
  expect(errors).toEqual([]);
  expect(reportLines).toContain('Sanctions: 3 parts of chapter 12 and 0 other parts: ok');
});

it('names the comparisons that it skips without the official texts', () => {
  const { errors, reportLines } = runChecks(loadFixture([], { hasOfficialTexts: false }), lock);
  const skippedNames = reportLines
    .filter((line) => line.includes('skipped'))
    .map((line) => line.split(':')[0]);
  expect(errors).toEqual([]);
  expect(skippedNames).toEqual(['Sanctions', 'Listed parts', 'Figures', 'Completeness', 'Lock file']);
});

describe('sanctions', () => {
  it('fails on a wrong fine', () => {
    expect(listErrors([ARTICLE, 'maxRubles: 4000', 'maxRubles: 5000'])).toEqual([
      `${ARTICLE}: admin:12.9:2: sanctions: the law has "unspecified: fine maxRubles=4000 minRubles=4000 or warning"; ` +
        'we have "unspecified: fine maxRubles=5000 minRubles=4000 or warning"',
    ]);
  });

  it.each<[string, Edit]>([
    [
      'swapped subjects',
      [ARTICLE, /subject: citizen([^]*)subject: official/, 'subject: official$1subject: citizen'],
    ],
    ['«and» in place of «or»', [ARTICLE, '{ kind: warning }] }, { penalties: [', '{ kind: warning }, ']],
    ['a missing alternative', [ARTICLE, '{ penalties: [{ kind: warning }] },', '']],
    ['an invented condition', [ARTICLE, '{ kind: warning }]', '{ kind: warning }], condition: camera']],
    ['an invented subject', [ARTICLE, /( +\{ subject: )citizen(.*)/, '$&\n$1legalEntity$2']],
  ])('fails on %s', (_description, edit) => {
    expect(listErrors(edit)).toEqual([expect.stringContaining(': sanctions: ')]);
  });
});

it.each<[string, Edit, string]>([
  [
    'a discount that article 32.2 excludes',
    [ARTICLE, 'discountExcluded: true', 'discountExcluded: false'],
    'admin:12.9:2: discountExcluded: expected true',
  ],
  [
    'a figure missing from a summary',
    [RULES, '15 км/ч', '20 км/ч'],
    'clause:1.10: summary: missing figures: 15',
  ],
  [
    'a citation of an unknown sign',
    [RULES, 'summary: Термины.', 'summary: Знак 1.7.'],
    '"Знак 1.7" cites unknown id "sign:1.7"',
  ],
  [
    'a term without a summary',
    [RULES, /terms: .*\]/, 'terms: []'],
    'traffic-rules.txt: 1.2:твердый лед: in force',
  ],
  [
    'a new chapter 12 note',
    ['texts/administrative-code.txt', 'Статья 32.2', 'Примечание. Судье можно.\nСтатья 32.2'],
    '12.10:note: in force',
  ],
  ['a wrong amount in a correct option', [QUESTIONS, 'От 300', 'От 350'], 'question:fast: options: 350 ₽'],
  ['a wrong discount in an explanation', [QUESTIONS, '225 ₽', '150 ₽'], 'question:fast: explanation: 150 ₽'],
  ['an unknown icon', [GUIDE, 'speedometer', 'no-such-icon'], 'icon: "no-such-icon"'],
  [
    'a speed band wider than its part',
    [GUIDE, 'upToKmh: 40', 'upToKmh: 41'],
    'disagrees with speedExcess of admin:12.9:1',
  ],
  [
    'a lawful band that overlaps a part',
    [GUIDE, 'upToKmh: 20', 'upToKmh: 21'],
    'leads to no part, but overlaps admin:12.9:1',
  ],
  [
    'a last band with a limit',
    [GUIDE, '{ next: faster }', '{ upToKmh: 99, next: faster }'],
    'must have no upToKmh',
  ],
])('fails on %s', (_description, edit, expected) => {
  expect(listErrors(edit)).toEqual([expect.stringContaining(expected)]);
});

it('accepts an extract that lists only some parts', () => {
  const addPart: Edit = ['texts/administrative-code.txt', /$/, '\n2. Платят в кассе.'];
  expect(listErrors(addPart)).toEqual([expect.stringContaining('32.2:2: in force')]);
  expect(
    listErrors(addPart, ['content/articles/admin/32.2.yaml', 'parts:', 'isExtract: true, parts:']),
  ).toEqual([]);
});

describe('a guide', () => {
  /** Puts `count` questions before the speed question; the last one leads to `lastNextId`. */
  function prependQuestions(count: number, lastNextId = 'speed'): Edit {
    const nodes = Array.from({ length: count }, (_, index) => {
      const nextId = index === count - 1 ? lastNextId : `q${index + 1}`;
      return `q${index}: { type: choice, question: Так?, options: [{ label: Да, next: ${nextId} }, { label: Нет, next: speed }] },`;
    });
    return [GUIDE, 'start: speed, nodes: {', `start: q0, nodes: { ${nodes.join(' ')}`];
  }

  it('may ask five questions', () => {
    expect(listErrors(prependQuestions(4))).toEqual([]);
  });

  it.each<[string, Edit, string]>([
    ['six questions', prependQuestions(5), 'more than 5 questions'],
    ['a cycle', prependQuestions(2, 'q0'), 'cycle: q0 > q1 > q0'],
    ['an unknown node', prependQuestions(1, 'absent'), 'nodes.absent: unknown node'],
    ['an unreachable node', [GUIDE, 'start: speed', 'start: legal'], 'nodes.speed: unreachable'],
  ])('fails with %s', (_description, edit, expected) => {
    expect(listErrors(edit)).toContainEqual(expect.stringContaining(expected));
  });
});

describe('an amendment', () => {
  const listReviewIds = (edit: Edit) => runChecks(loadFixture([edit]), lock).errors.map(({ id }) => id);

  it('of a part names its summary and only what cites it or its article', () => {
    expect(listReviewIds(['texts/administrative-code.txt', 'Разгон сверх', 'Спуск сверх'])).toEqual([
      'admin:12.9:1',
      'guide:speeding',
      'checklist:driver:pace',
      'question:fast',
    ]);
  });

  it('names a topic that cites the provision only in its text', () => {
    expect(listReviewIds(['texts/administrative-code.txt', 'Свист на катке', 'Крик на катке'])).toContain(
      'topic:speed',
    );
  });

  it('of the payment rules names the ruleset parameters', () => {
    expect(listReviewIds(['texts/administrative-code.txt', 'Скидки нет', 'Скидку не дают'])).toContain(
      'meta',
    );
  });

  it('of editorial remarks alone needs no review', () => {
    expect(listReviewIds(['texts/administrative-code.txt', '01.02.2010 N 5', '03.04.2020 № 6'])).toEqual([]);
  });
});
