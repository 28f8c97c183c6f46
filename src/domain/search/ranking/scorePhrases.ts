import type { SearchIndex } from '../buildSearchIndex';
import type { QueryWord } from '../query/expandQuery';
import { NEGATION_STEM } from '../text/stopWords';
import { FIELD_WEIGHTS, type QueryMatches } from './matchQuery';
import { weighTerm } from './wordWeights';

const BEST_PHRASE_WEIGHT = 0.65;
const SECOND_PHRASE_WEIGHT = 0.3;
/** For a phrase that equals the query. The bonus falls steeply with any difference. */
const EXACT_BONUSES = { title: 0.4, other: 0.3 };
const EXACT_EXPONENT = 6;
/** The limit of the bonus for many matching phrases, which show that the document is about the query. */
const FOCUS_WEIGHT = 0.35;
const FOCUS_SATURATION = 2;
const INHERITED_FOCUS_FACTOR = 0.3;
/** What a phrase keeps of its score when nearly all of its own words are not in the query. */
const UNCOVERED_PHRASE_FACTOR = 0.35;
/** For a negation on one side only: «оплатил штраф» and «не оплатил штраф». */
const OPPOSITE_FACTOR = 0.75;
/** Above the rounding of a 32-bit float, so that a title is not displaced by an equal search term. */
const SCORE_TOLERANCE = 1e-6;

export interface PhraseScores {
  /** Scores a document's titles and search terms. */
  getScore: (documentIndex: number) => number;
  /** By document index: 1 when a phrase matched that the document does not inherit. */
  ownMatchFlags: Uint8Array;
}

/**
 * Rates each matched phrase by how much of the query it covers and how much of it the query covers.
 * `wordShares` holds the weights of `words` and sums to 1. A phrase must cover `minCoverage` of the query.
 */
export function scorePhrases(
  index: SearchIndex,
  words: QueryWord[],
  matches: QueryMatches,
  wordShares: number[],
  minCoverage: number,
): PhraseScores {
  const { fields, termIds } = index.stream;
  const { tokenStrengths } = matches;
  const documentCount = index.documents.length;
  const bestScores = new Float32Array(documentCount);
  const secondScores = new Float32Array(documentCount);
  const exactBonuses = new Float32Array(documentCount);
  const focusSums = new Float32Array(documentCount);
  const ownMatchFlags = new Uint8Array(documentCount);
  const termWeights = new Float32Array(index.keywordCount);
  const isScored = new Uint8Array(index.phraseFieldCount);

  const negationTermId = index.vocabulary.stems.termIds.get(NEGATION_STEM);
  const negationMatches = matches.words[words.findIndex(({ role }) => role === 'negation')];

  function scorePhrase(fieldIndex: number): void {
    if (isScored[fieldIndex]) return;
    isScored[fieldIndex] = 1;
    const { kind, documentIndex, start, end } = fields[fieldIndex]!;

    let queryCoverage = 0;
    for (let wordIndex = 0; wordIndex < wordShares.length; wordIndex += 1) {
      const { phraseStrengths, contextStrengths } = matches.words[wordIndex]!;
      queryCoverage +=
        wordShares[wordIndex]! * (phraseStrengths[fieldIndex]! || contextStrengths[documentIndex]!);
    }
    if (queryCoverage < minCoverage) return;

    let matchedWeight = 0;
    let totalWeight = 0;
    let isOpposite = negationMatches?.phraseStrengths[fieldIndex] === 0;
    for (let position = start; position < end; position += 1) {
      const termId = termIds[position]!;
      const termWeight = (termWeights[termId] ||= weighTerm(index, termId));
      const strength = tokenStrengths[position]!;
      totalWeight += termWeight;
      // The strength is in `queryCoverage` already, so it counts half here.
      if (strength > 0) matchedWeight += (termWeight * (1 + strength)) / 2;
      else if (termId === negationTermId) isOpposite = true;
    }
    const phraseCoverage = matchedWeight / totalWeight;
    if (isOpposite) queryCoverage *= OPPOSITE_FACTOR;

    const weightedCoverage = FIELD_WEIGHTS[kind] * queryCoverage;
    const score =
      weightedCoverage *
      (UNCOVERED_PHRASE_FACTOR + (1 - UNCOVERED_PHRASE_FACTOR) * phraseCoverage * phraseCoverage);
    const bestScore = bestScores[documentIndex]!;
    if (score > bestScore + SCORE_TOLERANCE) {
      const exactBonus = kind === 'title' ? EXACT_BONUSES.title : EXACT_BONUSES.other;
      exactBonuses[documentIndex] = exactBonus * (weightedCoverage * phraseCoverage) ** EXACT_EXPONENT;
      secondScores[documentIndex] = bestScore;
      bestScores[documentIndex] = score;
    } else if (score > secondScores[documentIndex]!) {
      secondScores[documentIndex] = score;
    }

    const isOwnPhrase = kind === 'title' || kind === 'searchTerm';
    if (isOwnPhrase) ownMatchFlags[documentIndex] = 1;
    const focusFactor = isOwnPhrase ? 1 : INHERITED_FOCUS_FACTOR;
    focusSums[documentIndex]! += (focusFactor * queryCoverage * queryCoverage * (1 + phraseCoverage)) / 2;
  }

  words.forEach(({ role }, wordIndex) => {
    if (role === 'required') matches.words[wordIndex]!.phraseIndexes.forEach(scorePhrase);
  });

  function getScore(documentIndex: number): number {
    const focus = focusSums[documentIndex]!;
    if (focus === 0) return 0;
    return (
      BEST_PHRASE_WEIGHT * bestScores[documentIndex]! +
      SECOND_PHRASE_WEIGHT * secondScores[documentIndex]! +
      exactBonuses[documentIndex]! +
      (FOCUS_WEIGHT * focus) / (focus + FOCUS_SATURATION)
    );
  }
  return { getScore, ownMatchFlags };
}
