import type { TokenStream } from './TokenStream';

const TOKENS_PER_STEP = 40_000;

/** The ascending positions of term `id` are `positions[starts[id]]` to `positions[starts[id + 1] - 1]`. */
export interface Postings {
  starts: Int32Array;
  positions: Int32Array;
}

function countTerms(termIds: Int32Array, counts: Int32Array): void {
  for (let index = 0; index < termIds.length; index += 1) counts[termIds[index]!]! += 1;
}

function writePositions(
  termIds: Int32Array,
  start: number,
  cursors: Int32Array,
  positions: Int32Array,
): void {
  for (let index = 0; index < termIds.length; index += 1)
    positions[cursors[termIds[index]!]!++] = start + index;
}

/** Inverts `stream` with a counting sort. */
export function* buildPostingsInSteps(stream: TokenStream, termCount: number): Generator<void, Postings> {
  const getChunk = (start: number) =>
    stream.termIds.subarray(start, Math.min(start + TOKENS_PER_STEP, stream.length));

  const counts = new Int32Array(termCount);
  for (let start = 0; start < stream.length; start += TOKENS_PER_STEP) {
    countTerms(getChunk(start), counts);
    yield;
  }

  const starts = new Int32Array(termCount + 1);
  counts.forEach((count, termId) => {
    starts[termId + 1] = starts[termId]! + count;
  });

  const cursors = starts.slice();
  const positions = new Int32Array(stream.length);
  for (let start = 0; start < stream.length; start += TOKENS_PER_STEP) {
    writePositions(getChunk(start), start, cursors, positions);
    yield;
  }
  return { starts, positions };
}

export function getTermPositions({ starts, positions }: Postings, termId: number): Int32Array {
  return positions.subarray(starts[termId], starts[termId + 1]);
}

/** Returns the ascending positions at which `termIds` follow each other within one field. */
export function findSequence(stream: TokenStream, postings: Postings, termIds: number[]): ArrayLike<number> {
  const positionLists = termIds.map((termId) => getTermPositions(postings, termId));
  const rarestPositions = positionLists.reduce((rarest, list) =>
    list.length < rarest.length ? list : rarest,
  );
  if (termIds.length === 1) return rarestPositions;

  const anchorOffset = positionLists.indexOf(rarestPositions);
  const { termIds: streamTermIds, fieldIndexes } = stream;
  const termCount = termIds.length;
  const starts = [];
  for (let index = 0; index < rarestPositions.length; index += 1) {
    const start = rarestPositions[index]! - anchorOffset;
    let offset = 0;
    while (offset < termCount && streamTermIds[start + offset] === termIds[offset]) offset += 1;
    if (offset === termCount && fieldIndexes[start] === fieldIndexes[start + termCount - 1])
      starts.push(start);
  }
  return starts;
}
