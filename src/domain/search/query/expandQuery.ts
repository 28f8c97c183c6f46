import type { SearchIndex } from '../buildSearchIndex';
import { STOP_TERM_ID } from '../indexing/Vocabulary';
import { stemWord } from '../text/stemWord';
import { getStemRole, STOP_WORDS, type WordRole } from '../text/stopWords';
import { listReadings, type Reading } from './listReadings';

export interface QueryWord {
  text: string;
  role: WordRole;
  readings: Reading[];
}

/** A term sequence whose occurrence counts as a match of `wordCount` query words from `wordIndex`. */
export interface Variant {
  termIds: number[];
  wordIndex: number;
  wordCount: number;
  weight: number;
  /** The reading of the word at `wordIndex` that the variant comes from. */
  reading: Reading;
  /** True when a match in a summary or a text would be noise. */
  isPhraseOnly: boolean;
}

export interface ExpandedQuery {
  text: string;
  words: QueryWord[];
  variants: Variant[];
}

const SYNONYM_WEIGHT = 0.93;
const JOINED_WEIGHT = 0.95;
const MAX_WORD_COUNT = 16;
/** A shorter prefix has too many completions to look for them in bodies or to add their synonyms. */
const MIN_SPECIFIC_PREFIX_LENGTH = 4;
const WORD_PATTERN = /\d+(?:[.,]\d+)*|[а-яa-z]+/g;

function listWords(index: SearchIndex, text: string): QueryWord[] {
  const allTexts: string[] = text.match(WORD_PATTERN) ?? [];
  const contentTexts = allTexts.filter((word) => !STOP_WORDS.has(word));
  // A lone stop word is the start of a longer word.
  const texts = (allTexts.length === 1 ? allTexts : contentTexts).slice(0, MAX_WORD_COUNT);

  const words = texts.map((word, wordIndex): QueryWord => {
    const role = getStemRole(stemWord(word));
    const isLast = wordIndex === texts.length - 1 && text.endsWith(word);
    const readings = listReadings(index, word, isLast && (role === 'required' || texts.length === 1));
    const correction = readings.find((reading) => reading.correction)?.correction;
    const isMisspelledOptional = correction !== undefined && getStemRole(stemWord(correction)) === 'optional';
    return { text: word, role: isMisspelledOptional ? 'optional' : role, readings };
  });
  return words.some((word) => word.role === 'required')
    ? words
    : words.map((word) => ({ ...word, role: 'required' }));
}

/** Reads a negation and the next word as one word: «не трезвый». */
function findJoinedReading(index: SearchIndex, word: QueryWord, nextWord?: QueryWord): Reading | undefined {
  if (!nextWord || word.role !== 'negation') return undefined;
  const termId = index.vocabulary.findTermId(word.text + nextWord.text);
  const isNewTerm =
    termId !== undefined && termId !== STOP_TERM_ID && termId !== word.readings[0]?.termIds[0];
  return isNewTerm ? { kind: 'exact', termIds: [termId], weight: JOINED_WEIGHT } : undefined;
}

/** Lists the synonyms of the phrases that start with `variant` and continue with the following words. */
function listSynonymVariants(index: SearchIndex, words: QueryWord[], variant: Variant): Variant[] {
  return (index.synonyms.get(variant.termIds[0]!) ?? []).flatMap((synonym) => {
    if (!variant.termIds.every((termId, offset) => synonym.termIds[offset] === termId)) return [];

    let { weight, wordCount } = variant;
    for (const termId of synonym.termIds.slice(variant.termIds.length)) {
      const readings = words[variant.wordIndex + wordCount]?.readings ?? [];
      const reading = readings.find(({ termIds }) => termIds.length === 1 && termIds[0] === termId);
      if (!reading || reading.kind === 'related') return [];
      weight *= reading.weight;
      wordCount += 1;
    }
    const isPhraseOnly = variant.isPhraseOnly && wordCount === 1;
    return synonym.group
      .filter((termIds) => termIds !== synonym.termIds)
      .map((termIds) => ({ ...variant, termIds, wordCount, weight: weight * SYNONYM_WEIGHT, isPhraseOnly }));
  });
}

function listWordVariants(index: SearchIndex, words: QueryWord[], wordIndex: number): Variant[] {
  const word = words[wordIndex]!;
  const hasExactKeyword = word.readings.some(
    ({ kind, termIds }) => kind === 'exact' && termIds[0]! < index.keywordCount,
  );
  const createVariants = (reading: Reading, wordCount: number): Variant[] => {
    const isShortPrefix = reading.kind === 'completion' && word.text.length < MIN_SPECIFIC_PREFIX_LENGTH;
    const isPhraseOnly =
      isShortPrefix || reading.kind === 'related' || (word.role !== 'required' && wordCount === 1);
    const { termIds, weight } = reading;
    const variant = { termIds, wordIndex, wordCount, weight, reading, isPhraseOnly };
    const isSideReading = hasExactKeyword && (reading.kind === 'related' || reading.kind === 'completion');
    return isShortPrefix || isSideReading
      ? [variant]
      : [variant, ...listSynonymVariants(index, words, variant)];
  };

  const joinedReading = findJoinedReading(index, word, words[wordIndex + 1]);
  return [
    ...word.readings.flatMap((reading) => createVariants(reading, 1)),
    ...(joinedReading ? createVariants(joinedReading, 2) : []),
  ];
}

/** Turns the normalized `text` into its words and every term sequence that can match them. */
export function expandQuery(index: SearchIndex, text: string): ExpandedQuery {
  const words = listWords(index, text);
  const variantsByKey = new Map<string, Variant>();
  for (const variant of words.flatMap((_, wordIndex) => listWordVariants(index, words, wordIndex))) {
    const key = `${variant.wordIndex}:${variant.wordCount}:${variant.termIds.join()}`;
    if (variant.weight > (variantsByKey.get(key)?.weight ?? 0)) variantsByKey.set(key, variant);
  }
  return { text, words, variants: [...variantsByKey.values()] };
}
