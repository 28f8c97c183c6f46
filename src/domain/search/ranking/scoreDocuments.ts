import type { SearchIndex } from '../buildSearchIndex';
import { findSequence } from '../indexing/postings';
import type { ExpandedQuery, QueryWord } from '../query/expandQuery';
import { parseWordList } from '../text/foldText';
import { stemWord } from '../text/stemWord';
import { NEGATION_STEM, OPTIONAL_STEMS } from '../text/stopWords';
import { findQuotes } from './findQuotes';
import { FIELD_WEIGHTS, type QueryMatches } from './matchQuery';
import { getPriors } from './priors';

export interface TextScore {
  documentIndex: number;
  score: number;
  /** The weighted share of the required words that the document contains. */
  coverage: number;
  /** The position at which the summary or the text quotes the whole query. */
  quotePosition?: number;
}

export const SCORE_WEIGHTS = {
  documentMatch: 1,
  bestPhrase: 0.65,
  secondPhrase: 0.3,
  focus: 0.35,
  focusSaturation: 2,
  partialPhrase: 0.35,
  exactPhrase: 0.3,
  exactTitle: 0.4,
  polarityFactor: 0.75,
  variantFactor: 0.93,
  maxIdf: 6,
  inheritedFocus: 0.3,
  focusPartial: 0.5,
  queryPower: 1,
  tokenPower: 0.5,
  exactPower: 6,

  quote: 0.15,
  verbatim: 0.35,
  optionalWord: 1.4,
  negationWord: 1.8,
  unmatchedWord: 2,
  nonKeywordFactor: 0.7,
  idfOffset: 0.5,
  missingQualifierFactor: 0.85,
};

/** A title with one of these is a special case, which ranks lower unless the query names it. */
const QUALIFIER_STEMS = new Set(
  parseWordList('повторный судимость москва иностранный выпуск конец кроме').map(stemWord),
);

function weighWord(index: SearchIndex, word: QueryWord, documentStrengths: Float32Array): number {
  if (word.role === 'optional') return SCORE_WEIGHTS.optionalWord;
  if (word.role === 'negation') return SCORE_WEIGHTS.negationWord;

  // The document frequency counts synonyms too, so rare slang weighs as much as the common word it stands for.
  let frequency = 0;
  let maxStrength = 0;
  for (let documentIndex = 0; documentIndex < documentStrengths.length; documentIndex += 1) {
    const strength = documentStrengths[documentIndex]!;
    frequency += strength * strength;
    if (strength > maxStrength) maxStrength = strength;
  }
  if (frequency === 0) return SCORE_WEIGHTS.unmatchedWord;
  const idf = Math.log(index.documents.length / (frequency + 2)) + SCORE_WEIGHTS.idfOffset;
  return (
    Math.min(SCORE_WEIGHTS.maxIdf, Math.max(idf, SCORE_WEIGHTS.optionalWord)) *
    Math.min(1, maxStrength / SCORE_WEIGHTS.nonKeywordFactor)
  );
}

function weighTerm({ vocabulary, postings, stream }: SearchIndex, termId: number): number {
  const stem = vocabulary.stemsByTermId[termId]!;
  if (stem === NEGATION_STEM) return SCORE_WEIGHTS.negationWord;
  if (OPTIONAL_STEMS.has(stem)) return SCORE_WEIGHTS.optionalWord;
  const occurrenceCount = postings.starts[termId + 1]! - postings.starts[termId]!;
  return Math.max(1, Math.log(stream.length / 30 / (occurrenceCount + 20)));
}

interface PhraseScores {
  best: Float32Array;
  second: Float32Array;
  focus: Float32Array;
  exact: Float32Array;
}

/** Scores each matched phrase by how much of the query it covers and how much of it the query covers. */
function scorePhrases(
  index: SearchIndex,
  query: ExpandedQuery,
  matches: QueryMatches,
  wordShares: number[],
): PhraseScores {
  const documentCount = index.documents.length;
  const best = new Float32Array(documentCount);
  const second = new Float32Array(documentCount);
  const focus = new Float32Array(documentCount);
  const termWeights = new Float32Array(index.keywordCount);
  const { fields, termIds } = index.stream;
  const { tokenStrengths } = matches;
  const phraseStrengths = matches.words.map((word) => word.phraseStrengths);
  const contextStrengths = matches.words.map((word) => word.contextStrengths);
  const { partialPhrase } = SCORE_WEIGHTS;
  const exact = new Float32Array(documentCount);
  const negationTermId = index.vocabulary.stems.termIds.get(NEGATION_STEM);
  const negationStrengths = phraseStrengths[query.words.findIndex(({ role }) => role === 'negation')];

  matches.phraseIndexes.forEach((fieldIndex) => {
    const { kind, documentIndex, start, end } = fields[fieldIndex]!;
    let queryCoverage = 0;
    for (let wordIndex = 0; wordIndex < wordShares.length; wordIndex += 1) {
      queryCoverage +=
        wordShares[wordIndex]! *
        (phraseStrengths[wordIndex]![fieldIndex]! || contextStrengths[wordIndex]![documentIndex]!);
    }

    let matchedWeight = 0;
    let totalWeight = 0;
    let isOpposite = negationStrengths?.[fieldIndex] === 0;
    for (let position = start; position < end; position += 1) {
      const termId = termIds[position]!;
      const termWeight = (termWeights[termId] ||= weighTerm(index, termId));
      matchedWeight += termWeight * tokenStrengths[position]! ** SCORE_WEIGHTS.tokenPower;
      totalWeight += termWeight;
      if (termId === negationTermId && tokenStrengths[position] === 0) isOpposite = true;
    }
    const phraseCoverage = matchedWeight / totalWeight;
    if (isOpposite) queryCoverage *= SCORE_WEIGHTS.polarityFactor;
    queryCoverage **= SCORE_WEIGHTS.queryPower;
    const exactWeight = kind === 'title' ? SCORE_WEIGHTS.exactTitle : SCORE_WEIGHTS.exactPhrase;
    exact[documentIndex] = Math.max(
      exact[documentIndex]!,
      exactWeight * (FIELD_WEIGHTS[kind] * queryCoverage * phraseCoverage) ** SCORE_WEIGHTS.exactPower,
    );
    const score =
      FIELD_WEIGHTS[kind] * queryCoverage * (partialPhrase + (1 - partialPhrase) * phraseCoverage ** 2);

    second[documentIndex] = Math.max(second[documentIndex]!, Math.min(score, best[documentIndex]!));
    best[documentIndex] = Math.max(score, best[documentIndex]!);
    focus[documentIndex]! +=
      (kind === 'inherited' || kind === 'inheritedByFirst' ? SCORE_WEIGHTS.inheritedFocus : 1) *
      queryCoverage ** 2 *
      (SCORE_WEIGHTS.focusPartial + (1 - SCORE_WEIGHTS.focusPartial) * phraseCoverage);
  });
  return { best, second, focus, exact };
}

