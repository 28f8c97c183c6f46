import type { SearchIndex } from '../buildSearchIndex';
import { findSequence } from '../indexing/postings';
import type { ExpandedQuery } from '../query/expandQuery';
import { foldText, splitWords } from '../text/foldText';

/** A place where a document has all words of the query in a row. */
export interface Quote {
  position: number;
  /** Grows with the length of the query, and falls with the number of documents that quote it. */
  score: number;
}

const SCORE_PER_STEM = 0.15;
/** Added for a quote that also has the typed word forms and stop words. */
const SCORE_PER_VERBATIM_WORD = 0.55;
const MAX_COUNTED_WORDS = 7;
/** Shorter phrases recur in legal texts by chance. */
const MIN_VERBATIM_WORD_COUNT = 4;
/** A phrase that occurs more often identifies no document, so its wording is not compared. */
const MAX_VERBATIM_CANDIDATE_COUNT = 100;

function joinWords(foldedText: string): string {
  return splitWords(foldedText).filter(Boolean).join(' ');
}

/** Returns the quotes of `query` by document index. */
export function findQuotes({ stream, postings }: SearchIndex, query: ExpandedQuery): Map<number, Quote> {
  const readings = query.words.map((word) => word.readings.find(({ kind }) => kind !== 'related'));
  if (readings.length < 2 || !readings.every((reading) => reading !== undefined)) return new Map();

  const termIds = readings.flatMap((reading) => reading.termIds);
  const positions = Array.from(findSequence(stream, postings, termIds));
  const typedWords = joinWords(query.text);
  const typedWordCount = typedWords.split(' ').length;
  const comparesWording =
    typedWordCount >= MIN_VERBATIM_WORD_COUNT && positions.length <= MAX_VERBATIM_CANDIDATE_COUNT;

  const stemPositions = new Map<number, number>();
  const verbatimPositions = new Map<number, number>();
  for (const position of positions) {
    const { kind, documentIndex, text } = stream.fields[stream.fieldIndexes[position]!]!;
    if (kind === 'context') continue;
    if (!stemPositions.has(documentIndex)) stemPositions.set(documentIndex, position);
    if (!comparesWording) continue;

    const offset = stream.offsets[position]!;
    const passage = text.slice(Math.max(0, offset - typedWords.length), offset + typedWords.length * 2);
    if (joinWords(foldText(passage)).includes(typedWords)) verbatimPositions.set(documentIndex, position);
  }

  const stemScore =
    (SCORE_PER_STEM * (Math.min(readings.length, MAX_COUNTED_WORDS) - 1)) / Math.sqrt(stemPositions.size);
  const verbatimScore =
    (SCORE_PER_VERBATIM_WORD * (Math.min(typedWordCount, MAX_COUNTED_WORDS) - 2)) /
    Math.sqrt(verbatimPositions.size);
  const quotes = new Map<number, Quote>();
  stemPositions.forEach((position, documentIndex) =>
    quotes.set(documentIndex, { position, score: stemScore }),
  );
  verbatimPositions.forEach((position, documentIndex) =>
    quotes.set(documentIndex, { position, score: stemScore + verbatimScore }),
  );
  return quotes;
}
