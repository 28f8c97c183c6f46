// Sanctions spell their figures out, in the nominative, the accusative or the genitive.
const NUMERAL_FORMS: [value: number, forms: string][] = [
  [1, 'один одна одну одного одной'],
  [1.5, 'полтора полутора'],
  [2, 'два две двух'],
  [3, 'три трех'],
  [4, 'четыре четырех'],
  [5, 'пять пяти'],
  [6, 'шесть шести'],
  [7, 'семь семи'],
  [8, 'восемь восьми'],
  [9, 'девять девяти'],
  [10, 'десять десяти'],
  [11, 'одиннадцать одиннадцати'],
  [12, 'двенадцать двенадцати'],
  [13, 'тринадцать тринадцати'],
  [14, 'четырнадцать четырнадцати'],
  [15, 'пятнадцать пятнадцати'],
  [16, 'шестнадцать шестнадцати'],
  [17, 'семнадцать семнадцати'],
  [18, 'восемнадцать восемнадцати'],
  [19, 'девятнадцать девятнадцати'],
  [20, 'двадцать двадцати'],
  [30, 'тридцать тридцати'],
  [40, 'сорок сорока'],
  [50, 'пятьдесят пятидесяти'],
  [60, 'шестьдесят шестидесяти'],
  [70, 'семьдесят семидесяти'],
  [80, 'восемьдесят восьмидесяти'],
  [90, 'девяносто девяноста'],
  [100, 'сто ста'],
  [200, 'двести двухсот'],
  [300, 'триста трехсот'],
  [400, 'четыреста четырехсот'],
  [500, 'пятьсот пятисот'],
  [600, 'шестьсот шестисот'],
  [700, 'семьсот семисот'],
  [800, 'восемьсот восьмисот'],
  [900, 'девятьсот девятисот'],
  [1_000, 'тысяча тысячу тысячи тысяч'],
  [1_000_000, 'миллион миллиона миллионов'],
];
const MIN_SCALE = 1_000;
const VALUES = new Map(
  NUMERAL_FORMS.flatMap(([value, forms]) => forms.split(' ').map((form) => [form, value] as const)),
);
const WORD = `(?:${[...VALUES.keys()].join('|').replaceAll('е', '[её]')})(?![а-яё])`;
const NUMERAL = new RegExp(`(?<![а-яё])${WORD}(?: ${WORD})*`, 'gi');

function parseNumeral(numeral: string): number {
  let total = 0;
  let group = 0;
  for (const word of numeral.toLowerCase().replaceAll('ё', 'е').split(' ')) {
    const value = VALUES.get(word) ?? 0;
    if (value < MIN_SCALE) {
      group += value;
    } else {
      total += (group || 1) * value;
      group = 0;
    }
  }
  return total + group;
}

/** Writes every spelled-out number of `text` in digits: «от полутора до двух лет» as «от 1,5 до 2 лет». */
export function replaceNumerals(text: string): string {
  return text.replace(NUMERAL, (numeral) => String(parseNumeral(numeral)).replace('.', ','));
}