/** Finds the documents whose title has a qualifier that the query does not name. */
function findUnrequestedSpecialCases(index: SearchIndex, matches: QueryMatches): Set<number> {
  const { stream, postings, vocabulary, phraseTokenCount } = index;
  const documentIndexes = new Set<number>();
  for (const stem of QUALIFIER_STEMS) {
    const termId = vocabulary.stems.termIds.get(stem);
    const positions = termId === undefined ? [] : findSequence(stream, postings, [termId]);
    for (let offset = 0; offset < positions.length && positions[offset]! < phraseTokenCount; offset += 1) {
      const position = positions[offset]!;
      const { kind, documentIndex } = stream.fields[stream.fieldIndexes[position]!]!;
      if (kind === 'title' && matches.tokenStrengths[position] === 0) documentIndexes.add(documentIndex);
    }
  }
  return documentIndexes;
}

export function getWordWeights(index: SearchIndex, query: ExpandedQuery, matches: QueryMatches): number[] {
  return query.words.map((word, wordIndex) =>
    weighWord(index, word, matches.words[wordIndex]!.documentStrengths),
  );
}

/** Scores every document in which a required word matched. `cueText` is read for the intent of the query. */
export function scoreDocuments(
  index: SearchIndex,
  query: ExpandedQuery,
  matches: QueryMatches,
  wordWeights: number[],
  cueText: string,
): TextScore[] {
  const sumWeights = (weights: number[]) => weights.reduce((sum, weight) => sum + weight, 0);
  const totalWeight = sumWeights(wordWeights);
  const wordShares = wordWeights.map((weight) => weight / totalWeight);
  const requiredWeights = query.words.map(({ role }, wordIndex) =>
    role === 'required' ? wordWeights[wordIndex]! : 0,
  );
  const totalRequiredWeight = sumWeights(requiredWeights);

  const phrases = scorePhrases(index, query, matches, wordShares);
  const quotes = findQuotes(index, query);
  const specialCases = findUnrequestedSpecialCases(index, matches);
  const priors = getPriors(cueText);
  const documentStrengths = matches.words.map((word) => word.documentStrengths);

  const scores: TextScore[] = [];
  matches.documentIndexes.forEach((documentIndex) => {
    let documentMatch = 0;
    let matchedRequiredWeight = 0;
    for (let wordIndex = 0; wordIndex < wordShares.length; wordIndex += 1) {
      const strength = documentStrengths[wordIndex]![documentIndex]!;
      documentMatch += wordShares[wordIndex]! * strength;
      if (strength > 0) matchedRequiredWeight += requiredWeights[wordIndex]!;
    }

    const focus = phrases.focus[documentIndex]!;
    const quote = quotes.get(documentIndex);
    const relevance =
      SCORE_WEIGHTS.documentMatch * documentMatch +
      SCORE_WEIGHTS.bestPhrase * phrases.best[documentIndex]! +
      phrases.exact[documentIndex]! +
      SCORE_WEIGHTS.secondPhrase * phrases.second[documentIndex]! +
      (SCORE_WEIGHTS.focus * focus) / (focus + SCORE_WEIGHTS.focusSaturation) +
      (quote ? SCORE_WEIGHTS.quote * quote.rarityByStems + SCORE_WEIGHTS.verbatim * quote.verbatim : 0);
    const qualifierFactor = specialCases.has(documentIndex) ? SCORE_WEIGHTS.missingQualifierFactor : 1;
    scores.push({
      documentIndex,
      score:
        relevance *
        qualifierFactor *
        (index.documents[documentIndex]!.isVariant ? SCORE_WEIGHTS.variantFactor : 1) *
        priors[index.documents[documentIndex]!.kind],
      coverage: matchedRequiredWeight / totalRequiredWeight,
      quotePosition: quote?.position,
    });
  });
  return scores;
}
