import * as fc from 'fast-check';

import { BUNDLED_PARAMS } from '../../../../test/factories/content';
import { checkProperty, isoDateArbitrary } from '../../../../test/support/checkProperty';
import { addDaysToDate } from '../../../utils/dates';
import { calculateLimitationEnd } from '../calculateLimitationEnd';
import { validateFineDates } from '../validateFineDates';
import { calculateDeadline, isDayOff } from '../workingDays';

const calendar = BUNDLED_PARAMS.calendar!;
const MS_PER_DAY = 86_400_000;

describe('isDayOff', () => {
  it.each([
    ['an ordinary Saturday', '2026-03-14', true],
    ['an ordinary Monday', '2026-03-16', false],
    ['a moved day off', '2026-05-11', true],
    ['a working Saturday', '2025-11-01', false],
    ['a fixed holiday outside the calendar', '2029-02-23', true],
    ['a Sunday outside the calendar', '2029-02-25', true],
    ['a weekday outside the calendar', '2024-12-31', false],
  ])('for %s, %s, is %s', (_description, date, expected) => {
    expect(isDayOff(date, calendar)).toBe(expected);
  });

  it.each([2025, 2026, 2027])('leaves the 247 working days of %d', (year) => {
    const dates = Array.from({ length: 365 }, (_, index) => addDaysToDate(`${year}-01-01`, index));

    expect(dates.filter((date) => !isDayOff(date, calendar))).toHaveLength(247);
  });
});

describe('calculateDeadline', () => {
  const dayCountArbitrary = fc.integer({ min: 1, max: 90 });

  it('ends the unadjusted term exactly dayCount days after the event', () => {
    checkProperty(
      fc.property(isoDateArbitrary, dayCountArbitrary, (date, dayCount) => {
        const { unadjustedDate } = calculateDeadline(date, dayCount, calendar);
        expect(Date.parse(unadjustedDate) - Date.parse(date)).toBe(dayCount * MS_PER_DAY);
      }),
    );
  });

  it('moves the term to the first working day and no further', () => {
    checkProperty(
      fc.property(isoDateArbitrary, dayCountArbitrary, (date, dayCount) => {
        const { unadjustedDate, adjustedDate } = calculateDeadline(date, dayCount, calendar);
        const nextDates = Array.from({ length: 20 }, (_, index) => addDaysToDate(unadjustedDate, index));
        expect(adjustedDate).toBe(nextDates.find((nextDate) => !isDayOff(nextDate, calendar)));
      }),
    );
  });
});

describe('calculateLimitationEnd', () => {
  it('counts the day of the offence as the first day', () => {
    expect(calculateLimitationEnd('2026-01-01', { count: 60, unit: 'days' })).toBe('2026-03-01');
  });

  it('ends a year on the same day and month, even on a holiday', () => {
    expect(calculateLimitationEnd('2025-05-09', { count: 1, unit: 'years' })).toBe('2026-05-09');
  });

  it('ends a year from 29 February on the last day of February', () => {
    expect(calculateLimitationEnd('2028-02-29', { count: 1, unit: 'years' })).toBe('2029-02-28');
  });
});

describe('validateFineDates', () => {
  it('accepts any offence, decision, receipt and today that are in that order', () => {
    checkProperty(
      fc.property(fc.array(isoDateArbitrary, { minLength: 4, maxLength: 4 }), (dates) => {
        const [offenceDate, decisionDate, receiptDate, today] = dates.sort() as [
          string,
          string,
          string,
          string,
        ];
        expect(validateFineDates({ offenceDate, decisionDate, receiptDate }, today)).toEqual({});
      }),
    );
  });

  it('reports each field that is one day out of order', () => {
    const dates = { decisionDate: '2026-03-02', receiptDate: '2026-03-01', offenceDate: '2026-03-03' };

    expect(validateFineDates(dates, '2026-03-01')).toEqual({
      decisionDate: 'inFuture',
      receiptDate: 'beforeDecision',
      offenceDate: 'afterDecision',
    });
  });
});
