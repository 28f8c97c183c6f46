import { compareProvisionNumbers } from '../../../src/domain/citations/compareProvisionNumbers';

const NUMBER = '\\d+(?:\\.\\d+)+';
/** «1.1, 1.5 - 1.33 и 2.6». */
export const NUMBER_LIST = `${NUMBER}(?:(?:, | - | и | или )${NUMBER})*`;
const RANGE = new RegExp(`(${NUMBER})(?: - (${NUMBER}))?`, 'g');

function parseRanges(numberList: string): [first: string, last: string][] {
  return [...numberList.matchAll(RANGE)].map(([, first = '', last = first]) => [first, last]);
}

/** Expands the ranges of `numberList` by `catalog`, so «8.4.1 - 8.4.8» includes 8.4.3.1. */
export function selectNumbers(numberList: string, catalog: string[]): string[] {
  return parseRanges(numberList).flatMap(([first, last]) =>
    catalog.filter(
      (number) => compareProvisionNumbers(first, number) <= 0 && compareProvisionNumbers(number, last) <= 0,
    ),
  );
}

/**
 * Lists the signs that a definition's `numberList` introduces. A range is counted on its last segment, and a number
 * inside it gives way to its variants where `appendixText` names some: 8.4.3 to 8.4.3.1 and 8.4.3.2.
 */
export function enumerateNumbers(numberList: string, appendixText: string): string[] {
  return parseRanges(numberList).flatMap(([first, last]) => {
    if (first === last) return [first];
    const stem = first.slice(0, first.lastIndexOf('.') + 1);
    const firstIndex = Number(first.slice(stem.length));
    const count = Number(last.slice(stem.length)) - firstIndex + 1;
    return Array.from({ length: count }, (_, offset) => `${stem}${firstIndex + offset}`).flatMap((number) => {
      const variants = appendixText.match(
        new RegExp(`(?<![\\d.])${number.replaceAll('.', '\\.')}\\.\\d+`, 'g'),
      );
      return variants ? [...new Set(variants)].sort(compareProvisionNumbers) : [number];
    });
  });
}
