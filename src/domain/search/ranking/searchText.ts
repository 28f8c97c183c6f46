import type { SearchIndex } from '../buildSearchIndex';
import { expandQuery, type ExpandedQuery } from '../query/expandQuery';
import { matchQuery, type QueryMatches } from './matchQuery';
import { getWordWeights, scoreDocuments, type TextScore } from './scoreDocuments';

/** The outcome of matching the words of a query. */
export interface TextSearch {
  text: string;
  query: ExpandedQuery;
  matches: QueryMatches;
  wordWeights: number[];
  scores: TextScore[];
}

/** Rewrites each misspelled word of `text` with the spelling that `selectCorrection` returns for it. */
function replaceTypos(
  text: string,
  query: ExpandedQuery,
  selectCorrection: (wordIndex: number) => string | undefined,
): string {
  return text.replace(/[а-яa-z]+/g, (word) => {
    const wordIndex = query.words.findIndex((candidate) => candidate.text === word);
    return (wordIndex < 0 ? undefined : selectCorrection(wordIndex)) ?? word;
  });
}

/** Returns `text` with the likeliest correction of each word that has no exact reading. */
export function guessSpelling(text: string, query: ExpandedQuery): string {
  return replaceTypos(text, query, (wordIndex) => {
    const { readings } = query.words[wordIndex]!;
    return readings[0]?.kind === 'exact'
      ? undefined
      : readings.find((reading) => reading.correction)?.correction;
  });
}

/** Returns `text` with the corrections through which the document at `documentIndex` matched. */
export function correctSpelling(text: string, { query, matches }: TextSearch, documentIndex: number): string {
  return replaceTypos(text, query, (wordIndex) => {
    const { documentStrengths, variantIndexes } = matches.words[wordIndex]!;
    if (documentStrengths[documentIndex] === 0) return undefined;
    const variant = query.variants[variantIndexes[documentIndex]!]!;
    if (variant.wordIndex === wordIndex) return variant.reading.correction;
    const { readings } = query.words[wordIndex]!;
    return variant.termIds.length === 1 || readings[0]?.kind === 'exact'
      ? undefined
      : readings[0]?.correction;
  });
}

/** With `isStrict`, a word does not match other words of the same root. */
export function searchText(index: SearchIndex, text: string, isStrict: boolean): TextSearch {
  const { words, variants } = expandQuery(index, text);
  const query = {
    text,
    words,
    variants: variants.filter(({ reading }) => !isStrict || reading.kind !== 'related'),
  };
  const matches = matchQuery(index, query);
  const wordWeights = getWordWeights(index, query, matches);
  const scores = scoreDocuments(index, query, matches, wordWeights, guessSpelling(text, query));
  return { text, query, matches, wordWeights, scores };
}
