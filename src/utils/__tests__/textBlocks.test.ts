import { bindShortWords } from '../bindShortWords';
import { flattenText, parseTextBlocks, splitTextSpans } from '../textBlocks';

describe('parseTextBlocks', () => {
  it('tells paragraphs, list items, tables and footnotes apart', () => {
    expect(parseTextBlocks('Абзац.\n\n- пункт\nА | Б\n1 | 2\n<*> Сноска.')).toEqual([
      { type: 'paragraph', text: 'Абзац.' },
      { type: 'listItem', text: 'пункт' },
      {
        type: 'table',
        rows: [
          ['А', 'Б'],
          ['1', '2'],
        ],
      },
      { type: 'footnote', text: '<*> Сноска.' },
    ]);
  });

  it.each([
    ['Нельзя:\nодно;\nдругое.\nДалее.', ['paragraph', 'listItem', 'listItem', 'paragraph']],
    ['Нельзя:\nа) одно;', ['paragraph', 'paragraph']],
    ['Нельзя:\nодно, –\nвлечет штраф.', ['paragraph', 'listItem', 'paragraph']],
  ])('finds the unmarked list items of %j', (text, types) => {
    expect(parseTextBlocks(text).map(({ type }) => type)).toEqual(types);
  });
});

it('cuts a text at the boundaries of an overlapping link and highlight', () => {
  expect(
    splitTextSpans('абвгде', [{ start: 1, end: 4, targetId: 'clause:2.7' }], [{ start: 3, end: 5 }]),
  ).toEqual([
    { text: 'а', isHighlighted: false },
    { text: 'бв', targetId: 'clause:2.7', isHighlighted: false },
    { text: 'г', targetId: 'clause:2.7', isHighlighted: true },
    { text: 'д', isHighlighted: true },
    { text: 'е', isHighlighted: false },
  ]);
});

it('flattens a list to one line', () => {
  expect(flattenText('Нельзя:\n- одно;\n- другое.')).toBe('Нельзя: одно; другое.');
});

it.each([
  ['штраф 1 000 000 ₽', 'штраф 1_000_000_₽'],
  ['до 3,5 т и 3 тонн', 'до 3,5_т и 3 тонн'],
  ['по ч. 1 ст. 12.8 — суд', 'по ч._1 ст._12.8_— суд'],
])('binds the short words of «%s»', (text, expected) => {
  expect(bindShortWords(text).replaceAll('\u00A0', '_')).toBe(expected);
});
