import * as fc from 'fast-check';

import { parseOfficialText, type Layout } from '../importOfficialTexts';
import { INVENTED_TEXTS } from './inventedTexts';

function parseInvented(layout: Layout) {
  return parseOfficialText(INVENTED_TEXTS[layout], layout);
}

function readTexts(layout: Layout): Record<string, string> {
  return Object.fromEntries([...parseInvented(layout)].map(([key, { text }]) => [key, text]));
}

describe('a code', () => {
  it('has the articles, parts and notes in force', () => {
    expect([...parseInvented('code').keys()].join(' ')).toBe(
      '12.1 12.1:1 12.1:1.1 12.1:note-1 12.1:note-2 12.3 12.3:0 12.3:note',
    );
  });

  it('gives a part its offence and sanction, without the number, remarks or repeal stubs', () => {
    expect(readTexts('code')['12.1:1.1']).toBe('Выход на лед в лыжах -\nвлечет предупреждение.');
  });

  it('keeps a list and ordinary brackets in an unnumbered part', () => {
    expect(readTexts('code')['12.3:0']).toBe('Свист на катке:\n1) громкий;\n3) долгий (дольше минуты).');
  });

  it('ends a note at the next chapter', () => {
    expect(readTexts('code')['12.3:note']).toBe('Судья свистеть вправе.');
  });

  it('dates a part by its latest amending act, and not by that act’s own edition', () => {
    expect(parseInvented('code').get('12.1:1')?.amendedAt).toBe('2012-04-03');
  });

  it('records an article’s title, and counts a repeal as an amendment', () => {
    expect(parseInvented('code').get('12.1')).toMatchObject({
      title: 'Катание без коньков',
      amendedAt: '2014-08-07',
    });
  });
});

describe('the Rules', () => {
  it('splits into clauses and terms, with footnotes and without headings', () => {
    expect(readTexts('rules')).toEqual({
      '1.1': 'Каток <*> открыт зимой.\n<*> В дальнейшем - лед.',
      '1.2': 'Понятия:',
      '1.2:клюшка': '"Клюшка" - изогнутая палка.\nЛопата клюшкой не считается.',
      '1.2:твердый лед (наст)': '"Твердый лед (наст)" - лед без луж.',
      '2.1': 'Кататься можно:\n16 минут днем;\n20 минут вечером.',
      '2.1(1)': 'Обгонять нельзя.',
    });
  });

  it('dates each clause by its own remarks', () => {
    const dates = ['1.1', '2.1', '2.1(1)'].map((key) => parseInvented('rules').get(key)?.amendedAt);
    expect(dates).toEqual([null, '2006-05-04', '2008-07-06']);
  });

  it('reads the closing notes of the list of faults as one provision', () => {
    expect(readTexts('faults')).toEqual({
      '1.1': 'Лезвие тупое.',
      '2.1': 'Шнурок порван.',
      примечания: '1. Остроту проверяют ногтем.\n2. Цвет не важен.',
    });
  });
});

