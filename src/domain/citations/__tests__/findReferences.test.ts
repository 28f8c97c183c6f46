import * as fc from 'fast-check';

import { findReferences } from '../findReferences';

const IDS = new Set(
  `admin:12.7 admin:12.7:1 admin:12.7:2 admin:12.7:3 admin:12.7:4 admin:12.8 admin:12.8:1 admin:12.8:2 admin:12.8:3
  admin:30.1 admin:32.2 admin:32.2:1.3-3 admin:23.1 criminal:264 criminal:264:2 criminal:264:4 criminal:264.1
  clause:1.2 clause:2.7 clause:8.5 clause:10.2 clause:13.11(1) section:13 admission:8 fault:1.2 fault:4.3
  sign:1.1 sign:3.24 sign:3.27 sign:3.30 sign:5.14.1 sign:5.19.1 sign:5.19.2 sign:5.39 sign:8.24 marking:1.1 marking:1.3
  act:law-196:25 act:law-3:13 act:law-3:25 act:law-40:11.1 act:order-264:122 act:plenum-20:1 act:plenum-20:11
  act:decree-680:20 act:gost-50597:8.1 act:vienna-convention:6`.split(/\s+/),
);
const catalog = { hasId: (id: string) => IDS.has(id) };
const TOPIC = 'topic:example';

/** Writes each link into `text` as `[words→id]`. */
function markLinks(text: string, contextId: string): string {
  return findReferences(text, contextId, catalog).reduceRight(
    (marked, { start, end, targetId }) =>
      `${marked.slice(0, start)}[${text.slice(start, end)}→${targetId}]${marked.slice(end)}`,
    text,
  );
}

function expectLinks(contextId: string, expected: string): void {
  expect(markLinks(expected.replace(/\[|→[^\]]*\]/g, ''), contextId)).toBe(expected);
}

describe('a citation that names its act', () => {
  it.each([
    'По [ст. 12.8→admin:12.8] КоАП.',
    'По [ч. 1 ст. 12.8→admin:12.8:1] КоАП РФ.',
    '[Ч.\u00a01 ст.\u00a012.8→admin:12.8:1]\u00a0КоАП',
    '[ч. 2→admin:12.7:2] и [4 ст. 12.7→admin:12.7:4] КоАП',
    '[ч. 1.3-3 ст. 32.2→admin:32.2:1.3-3] КоАП',
    '[ст. 12.7→admin:12.7] [ч. 2→admin:12.7:2] КоАП',
    'ч. 9 [ст. 23.1→admin:23.1] КоАП',
    '[статьей 264.1→criminal:264.1] Уголовного кодекса',
    '[частями второй→criminal:264:2] или [четвертой статьи 264→criminal:264:4] УК РФ',
    '[п. 2.7→clause:2.7] ПДД и [ст. 12.8→admin:12.8] КоАП',
    '[пунктом 2.7→clause:2.7] Правил, если',
    '[п. 13.11(1)→clause:13.11(1)] и [13.11.1→clause:13.11(1)] ПДД РФ',
    '[раздел 13→section:13] ПДД',
    '[п. 8→admission:8] Основных положений',
    '[п. 4.3→fault:4.3] Перечня',
    'п. 1 [ст. 25→act:law-196:25] Закона № 196-ФЗ',
    '[статьи 25→act:law-196:25] Федерального закона от 10 декабря 1995 г. N 196-ФЗ',
    'ч. 1 [ст. 13→act:law-3:13] Закона «О полиции»',
    '[ст. 11.1→act:law-40:11.1] Закона об ОСАГО',
    '[п. 122.3→act:order-264:122] Приказа № 264',
    '[п. 11→act:plenum-20:11] Пленума ВС № 20',
    '[п. 20→act:decree-680:20] постановления № 680',
    '[п. 8.1→act:gost-50597:8.1] ГОСТ Р 50597-2017',
    '[ст. 6→act:vienna-convention:6] Венской конвенции',
    '[статье 12.7→admin:12.7] КоАП РФ, а не по [статье 12.8→admin:12.8] данного кодекса',
  ])('links %s', (expected) => expectLinks(TOPIC, expected));
});

