export const NO_BREAK_SPACE = '\u00A0';

/** The forms for 1, 2 and 5: `['день', 'дня', 'дней']`. */
export type PluralForms = readonly [one: string, few: string, many: string];

export const DAY_FORMS: PluralForms = ['день', 'дня', 'дней'];
export const YEAR_FORMS: PluralForms = ['год', 'года', 'лет'];

export function selectPluralForm(count: number, [one, few, many]: PluralForms): string {
  const lastDigit = count % 10;
  const isTeen = count % 100 >= 11 && count % 100 <= 14;
  if (isTeen || lastDigit === 0 || lastDigit > 4) return many;
  return lastDigit === 1 ? one : few;
}

export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, NO_BREAK_SPACE);
}

export function formatCount(count: number, forms: PluralForms): string {
  return `${formatInteger(count)}${NO_BREAK_SPACE}${selectPluralForm(count, forms)}`;
}

export function formatRubles(rubles: number): string {
  return `${formatInteger(rubles)}${NO_BREAK_SPACE}₽`;
}

export function formatKopecks(kopecks: number): string {
  const rubles = Math.floor(kopecks / 100);
  const remainder = kopecks % 100;
  if (remainder === 0) return formatRubles(rubles);
  return `${formatInteger(rubles)},${String(remainder).padStart(2, '0')}${NO_BREAK_SPACE}₽`;
}

export function formatPercent(percent: number): string {
  return `${Math.round(percent)}${NO_BREAK_SPACE}%`;
}

export function formatDuration(totalSeconds: number): string {
  const minutes = Math.floor(totalSeconds / 60);
  const seconds = `${totalSeconds % 60}${NO_BREAK_SPACE}с`;
  return minutes === 0 ? seconds : `${minutes}${NO_BREAK_SPACE}мин ${seconds}`;
}
