import * as fc from 'fast-check';

import { BUNDLED_PARAMS, SPEC_PARAMS } from '../../../../test/factories/content';
import { checkProperty, isoDateArbitrary } from '../../../../test/support/checkProperty';
import { addDaysToDate } from '../../../utils/dates';
import { calculateFine, type FineInput } from '../calculateFine';
import { getPaymentState } from '../getPaymentState';

function calculateOnDate(date: string, overrides: Partial<FineInput> = {}, params = BUNDLED_PARAMS) {
  return calculateFine({ amountRubles: 5000, decisionDate: date, receiptDate: date, ...overrides }, params);
}

describe('calculateFine', () => {
  it('moves no deadline without a calendar', () => {
    expect(calculateOnDate('2026-03-01', {}, SPEC_PARAMS)).toMatchObject({
      discountedKopecks: 375_000,
      discountDeadline: { unadjustedDate: '2026-03-21', adjustedDate: '2026-03-21' },
      effectiveDate: '2026-03-12',
      paymentDeadline: { unadjustedDate: '2026-05-11', adjustedDate: '2026-05-11' },
      isOutsideCalendar: false,
    });
  });

  it.each([
    ['2026-11-04', '2026-11-14', '2026-11-16', '2026-11-17'],
    ['2025-12-30', '2026-01-09', '2026-01-12', '2026-01-13'],
  ])(
    'takes effect the day after the moved appeal term of a copy received on %s',
    (date, unadjustedDate, adjustedDate, effectiveDate) => {
      expect(calculateOnDate(date)).toMatchObject({
        appealDeadline: { unadjustedDate, adjustedDate },
        effectiveDate,
      });
    },
  );

  it('counts the discount from the decision and the appeal from the receipt', () => {
    const result = calculateOnDate('2026-03-02', { receiptDate: '2026-03-16' });

    expect(result.discountDeadline.adjustedDate).toBe('2026-04-01');
    expect(result.appealDeadline.adjustedDate).toBe('2026-03-26');
  });

  it.each([
    [750, 56_250],
    [1, 75],
    [10_000_000, 750_000_000],
  ])('discounts %d rubles to %d kopecks', (amountRubles, kopecks) => {
    expect(calculateOnDate('2026-03-01', { amountRubles }).discountedKopecks).toBe(kopecks);
  });

  it.each([
    [300, 1000],
    [500, 1000],
    [501, 1002],
  ])('fines the non-payment of %d rubles with %d', (amountRubles, fineRubles) => {
    expect(calculateOnDate('2026-03-01', { amountRubles }).nonPaymentFineRubles).toBe(fineRubles);
  });

  it.each([
    ['2025-01-01', {}, 'available'],
    ['2024-12-31', {}, 'earlierRules'],
    ['2025-02-01', { offenceDate: '2024-12-31' }, 'earlierRules'],
    ['2025-02-01', { isDiscountExcluded: true }, 'excluded'],
  ])('gives a decision of %s with %j the discount status %s', (date, overrides, discountStatus) => {
    expect(calculateOnDate(date, overrides)).toMatchObject({
      discountStatus,
      discountedKopecks: discountStatus === 'available' ? 375_000 : null,
    });
  });

  it('counts payment for a foreign vehicle from the day of issue, whenever the copy came', () => {
    expect(
      calculateOnDate('2026-04-01', { receiptDate: '2026-04-20', isForeignVehicle: true }),
    ).toMatchObject({
      effectiveDate: '2026-04-01',
      paymentDeadline: { unadjustedDate: '2026-05-31', adjustedDate: '2026-06-01' },
    });
  });

  it('flags a deadline that a known day off moves into an unknown year', () => {
    expect(calculateOnDate('2027-10-21')).toMatchObject({
      paymentDeadline: { unadjustedDate: '2028-01-01', adjustedDate: '2028-01-10' },
      isOutsideCalendar: true,
    });
  });

  it('never gives an earlier payment deadline for a later receipt', () => {
    checkProperty(
      fc.property(isoDateArbitrary, fc.nat(90), (date, delayDays) => {
        const delayed = calculateOnDate(date, { receiptDate: addDaysToDate(date, delayDays) });
        return delayed.paymentDeadline.adjustedDate >= calculateOnDate(date).paymentDeadline.adjustedDate;
      }),
    );
  });

  it('keeps the appeal, the effective date, the discount and payment in that order', () => {
    checkProperty(
      fc.property(isoDateArbitrary, (date) => {
        const { appealDeadline, effectiveDate, discountDeadline, paymentDeadline } = calculateOnDate(date);
        const dates = [
          date,
          appealDeadline.adjustedDate,
          effectiveDate,
          discountDeadline.adjustedDate,
          paymentDeadline.adjustedDate,
        ];
        expect([...dates].sort()).toEqual(dates);
      }),
    );
  });
});

describe('getPaymentState', () => {
  it.each([
    ['2026-03-31', { kind: 'discount', daysLeft: 0 }],
    ['2026-04-01', { kind: 'payable', daysLeft: 41 }],
    ['2026-05-12', { kind: 'payable', daysLeft: 0 }],
    ['2026-05-13', { kind: 'overdue', sinceDate: '2026-05-13', isEnforcementExpired: false }],
    ['2028-03-12', { kind: 'overdue', sinceDate: '2026-05-13', isEnforcementExpired: false }],
    ['2028-03-13', { kind: 'overdue', sinceDate: '2026-05-13', isEnforcementExpired: true }],
  ])('on %s is %j for a decision of 1 March 2026', (today, state) => {
    expect(getPaymentState(calculateOnDate('2026-03-01'), today)).toEqual(state);
  });

  it('is never "discount" for an excluded part', () => {
    const calculation = calculateOnDate('2026-03-01', { isDiscountExcluded: true });

    expect(getPaymentState(calculation, '2026-03-01').kind).toBe('payable');
  });
});