describe('a citation inside its own act', () => {
  it.each([
    ['admin:12.8:3', '[частями 2→admin:12.7:2] и [4 статьи 12.7→admin:12.7:4] настоящего Кодекса'],
    [
      'admin:12.8:3',
      '[частью 1→admin:12.8:1] настоящей статьи и [статьей 12.7→admin:12.7] настоящего Кодекса',
    ],
    [
      'admin:12.8:3',
      '[частями 1→admin:12.7:1] – [3→admin:12.7:3] (кроме учебной езды) [статьи 12.7→admin:12.7]',
    ],
    ['admin:12.8:3', 'как в [ч. 1→admin:12.8:1]. Иначе [ч. 2→admin:12.8:2] этой статьи'],
    ['admin:12.8:3', '[ст. 12.7→admin:12.7] ([ч. 2→admin:12.7:2] и [3→admin:12.7:3])'],
    ['admin:12.8:3', '[ч. 1→admin:12.8:1] и [ст. 12.7→admin:12.7]'],
    ['clause:8.5', 'см. [п. 2.7→clause:2.7] и [раздел 13→section:13]'],
    ['fault:4.3', 'см. [п. 1.2→fault:1.2]'],
    ['act:law-3:13', '[статьей 25→act:law-3:25] настоящего Федерального закона'],
    ['act:order-264:1', '[пунктом 122→act:order-264:122] Порядка'],
    ['act:decree-680:1', '[пункте 20→act:decree-680:20] настоящих Правил'],
  ])('in %s links %s', expectLinks);
});

describe('a citation of a sign or marking', () => {
  it.each([
    '[знаками 5.19.1→sign:5.19.1] и (или) [5.19.2→sign:5.19.2]',
    '[знаки 3.27→sign:3.27]–[3.30→sign:3.30] с [табличкой 8.24→sign:8.24]',
    '[знак 3.24→sign:3.24] «Ограничение», [3.27→sign:3.27] «Остановка»',
    '[знак 1.1→sign:1.1], [разметка 1.1→marking:1.1] и [линия 1.3→marking:1.3]',
    '[знаком 5.33.1→sign:5.39] или [5.14→sign:5.14.1]',
  ])('links %s', (expected) => expectLinks('clause:8.5', expected));
});

describe('text that must stay plain', () => {
  it.each([
    ['admin:12.8:3', 'статьи 30.1 Федерального закона «О почте»'],
    ['admin:12.8:3', 'частью 1 статьи 25 Федерального закона от 1 мая 2001 года № 7-ФЗ'],
    ['admin:12.8:3', 'статьями 30.1 (в части почты) и 31 указанного закона'],
    ['admin:12.8:3', 'ст. 12.8 КоАП г. Москвы'],
    ['admin:12.8:3', 'на проезжей части 2 автомобиля'],
    ['admin:12.8:3', 'не быстрее 20 км/ч. 2 нарушения за 24 ч. 1 штраф'],
    ['admin:12.8:3', 'по п. 2.7'],
    ['admin:12.8:3', 'по ч. 3'],
    ['admin:12.8:3', 'ч. 1 той же статьи'],
    [TOPIC, 'статьи 25 Федерального закона от 23.07.2013 № 196-ФЗ'],
    [TOPIC, 'ст. 264 УПК и ст. 264 УК РСФСР'],
    [TOPIC, 'п. 2.7 Правил обязательного страхования'],
    [TOPIC, 'с 12.8.2025 штраф 12.8 и 2.7 м'],
    [TOPIC, 'знак 1.1.2025'],
    [TOPIC, 'ст. 12.99 КоАП'],
    ['act:plenum-20:11', 'по п. 1 ст. 1079 ГК'],
    ['act:plenum-20:11', 'ст. 30.1 данного кодекса'],
    ['fault:4.3', 'пункта 1.2 и таблицы 1.3 приложения № 8'],
  ])('in %s: %s', (contextId, text) => {
    expect(findReferences(text, contextId, catalog)).toEqual([]);
  });

  it.each([
    '[ч. 1→admin:12.8:1] или 2 года',
    '[ч. 1→admin:12.8:1], 2 500 ₽',
    '[ч. 1→admin:12.8:1] — 2 нарушения',
    '[ч. 1→admin:12.8:1], 2,5 раза',
    '[ст. 12.7→admin:12.7], ч. 2',
    '[ст. 12.7→admin:12.7] применяют вместо ч. 2 этой статьи',
  ])('ends the links early in %s', (expected) => expectLinks('admin:12.8:3', expected));
});

it('returns ordered, disjoint, bundled references for any sequence of citation words', () => {
  const word = fc.constantFrom(
    ...'ч.,ст.,п.,знаки,частью,статьи,1,2,12.7,12.8,2.7,3.27,и,–,(,),«,»,КоАП,ПДД,\n'.split(','),
    ',',
  );
  const text = fc.array(word, { maxLength: 25, size: 'max' }).map((words) =>
    words
      .join(' ')
      .replace(/\( /g, '(')
      .replace(/ ([,)])/g, '$1'),
  );
  fc.assert(
    fc.property(text, fc.constantFrom('admin:12.8:3', 'clause:8.5', TOPIC), (value, contextId) => {
      const references = findReferences(value, contextId, catalog);
      const offsets = references.flatMap(({ start, end }) => [start, end]);
      expect(offsets).toEqual([...offsets].sort((left, right) => left - right));
      expect(references.every(({ targetId }) => IDS.has(targetId))).toBe(true);
    }),
    { seed: 20270110, numRuns: 2000 },
  );
});
