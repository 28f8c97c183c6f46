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
  /** By index of a phrase field. */
  phraseStrengths: Float32Array;
  /** By document index. */
  contextStrengths: Float32Array;
  /** By document index: the position of the strongest match in its summary or text, or 0. */
  bodyPositions: Int32Array;
  /** By document index: the index of the variant that gave the strength. */
  variantIndexes: Int32Array;
}

export interface QueryMatches {
  words: WordMatches[];
  /** By position within the phrases: the strength with which any word matched that token. */
  tokenStrengths: Float32Array;
  /** The phrase fields in which any word matched. */
  phraseIndexes: Set<number>;
  /** The documents in which a required word matched outside the context field. */
  documentIndexes: Set<number>;
  /** The variants that occur anywhere. */
  foundVariants: Variant[];
}

function recordVariant(
  { stream, phraseTokenCount }: SearchIndex,
  query: ExpandedQuery,
  matches: QueryMatches,
  variantIndex: number,
  positions: ArrayLike<number>,
): void {
  const { termIds, weight, wordIndex, wordCount, isPhraseOnly } = query.variants[variantIndex]!;
  const { fields, fieldIndexes } = stream;
  const { tokenStrengths, phraseIndexes, documentIndexes } = matches;

  for (let matchedIndex = wordIndex; matchedIndex < wordIndex + wordCount; matchedIndex += 1) {
    const { documentStrengths, phraseStrengths, contextStrengths, bodyPositions, variantIndexes } =
      matches.words[matchedIndex]!;
    const isRequired = query.words[matchedIndex]!.role === 'required';
    let previousFieldIndex = -1;

    for (let index = 0; index < positions.length; index += 1) {
      const position = positions[index]!;
      const fieldIndex = fieldIndexes[position]!;
      if (position < phraseTokenCount) {
        for (let token = position; token < position + termIds.length; token += 1) {
          if (weight > tokenStrengths[token]!) tokenStrengths[token] = weight;
        }
        if (weight > phraseStrengths[fieldIndex]!) phraseStrengths[fieldIndex] = weight;
        if (isRequired) phraseIndexes.add(fieldIndex);
      } else if (isPhraseOnly) break;
      else if (fieldIndex === previousFieldIndex) continue;
      previousFieldIndex = fieldIndex;

      const { kind, documentIndex } = fields[fieldIndex]!;
      if (kind === 'context') {
        // Only the typed word names a kind: «запрещён» is not a request for «запрещающий знак».
        if (weight === 1) contextStrengths[documentIndex] = weight;
        else continue;
      } else {
        if (isRequired) documentIndexes.add(documentIndex);
        if (position >= phraseTokenCount && bodyPositions[documentIndex] === 0) {
          bodyPositions[documentIndex] = position;
        }
      }
      const strength = weight * FIELD_WEIGHTS[kind];
      if (strength > documentStrengths[documentIndex]!) {
        documentStrengths[documentIndex] = strength;
        variantIndexes[documentIndex] = variantIndex;
      }
    }
  }
}

/** Looks up every variant of `query` and records where each word matched. */
export function matchQuery(index: SearchIndex, query: ExpandedQuery): QueryMatches {
  const documentCount = index.documents.length;
  const matches: QueryMatches = {
    words: query.words.map(() => ({
      documentStrengths: new Float32Array(documentCount),
      phraseStrengths: new Float32Array(index.phraseFieldCount),
      contextStrengths: new Float32Array(documentCount),
      bodyPositions: new Int32Array(documentCount),
      variantIndexes: new Int32Array(documentCount),
    })),
    tokenStrengths: new Float32Array(index.phraseTokenCount),
    phraseIndexes: new Set(),
    documentIndexes: new Set(),
    foundVariants: [],
  };
  query.variants.forEach((variant, variantIndex) => {
    const positions = findSequence(index.stream, index.postings, variant.termIds);
    if (positions.length === 0) return;
    matches.foundVariants.push(variant);
    recordVariant(index, query, matches, variantIndex, positions);
  });
  return matches;
}
