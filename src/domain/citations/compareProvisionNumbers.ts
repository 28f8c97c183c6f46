/** A segment that is not a number («Б» in «Б.1», «примечания») sorts after every numeric one. */
function parseSegments(number: string): number[] {
  return number
    .split(/[.()-]/)
    .filter((segment) => segment !== '')
    .map((segment) => (/^\d+$/.test(segment) ? Number(segment) : 1e6 + segment.charCodeAt(0)));
}

/** Orders provision numbers by segment: 12.2, 12.9, 12.10, 12.21, 12.21.1; 13.11, 13.11(1), 13.12. */
export function compareProvisionNumbers(left: string, right: string): number {
  const leftSegments = parseSegments(left);
  const rightSegments = parseSegments(right);
  const segmentCount = Math.max(leftSegments.length, rightSegments.length);
  for (let index = 0; index < segmentCount; index += 1) {
    const difference = (leftSegments[index] ?? -1) - (rightSegments[index] ?? -1);
    if (difference !== 0) return difference;
  }
  return 0;
}
