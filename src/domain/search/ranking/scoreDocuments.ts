import type { SearchIndex } from '../buildSearchIndex';
import { isActDocument, type SearchDocument } from '../indexing/listDocuments';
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
  /** True when the query matches only the title or the search terms of the article or section. */
  isInheritedOnly?: boolean;
  /** The position at which the document has all words of the query in a row. */
  quotePosition?: number;
}

/** The weighted share of the required words that a document must have when none of its phrases match. */
const MIN_BODY_COVERAGE = 0.65;
/** For an act that has no matching phrase and no quote: a long text has most words somewhere. */
const ACT_BODY_FACTOR = 0.6;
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

/** Scores the documents that have `minCoverage` of the required words. `cueText` is read for the query's intent. */
export function scoreDocuments(
  index: SearchIndex,
  query: ExpandedQuery,
  matches: QueryMatches,
  wordWeights: number[],
  cueText: string,
  minCoverage: number,
): ScoredDocument[] {
  const wordShares = wordWeights.map((weight) => weight / sumValues(wordWeights));
  const requiredShares = query.words.map(({ role }, wordIndex) =>
    role === 'required' ? wordShares[wordIndex]! : 0,
  );
  const totalRequiredShare = sumValues(requiredShares);

  const phraseScores = scorePhrases(index, query.words, matches, wordShares, minCoverage);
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
    const phraseScore = coverage < minCoverage ? 0 : phraseScores.getScore(documentIndex);
    if (phraseScore === 0 && coverage < MIN_BODY_COVERAGE) return;

    const document = index.documents[documentIndex]!;
    const quote = quotes.get(documentIndex);
    let score = (wordScore + phraseScore + (quote?.score ?? 0)) * priors[document.kind];
    if (phraseScore === 0 && !quote && isActDocument(document)) score *= ACT_BODY_FACTOR;
    if (document.isVariant) score *= VARIANT_FACTOR;
    if (specialCases.has(documentIndex)) score *= SPECIAL_CASE_FACTOR;
    const hasAllWords = missingShare === 0;
    const isInheritedOnly =
      phraseScore > 0 &&
      phraseScores.ownMatchFlags[documentIndex] === 0 &&
      matches.words.every(({ bodyPositions }) => bodyPositions[documentIndex] === 0);
    scoredDocuments.push({
      document,
      documentIndex,
      score,
      hasAllWords,
      isPinned: false,
      isInheritedOnly,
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
