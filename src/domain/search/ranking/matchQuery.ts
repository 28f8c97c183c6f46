import type { SearchIndex } from '../buildSearchIndex';
import { findSequence } from '../indexing/postings';
import type { FieldKind } from '../indexing/TokenStream';
import type { ExpandedQuery, Variant } from '../query/expandQuery';

export const FIELD_WEIGHTS: Record<FieldKind, number> = {
  title: 1,
  searchTerm: 1,
  inheritedByFirst: 0.98,
  inherited: 0.9,
  context: 1,
  summary: 0.67,
  text: 0.5,
};

/** Where one query word occurs. A strength is the weight of the best variant, or 0 without a match. */
export interface WordMatches {
  /** By document index; multiplied by the weight of the field. */
  documentStrengths: Float32Array;
  /** By document index: the index of the variant that gave the strength. */
  variantIndexes: Int32Array;
  /** By document index: the position of a match in the summary or the text, or 0. */
  bodyPositions: Int32Array;
  /** By document index: 1 when the context field has the word. */
  contextStrengths: Uint8Array;
  /** By index of a phrase field. */
  phraseStrengths: Float32Array;
  /** The indexes at which `phraseStrengths` is not 0. */
  phraseIndexes: number[];
  /** The indexes at which `documentStrengths` is not 0. */
  documentIndexes: number[];
}

export interface QueryMatches {
  words: WordMatches[];
  /** By position within the phrases: the strength with which any word matched that token. */
  tokenStrengths: Float32Array;
  /** The variants that occur anywhere. */
  foundVariants: Variant[];
}

function recordVariant(
  { stream, phraseTokenCount }: SearchIndex,
  wordMatches: WordMatches,
  tokenStrengths: Float32Array,
  { termIds, weight, isPhraseOnly }: Variant,
  variantIndex: number,
  positions: ArrayLike<number>,
): void {
  const { fields, fieldIndexes } = stream;
  const { documentStrengths, variantIndexes, bodyPositions, contextStrengths, phraseStrengths } = wordMatches;
  const positionCount = positions.length;
  let bodyFieldEnd = 0;

  for (let index = 0; index < positionCount; index += 1) {
    const position = positions[index]!;
    if (position < bodyFieldEnd) continue;
    const fieldIndex = fieldIndexes[position]!;
    const { kind, documentIndex, end } = fields[fieldIndex]!;

    if (position < phraseTokenCount) {
      for (let token = position; token < position + termIds.length; token += 1) {
        if (weight > tokenStrengths[token]!) tokenStrengths[token] = weight;
      }
      if (phraseStrengths[fieldIndex] === 0) wordMatches.phraseIndexes.push(fieldIndex);
      if (weight > phraseStrengths[fieldIndex]!) phraseStrengths[fieldIndex] = weight;
    } else if (isPhraseOnly) {
      return;
    } else if (kind === 'context') {
      // Only the typed word names a kind: «запрещён» is not a request for «запрещающий знак».
      if (weight < 1) continue;
      contextStrengths[documentIndex] = 1;
    } else {
      bodyFieldEnd = end;
      if (bodyPositions[documentIndex] === 0) bodyPositions[documentIndex] = position;
    }

    const previousStrength = documentStrengths[documentIndex]!;
    const strength = weight * FIELD_WEIGHTS[kind];
    if (strength <= previousStrength) continue;
    if (previousStrength === 0) wordMatches.documentIndexes.push(documentIndex);
    documentStrengths[documentIndex] = strength;
    variantIndexes[documentIndex] = variantIndex;
  }
}

/** Looks up every variant of `query` and records where each word matched. */
export function matchQuery(index: SearchIndex, query: ExpandedQuery): QueryMatches {
  const documentCount = index.documents.length;
  const words = query.words.map((): WordMatches => ({
    documentStrengths: new Float32Array(documentCount),
    variantIndexes: new Int32Array(documentCount),
    bodyPositions: new Int32Array(documentCount),
    contextStrengths: new Uint8Array(documentCount),
    phraseStrengths: new Float32Array(index.phraseFieldCount),
    phraseIndexes: [],
    documentIndexes: [],
  }));
  const tokenStrengths = new Float32Array(index.phraseTokenCount);

  const foundVariants: Variant[] = [];
  query.variants.forEach((variant, variantIndex) => {
    const positions = findSequence(index.stream, index.postings, variant.termIds);
    if (positions.length === 0) return;
    foundVariants.push(variant);
    for (const wordMatches of words.slice(variant.wordIndex, variant.wordIndex + variant.wordCount)) {
      recordVariant(index, wordMatches, tokenStrengths, variant, variantIndex, positions);
    }
  });
  return { words, tokenStrengths, foundVariants };
}
