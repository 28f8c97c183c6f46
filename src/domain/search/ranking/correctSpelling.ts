import type { ExpandedQuery, QueryWord } from '../query/expandQuery';
import type { QueryMatches } from './matchQuery';

function replaceTypos(
  text: string,
  words: QueryWord[],
  selectCorrection: (word: QueryWord, wordIndex: number) => string | undefined,
): string {
  return text.replace(/[а-яa-z]+/g, (typedWord) => {
    const wordIndex = words.findIndex((word) => word.text === typedWord);
    return (wordIndex < 0 ? undefined : selectCorrection(words[wordIndex]!, wordIndex)) ?? typedWord;
  });
}

function guessCorrection({ readings }: QueryWord): string | undefined {
  return readings[0]?.kind === 'exact' ? undefined : readings.find(({ kind }) => kind === 'typo')?.correction;
}

/** Returns `text` with the likeliest correction of each word that has no exact reading. */
export function guessSpelling(text: string, query: ExpandedQuery): string {
  return replaceTypos(text, query.words, guessCorrection);
}

/** Returns `text` with the corrections through which the document at `documentIndex` matched. */
export function correctSpelling(
  text: string,
  query: ExpandedQuery,
  matches: QueryMatches,
  documentIndex: number,
): string {
  return replaceTypos(text, query.words, (word, wordIndex) => {
    const { documentStrengths, variantIndexes } = matches.words[wordIndex]!;
    if (documentStrengths[documentIndex] === 0) return undefined;
    // A variant of several words records the reading of only its first word.
    const variant = query.variants[variantIndexes[documentIndex]!]!;
    return variant.wordIndex === wordIndex ? variant.reading.correction : guessCorrection(word);
  });
}
