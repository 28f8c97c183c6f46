import type { SearchIndex } from '../buildSearchIndex';
import type { QueryWord } from '../query/expandQuery';
import { getStemRole } from '../text/stopWords';
import type { WordMatches } from './matchQuery';

const ROLE_WEIGHTS = { optional: 1.4, negation: 1.8 };
const UNMATCHED_WORD_WEIGHT = 2;
const MAX_WORD_WEIGHT = 6;
/** A word whose best match is weaker, such as a rare word of one official text, counts for less. */
const RELIABLE_STRENGTH = 0.7;

/** The inverse document frequency of a query word. It counts synonyms, so slang is as common as its meaning. */
export function weighQueryWord(index: SearchIndex, { role }: QueryWord, matches: WordMatches): number {
  if (role !== 'required') return ROLE_WEIGHTS[role];

  const { documentIndexes, documentStrengths } = matches;
  if (documentIndexes.length === 0) return UNMATCHED_WORD_WEIGHT;
  let frequency = 0;
  let maxStrength = 0;
  for (let offset = 0; offset < documentIndexes.length; offset += 1) {
    const strength = documentStrengths[documentIndexes[offset]!]!;
    frequency += strength * strength;
    if (strength > maxStrength) maxStrength = strength;
  }
  const idf = Math.log(index.documents.length / (frequency + 2)) + 0.5;
  const reliability = Math.min(1, maxStrength / RELIABLE_STRENGTH);
  return Math.min(MAX_WORD_WEIGHT, Math.max(idf, ROLE_WEIGHTS.optional)) * reliability;
}

/** The weight of a word of a title or a search term, on the same scale, from its number of occurrences. */
export function weighTerm({ vocabulary, postings, stream }: SearchIndex, termId: number): number {
  const role = getStemRole(vocabulary.stemsByTermId[termId]!);
  if (role !== 'required') return ROLE_WEIGHTS[role];
  const occurrenceCount = postings.starts[termId + 1]! - postings.starts[termId]!;
  return Math.max(1, Math.log(stream.length / 30 / (occurrenceCount + 20)));
}
