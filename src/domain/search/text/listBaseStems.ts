import { parseWordList } from './foldText';
import { stemWord } from './stemWord';

const MIN_BASE_LENGTH = 3;
/** Diminutive and slang suffixes, as they end a stem. */
const DERIVATION_SUFFIXES = parseWordList('еньк оньк очк ечк ичк ишк ушк юшк чик ик ух юх ях ак як к');
/** The consonant that a suffix changes: «треугольник», «треугольничек». */
const BASE_CONSONANTS: Record<string, string> = { ч: 'к', ж: 'г', ш: 'х' };

/** Lists the stems from which a diminutive or slang `stem` may be formed: «домик» from «дом». */
export function listBaseStems(stem: string): string[] {
  return DERIVATION_SUFFIXES.flatMap((suffix) => {
    const base = stem.slice(0, -suffix.length);
    if (!stem.endsWith(suffix) || base.length < MIN_BASE_LENGTH) return [];
    const consonant = BASE_CONSONANTS[base.slice(-1)];
    // The «к» of the base may merge with the suffix: «страховка», «страховочка».
    return [base, stemWord(base), `${base}к`, ...(consonant ? [base.slice(0, -1) + consonant] : [])];
  });
}
