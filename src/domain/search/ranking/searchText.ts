import type { SearchIndex } from '../buildSearchIndex';
import { isProvision } from '../indexing/listDocuments';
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

/** The weighted share of the query that a document and a phrase must cover. */
const MIN_COVERAGE = 0.3;
/** Replaces `MIN_COVERAGE` when that leaves no provision. */
const FALLBACK_COVERAGE = 0.12;

/** With `isStrict`, a word does not match other words of the same root, and there is no fallback. */
export function searchText(index: SearchIndex, text: string, isStrict: boolean): TextSearch {
  const { words, variants } = expandQuery(index, text);
  const query = {
    text,
    words,
    variants: variants.filter(({ reading }) => !isStrict || reading.kind !== 'related'),
  };
  const matches = matchQuery(index, query);
  const wordWeights = words.map((word, wordIndex) => weighQueryWord(index, word, matches.words[wordIndex]!));
  const cueText = guessSpelling(text, query);
  const findDocuments = (minCoverage: number) =>
    scoreDocuments(index, query, matches, wordWeights, cueText, minCoverage);
  const closeMatches = findDocuments(MIN_COVERAGE);
  const documents =
    isStrict || closeMatches.some(({ document }) => isProvision(document))
      ? closeMatches
      : findDocuments(FALLBACK_COVERAGE);
  return { query, matches, wordWeights, documents };
}
