import * as fc from 'fast-check';

import { formatIsoDate } from '../../src/utils/dates';

/** Checks `property` with a fixed seed, so that every run tries the same values. */
export function checkProperty<Values>(property: fc.IProperty<Values>): void {
  fc.assert(property, { seed: 20260301, numRuns: 300 });
}

/** ISO dates from 2023 to 2030, which covers years both inside and outside the production calendar. */
export const isoDateArbitrary = fc
  .integer({ min: 0, max: 8 * 365 })
  .map((dayIndex) => formatIsoDate(new Date(2023, 0, 1 + dayIndex, 12)));
