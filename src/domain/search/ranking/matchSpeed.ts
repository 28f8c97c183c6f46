import type { SearchIndex } from '../buildSearchIndex';
import type { SpeedQuery } from '../query/parseSpeedQuery';

export type SpeedMatch =
  | { type: 'part'; documentIndex: number }
  /** No part applies: the excess is unknown, or not above `thresholdKmh`, the start of the lowest band. */
  | { type: 'belowThreshold' | 'unknownLimit'; documentIndex: number; thresholdKmh: number };

/** Finds the part whose `speedExcess` band contains the excess, or the part for its repetition. */
export function matchSpeed({ documents }: SearchIndex, query: SpeedQuery): SpeedMatch | undefined {
  const bands = documents
    .flatMap(({ part }, documentIndex) =>
      part?.speedExcess ? [{ ...part.speedExcess, repeatIds: part.repeat, documentIndex }] : [],
    )
    .sort((left, right) => left.overKmh - right.overKmh);
  const { excessKmh } = query;
  const band = bands.find(({ upToKmh = Infinity }) => (excessKmh ?? 0) <= upToKmh);
  if (!band) return undefined;

  const { documentIndex, overKmh, repeatIds } = band;
  if (excessKmh === undefined) return { type: 'unknownLimit', documentIndex, thresholdKmh: overKmh };
  if (excessKmh <= overKmh) return { type: 'belowThreshold', documentIndex, thresholdKmh: overKmh };
  const repeatIndex = query.isRepeated ? documents.findIndex(({ id }) => id === repeatIds[0]) : -1;
  return { type: 'part', documentIndex: repeatIndex < 0 ? documentIndex : repeatIndex };
}
