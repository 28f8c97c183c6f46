/**
 * Counts the insertions, deletions, substitutions and swaps of neighbors that turn `left` into `right`.
 * Returns `maxDistance + 1` for any larger distance.
 */
export function getEditDistance(left: string, right: string, maxDistance: number): number {
  if (left === right) return 0;
  if (maxDistance === 0 || Math.abs(left.length - right.length) > maxDistance) return maxDistance + 1;

  let offset = 0;
  while (left[offset] === right[offset]) offset += 1;

  const measureRest = (leftSkip: number, rightSkip: number) =>
    1 + getEditDistance(left.slice(offset + leftSkip), right.slice(offset + rightSkip), maxDistance - 1);
  const isSwap = left[offset] === right[offset + 1] && left[offset + 1] === right[offset];
  return Math.min(
    measureRest(1, 1),
    measureRest(1, 0),
    measureRest(0, 1),
    isSwap ? measureRest(2, 2) : Infinity,
  );
}