describe('the appendix of signs', () => {
  const listSignsWith = (phrase: string) =>
    [...parseInvented('signs')].filter(([, { text }]) => text.includes(phrase)).map(([number]) => number);

  it('lists the signs of a range, with variants in place of their stem', () => {
    expect([...parseInvented('signs').keys()].join(' ')).toBe(
      '1.1 1.2.1 1.2.2 1.3 1.4 2.1.1 2.1.2.1 2.1.2.2 2.1.3 2.2',
    );
  });

  it('orders a sign’s text: definition, shared paragraphs, then the group’s introduction', () => {
    expect(readTexts('signs')['1.4']).toBe(
      '1.4 "Каток".\nДействие знаков не распространяется:\n1.4 - на моржей.\nЗимние знаки ставят в снег.',
    );
  });

  it.each([
    ['a shared definition', 'Место для санок', ['1.2.1', '1.2.2']],
    ['a footnote', 'Номера условны', ['1.1']],
    ['a continuation that names another sign', 'горка закрыта', ['1.2.1', '1.2.2']],
    ['a paragraph that also names a marking', 'на берегу', ['1.3']],
    ['an exception for a range', 'пингвинов', ['1.1', '1.2.1', '1.2.2']],
    ['the lead-in of the exceptions', 'не распространяется', ['1.1', '1.2.1', '1.2.2', '1.4']],
    ['a paragraph on some signs of a range', 'нарты', ['2.1.2.1', '2.1.2.2']],
    ['a list item of a definition', 'без фонаря', ['2.2']],
    ['a group’s closing paragraph', 'вешают снизу', ['2.1.1', '2.1.2.1', '2.1.2.2', '2.1.3', '2.2']],
    ['the appendix’s closing paragraph', 'не верят', ['1.1', '1.3']],
  ])('attaches %s', (_description, phrase, expected) => {
    expect(listSignsWith(phrase)).toEqual(expected);
  });

  it('tells a marking’s number from a sign’s', () => {
    const definition = '1.2.1, 1.2.2 - обозначает ворота, если нет знака 1.1;';
    expect(readTexts('markings')).toEqual({
      '1.1': '1.1 (цвет - синий) - делит каток;',
      '1.2.1': `${definition}\nЛинию 1.2.1 у знака 1.1 пересекать нельзя.`,
      '1.2.2': definition,
    });
  });
});

describe('other acts', () => {
  it('reads inserted items, and an item whose first paragraph is repealed', () => {
    expect(readTexts('items')).toEqual({
      '1': 'Лед заливают ночью.\nВоду греют.',
      '2': 'Снег убирают утром.',
      '2(1)': 'Лопаты выдают.',
      '2.2': 'Метлы тоже.',
      '4': 'Весной каток закрыт.',
    });
  });

  it('keeps an order’s sub-item inside its item', () => {
    expect(readTexts('order')['2(1)']).toBe('Лопаты выдают.\n2.2. Метлы тоже.');
  });

  it('reads a law’s articles, rejoining broken lines and keeping a remark that limits a provision', () => {
    expect(readTexts('articles')).toEqual({
      '1': [
        '1. Лед измеряют буром.',
        'а) бур точат по пунктам 1.1 - 1.3 инструкции;',
        '(Пункт 1 действует до 1 мая 2040 года - Федеральный закон от 01.02.2003 № 4-ФЗ)',
      ].join('\n'),
      '28': 'Статья 14.4.1. Цитата из другого закона',
      '44': 'Лед скользкий.',
    });
  });

  it('keeps a standard’s table with its clause, and an annex table apart', () => {
    expect(readTexts('standard')).toEqual({
      '1': 'Стандарт касается катков.',
      '5.1.1': [
        'Бугры указаны в таблице 5.1.',
        'Таблица 5.1 - Бугры',
        'Каток | Высота',
        '300 Мест | -',
        ' | 2',
        '<*> Высота в сантиметрах.',
        'Примечания',
        '1 Бугры срезают.',
      ].join('\n'),
      'Б.1': 'Трещины\nВид | Длина',
    });
  });
});

describe('typography', () => {
  const EQUIVALENTS: Record<string, string[]> = {
    '\n': ['\n', '\r\n', '\n\n', ' \r\n\u00a0\r\n', '\n\t'],
    ' ': [' ', '\u00a0', '  ', '\u202f'],
    '-': ['-', '–', '—', '\u2011', '\u2212'],
    N: ['N', '№'],
    '№': ['N', '№'],
    '"': ['"', '«', '»', '“'],
  };

  it.each(Object.keys(INVENTED_TEXTS) as Layout[])('does not affect the %s layout', (layout) => {
    const characters = [...INVENTED_TEXTS[layout]].map((character) =>
      fc.constantFrom(...(EQUIVALENTS[character] ?? [character])),
    );
    fc.assert(
      fc.property(fc.constantFrom('', '\ufeff'), fc.tuple(...characters), (byteOrderMark, variant) => {
        expect(parseOfficialText(byteOrderMark + variant.join(''), layout)).toEqual(parseInvented(layout));
      }),
      { seed: 20270110, numRuns: 30 },
    );
  });
});
