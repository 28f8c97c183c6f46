export const MIN_AMOUNT_RUBLES = 1;
export const MAX_AMOUNT_RUBLES = 10_000_000;

export type AmountError =
  'empty' | 'notNumber' | 'notInteger' | 'ambiguousSeparator' | 'tooSmall' | 'tooLarge';
export type AmountResult = { rubles: number; error?: undefined } | { rubles?: undefined; error: AmountError };

const CURRENCY_SUFFIX = /(₽|р|руб|рубль|рубля|рублей|rub)\.?$/i;
const NUMBER_PATTERN = /^([-−–]?)(\d+)(?:[.,](\d*))?$/;
const DIGIT_GROUPS_PATTERN = /^\d{1,3}([.,]\d{3})+$/;

/** Reads a whole number of rubles as people type or paste it: "5 000", "5 000 ₽", "5000 руб.", "5000,00". */
export function parseAmount(input: string): AmountResult {
  const compactInput = input.replace(/\s/g, '');
  if (compactInput === '') return { error: 'empty' };

  const numberText = compactInput.replace(CURRENCY_SUFFIX, '');
  // "5.000" can mean either five or five thousand.
  if (DIGIT_GROUPS_PATTERN.test(numberText)) return { error: 'ambiguousSeparator' };

  const match = NUMBER_PATTERN.exec(numberText);
  if (!match) return { error: 'notNumber' };

  const [, minusSign, integerDigits, fractionDigits = ''] = match;
  const rubles = Number(integerDigits);
  if (Number(fractionDigits) !== 0) return { error: 'notInteger' };
  if (minusSign || rubles < MIN_AMOUNT_RUBLES) return { error: 'tooSmall' };
  return rubles > MAX_AMOUNT_RUBLES ? { error: 'tooLarge' } : { rubles };
}
