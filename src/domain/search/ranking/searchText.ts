import type { SearchIndex } from '../buildSearchIndex';
import { expandQuery, type ExpandedQuery } from '../query/expandQuery';
import { guessSpelling } from './correctSpelling';
import { matchQuery, type QueryMatches } from './matchQuery';
import { scoreDocuments, type ScoredDocument } from './scoreDocuments';
import { weighQueryWord } from './wordWeights';

/** The outcome of matching the words of a query. */
export interface TextSearch {
  query: ExpandedQuery;
  matches: QueryMatches;
  wordWeights: number[];
  documents: ScoredDocument[];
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
  const wordWeights = words.map((word, wordIndex) => weighQueryWord(index, word, matches.words[wordIndex]!));
  const documents = scoreDocuments(index, query, matches, wordWeights, guessSpelling(text, query));
  return { query, matches, wordWeights, documents };
}
