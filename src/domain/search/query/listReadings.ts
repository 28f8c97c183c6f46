import type { SearchIndex } from '../buildSearchIndex';
import { STOP_TERM_ID } from '../indexing/Vocabulary';
import { parseWordList } from '../text/foldText';
import { listBaseStems } from '../text/listBaseStems';
import { stemWord } from '../text/stemWord';
import { NEGATION_STEM } from '../text/stopWords';

/** One interpretation of a typed word. */
export interface Reading {
  kind: 'exact' | 'split' | 'completion' | 'base' | 'related' | 'typo';
  termIds: number[];
  /** 1 for the word itself, less for a guess. */
  weight: number;
  /** The corrected spelling of a typo. */
  correction?: string;
}

const READING_WEIGHTS = {
  split: 0.95,
  completionOfUnknownWord: 0.9,
  completionOfKnownWord: 0.55,
  related: 0.62,
  unprefixed: 0.7,
  base: 0.9,
  /** For the start of a keyword that only looks like a form of another word: «пешех» and «пеший». */
  stemOfPrefix: 0.8,
  typo: 0.92,
  secondTypo: 0.75,
  /** A factor for a guess that occurs only in bodies. */
  nonKeyword: 0.8,
};

const MIN_PROMOTED_WEIGHT = 0.85;
/** A shorter keyword is as likely to be the start of another word: «сто», «стоянка». */
const MIN_WHOLE_WORD_LENGTH = 4;
const MIN_TYPO_WORD_LENGTH = 4;
const MIN_TWO_TYPO_WORD_LENGTH = 8;
const MAX_TYPO_READING_COUNT = 6;
const MIN_SPLIT_PART_LENGTH = 3;
const MIN_RELATED_PREFIX_LENGTH = 4;
const MAX_RELATED_SUFFIX_LENGTH = 4;
const VERB_PREFIXES = parseWordList('пере под при про раз рас вы до за на об от по с у');

function weighGuess(index: SearchIndex, termId: number, weight: number): number {
  return termId < index.keywordCount ? weight : weight * READING_WEIGHTS.nonKeyword;
}

function listCompletions(index: SearchIndex, word: string, weight: number): Reading[] {
  const termIds = new Set(index.vocabulary.words.findByPrefix(word).map((entry) => entry.termId));
  return [...termIds].map((termId) => ({
    kind: 'completion',
    termIds: [termId],
    weight: weighGuess(index, termId, weight),
  }));
}

/** Reads «непристегнут» and «стоплиния» as two words. */
function listSplits({ vocabulary, keywordCount }: SearchIndex, word: string, isKnown: boolean): Reading[] {
  const readings: Reading[] = [];
  for (let offset = 1; offset <= word.length - MIN_SPLIT_PART_LENGTH; offset += 1) {
    const [head, tail] = [word.slice(0, offset), word.slice(offset)];
    const headTermId = vocabulary.words.termIds.get(head);
    if (headTermId === undefined) continue;

    const isNegation = vocabulary.stemsByTermId[headTermId] === NEGATION_STEM;
    const isStopWord = headTermId === STOP_TERM_ID;
    if (!isNegation && (isKnown || (!isStopWord && head.length < MIN_SPLIT_PART_LENGTH))) continue;
    const tailTermId = isStopWord ? vocabulary.words.termIds.get(tail) : vocabulary.findTermId(tail);
    if (tailTermId === undefined || tailTermId === STOP_TERM_ID || tailTermId >= keywordCount) continue;

    if (isStopWord)
      readings.push({ kind: 'related', termIds: [tailTermId], weight: READING_WEIGHTS.unprefixed });
    else readings.push({ kind: 'split', termIds: [headTermId, tailTermId], weight: READING_WEIGHTS.split });
  }
  return readings;
}

/** Finds keywords with the same root: «тонированный» for «тонировка». */
function listRelatedStems(index: SearchIndex, stem: string): Reading[] {
  if (stem.length < MIN_RELATED_PREFIX_LENGTH) return [];

  const prefix = stem.slice(0, Math.max(MIN_RELATED_PREFIX_LENGTH, stem.length - MAX_RELATED_SUFFIX_LENGTH));
  return index.vocabulary.stems.findByPrefix(prefix).flatMap(({ text, termId }): Reading[] => {
    if (text === stem || termId >= index.keywordCount) return [];
    let commonLength = prefix.length;
    while (commonLength < stem.length && stem[commonLength] === text[commonLength]) commonLength += 1;

    const shorterSuffixLength = Math.min(stem.length, text.length) - commonLength;
    const longerSuffixLength = Math.max(stem.length, text.length) - commonLength;
    const isRelated =
      longerSuffixLength <= Math.min(MAX_RELATED_SUFFIX_LENGTH, commonLength - 2) &&
      shorterSuffixLength <= (commonLength - MIN_RELATED_PREFIX_LENGTH) / 2;
    return isRelated ? [{ kind: 'related', termIds: [termId], weight: READING_WEIGHTS.related }] : [];
  });
}

/** Reads «затонировал» as «тонировал». */
function listUnprefixed(index: SearchIndex, stem: string): Reading[] {
  return VERB_PREFIXES.flatMap((prefix): Reading[] => {
    const root = stem.slice(prefix.length);
    if (!stem.startsWith(prefix) || root.length < MIN_RELATED_PREFIX_LENGTH) return [];
    const termId = index.vocabulary.stems.termIds.get(root);
    return termId !== undefined && termId < index.keywordCount
      ? [{ kind: 'related', termIds: [termId], weight: READING_WEIGHTS.unprefixed }]
      : listRelatedStems(index, root).map((reading) => ({ ...reading, weight: reading.weight * 0.8 }));
  });
}

