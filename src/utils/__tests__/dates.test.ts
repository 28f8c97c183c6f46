/** @jest-environment ./test/timeZoneEnvironment.js */
import * as fc from 'fast-check';

import { checkProperty, isoDateArbitrary } from '../../../test/support/checkProperty';
import {
  addDaysToDate,
  countDaysBetween,
  formatIsoDate,
  formatLongDate,
  formatTimestamp,
  isWeekendDate,
  parseIsoDate,
} from '../dates';

declare function setTimeZone(timeZone: string): void;

const MS_PER_DAY = 86_400_000;

// Santiago changes to summer time at midnight, so one date a year has no 00:00 there.
describe.each(['Asia/Vladivostok', 'Pacific/Pago_Pago', 'America/Santiago'])('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  it('adds and counts days as UTC arithmetic does', () => {
    checkProperty(
      fc.property(isoDateArbitrary, fc.integer({ min: -400, max: 400 }), (date, dayCount) => {
        const expectedDate = new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
        expect(addDaysToDate(date, dayCount)).toBe(expectedDate);
        expect(countDaysBetween(date, expectedDate)).toBe(dayCount);
      }),
    );
  });

  it('finds the same weekends as UTC', () => {
    checkProperty(
      fc.property(
        isoDateArbitrary,
        (date) => isWeekendDate(date) === [0, 6].includes(new Date(date).getUTCDay()),
      ),
    );
  });

  it('keeps a date through parsing and formatting', () => {
    expect(formatIsoDate(parseIsoDate('2026-09-06'))).toBe('2026-09-06');
    expect(formatLongDate('2026-09-06')).toBe('6 сентября 2026');
  });
});

it('shows a stored timestamp in local time', () => {
  setTimeZone('Asia/Vladivostok');

  expect(formatTimestamp('2026-02-28T14:30:00.000Z')).toBe('1 марта 2026, 00:30');
});
