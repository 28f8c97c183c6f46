import type { SearchIndex } from '../buildSearchIndex';
import type { SearchDocument } from '../indexing/listDocuments';
import { getTermPositions } from '../indexing/postings';
import type { ExpandedQuery } from '../query/expandQuery';
import { parseWordList } from '../text/foldText';
import { stemWord } from '../text/stemWord';
import { findQuotes } from './findQuotes';
import type { QueryMatches } from './matchQuery';
import { getPriors } from './priors';
import { scorePhrases } from './scorePhrases';

export interface ScoredDocument {
  document: SearchDocument;
  documentIndex: number;
  score: number;
  hasAllWords: boolean;
  /** True when the query names the document by its number or by a speed. */
  isPinned: boolean;
  /** The position at which the document has all words of the query in a row. */
  quotePosition?: number;
}

/** The weighted share of the required words that a document must have. */
const MIN_COVERAGE = 0.3;
/** The same for a document none of whose phrases match. */
const MIN_BODY_COVERAGE = 0.65;
const VARIANT_FACTOR = 0.93;
const SPECIAL_CASE_FACTOR = 0.85;
/** A title with one of these is a special case, which ranks lower unless the query names it. */
const QUALIFIER_STEMS = parseWordList('повторный судимость москва иностранный выпуск конец кроме').map(
  stemWord,
);

/** Finds the documents whose title has a qualifier that the query does not name. */
function findSpecialCases(
  { stream, postings, vocabulary, phraseTokenCount }: SearchIndex,
  matches: QueryMatches,
) {
  const documentIndexes = new Set<number>();
  for (const termId of QUALIFIER_STEMS.flatMap((stem) => vocabulary.stems.termIds.get(stem) ?? [])) {
    const positions = getTermPositions(postings, termId);
    for (let offset = 0; positions[offset]! < phraseTokenCount; offset += 1) {
      const position = positions[offset]!;
      const { kind, documentIndex } = stream.fields[stream.fieldIndexes[position]!]!;
      if (kind === 'title' && matches.tokenStrengths[position] === 0) documentIndexes.add(documentIndex);
    }
  }
  return documentIndexes;
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Scores the documents that have enough of the required words. `cueText` is read for the query's intent. */
export function scoreDocuments(
  index: SearchIndex,
  query: ExpandedQuery,
  matches: QueryMatches,
  wordWeights: number[],
  cueText: string,
): ScoredDocument[] {
  const wordShares = wordWeights.map((weight) => weight / sumValues(wordWeights));
  const requiredShares = query.words.map(({ role }, wordIndex) =>
    role === 'required' ? wordShares[wordIndex]! : 0,
  );
  const totalRequiredShare = sumValues(requiredShares);

  const getPhraseScore = scorePhrases(index, query.words, matches, wordShares);
  const quotes = findQuotes(index, query);
  const specialCases = findSpecialCases(index, matches);
  const priors = getPriors(cueText);
  const strengthsByWord = matches.words.map((word) => word.documentStrengths);
  const isScored = new Uint8Array(index.documents.length);
  const scoredDocuments: ScoredDocument[] = [];

  function scoreDocument(documentIndex: number): void {
    isScored[documentIndex] = 1;
    let wordScore = 0;
    let missingShare = 0;
    for (let wordIndex = 0; wordIndex < wordShares.length; wordIndex += 1) {
      const strength = strengthsByWord[wordIndex]![documentIndex]!;
      if (strength > 0) wordScore += wordShares[wordIndex]! * strength;
      else missingShare += requiredShares[wordIndex]!;
    }
    const coverage = 1 - missingShare / totalRequiredShare;
    const phraseScore = coverage < MIN_COVERAGE ? 0 : getPhraseScore(documentIndex);
    if (phraseScore === 0 && coverage < MIN_BODY_COVERAGE) return;

    const document = index.documents[documentIndex]!;
    const quote = quotes.get(documentIndex);
    let score = (wordScore + phraseScore + (quote?.score ?? 0)) * priors[document.kind];
    if (document.isVariant) score *= VARIANT_FACTOR;
    if (specialCases.has(documentIndex)) score *= SPECIAL_CASE_FACTOR;
    const hasAllWords = missingShare === 0;
    scoredDocuments.push({
      document,
      documentIndex,
      score,
      hasAllWords,
      isPinned: false,
      quotePosition: quote?.position,
    });
  }

  matches.words.forEach(({ documentIndexes }, wordIndex) => {
    if (requiredShares[wordIndex] === 0) return;
    for (let offset = 0; offset < documentIndexes.length; offset += 1) {
      if (!isScored[documentIndexes[offset]!]) scoreDocument(documentIndexes[offset]!);
    }
  });
  return scoredDocuments;
}