/** Reads «пьяненький» as «пьяный». */
function listBaseWords({ vocabulary, keywordCount }: SearchIndex, stem: string): Reading[] {
  return listBaseStems(stem).flatMap((baseStem): Reading[] => {
    const termId = vocabulary.stems.termIds.get(baseStem);
    return termId !== undefined && termId < keywordCount
      ? [{ kind: 'base', termIds: [termId], weight: READING_WEIGHTS.base }]
      : [];
  });
}

function listTypos(index: SearchIndex, word: string, stem: string, maxDistance: number): Reading[] {
  const { words, stems } = index.vocabulary;
  const ending = word.startsWith(stem) ? word.slice(stem.length) : undefined;
  const wordMatches = words
    .findSimilar(word, maxDistance)
    .map(({ entry, distance }) => ({ termId: entry.termId, correction: entry.text, distance }));
  // The content may lack the intended form of the word, so its stem is compared too.
  const stemMatches = (ending && stem.length > MIN_TYPO_WORD_LENGTH ? stems.findSimilar(stem, 1) : []).map(
    ({ entry }) => ({ termId: entry.termId, correction: entry.text + ending, distance: 1.3 }),
  );

  // A changed first letter is believed only as the sole difference from a known word.
  const matches = [...wordMatches, ...stemMatches].filter(
    ({ correction, distance }) => distance <= 1 || correction[0] === word[0],
  );
  const readings = matches.map(({ termId, correction, distance }): Reading => {
    const { typo, secondTypo } = READING_WEIGHTS;
    const weight = (typo - (typo - secondTypo) * (distance - 1)) * (correction[0] === word[0] ? 1 : 0.9);
    return { kind: 'typo', termIds: [termId], weight: weighGuess(index, termId, weight), correction };
  });
  return readings.sort((left, right) => right.weight - left.weight);
}

function listCorrections(index: SearchIndex, word: string, stem: string): Reading[] {
  if (word.length < MIN_TYPO_WORD_LENGTH) return [];
  const singleTypos = listTypos(index, word, stem, 1);
  const hasKeyword = singleTypos.some(({ termIds }) => termIds[0]! < index.keywordCount);
  return hasKeyword || word.length < MIN_TWO_TYPO_WORD_LENGTH ? singleTypos : listTypos(index, word, stem, 2);
}

/** Keeps the heaviest reading of each term sequence. */
function removeDuplicates(readings: Reading[]): Reading[] {
  const readingsByKey = new Map<string, Reading>();
  for (const reading of readings) {
    const key = reading.termIds.join();
    if (reading.weight > (readingsByKey.get(key)?.weight ?? 0)) readingsByKey.set(key, reading);
  }
  return [...readingsByKey.values()];
}

/** For a word that the content lacks: its likeliest correction or completion counts as the word itself. */
function promoteBestGuess(readings: Reading[]): Reading[] {
  const isGuess = ({ kind }: Reading) => kind !== 'related';
  const maxWeight = readings.filter(isGuess).reduce((max, { weight }) => Math.max(max, weight), 0);
  if (maxWeight < MIN_PROMOTED_WEIGHT) return readings;
  return readings.map((reading) =>
    isGuess(reading) ? { ...reading, weight: reading.weight / maxWeight } : reading,
  );
}

function listNumberReadings({ vocabulary }: SearchIndex, number: string): Reading[] {
  const termIds = number.split(/[.,]/).map((segment) => vocabulary.words.termIds.get(segment));
  return termIds.every((termId) => termId !== undefined) ? [{ kind: 'exact', termIds, weight: 1 }] : [];
}

/** Lists what the folded `word` may stand for. `isLast` means that the user may still be typing it. */
export function listReadings(index: SearchIndex, word: string, isLast: boolean): Reading[] {
  if (/^\d/.test(word)) return listNumberReadings(index, word);

  const stem = stemWord(word);
  const foundTermId = index.vocabulary.findTermId(word);
  const termId = foundTermId === STOP_TERM_ID ? undefined : foundTermId;
  const isKeyword = termId !== undefined && termId < index.keywordCount;
  const isKnown = isKeyword || index.vocabulary.words.termIds.has(word);

  const { completionOfKnownWord, completionOfUnknownWord } = READING_WEIGHTS;
  const isWholeKeyword =
    isKeyword && index.vocabulary.words.termIds.has(word) && word.length >= MIN_WHOLE_WORD_LENGTH;
  const completions =
    isLast || (!isKeyword && word.length > 2)
      ? listCompletions(index, word, isWholeKeyword ? completionOfKnownWord : completionOfUnknownWord)
      : [];
  const isBeingTyped = isLast && completions.some(({ termIds }) => termIds[0]! < index.keywordCount);
  const corrections = isKnown || isBeingTyped ? [] : removeDuplicates(listCorrections(index, word, stem));

  const exactWeight =
    isBeingTyped && !index.vocabulary.words.termIds.has(word) ? READING_WEIGHTS.stemOfPrefix : 1;
  const readings = removeDuplicates([
    ...(termId === undefined ? [] : [{ kind: 'exact' as const, termIds: [termId], weight: exactWeight }]),
    ...completions,
    ...listSplits(index, word, isKeyword),
    ...listRelatedStems(index, stem),
    ...(isKeyword ? [] : listUnprefixed(index, stem)),
    ...(isKnown || isBeingTyped ? [] : listBaseWords(index, stem)),
    ...corrections.slice(0, MAX_TYPO_READING_COUNT),
  ]);
  return termId === undefined ? promoteBestGuess(readings) : readings;
}
