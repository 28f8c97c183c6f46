import { NO_BREAK_SPACE } from './formatNumbers';

const SPACE_BEFORE_UNIT = /(\d) (?=\d{3}(?!\d)|(?:т|м|мм|см|км|кг|мг|г|₽|%)(?![а-яё]))/g;
const SPACE_AFTER_ABBREVIATION = /((?:^|[\s(])(?:ст\.|ч\.|п\.|№)) (?=\d)/g;
const SPACE_BEFORE_DASH = / (?=[—–])/g;

/** Stops a line from breaking inside «3,5 т», «45 000 ₽» or «ст. 12.8», or before a dash. Keeps the length. */
export function bindShortWords(text: string): string {
  return text
    .replace(SPACE_BEFORE_UNIT, `$1${NO_BREAK_SPACE}`)
    .replace(SPACE_AFTER_ABBREVIATION, `$1${NO_BREAK_SPACE}`)
    .replace(SPACE_BEFORE_DASH, NO_BREAK_SPACE);
}
