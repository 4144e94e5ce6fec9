import * as fc from 'fast-check';

import { listPlansForYear } from './installments';
import { findNextPayment, listNextPayments } from './nextPayment';
import { getReturnDueDate } from './returnDueDate';
import { buildIncome, buildPayment } from '../../../../dev/sampleBooks/builders';
import { TODAY } from '../../../../test/createTestStore';
import { buildPaymentBooks, buildTimelyPayments, PROFIT_CENTS } from '../../../../test/paymentBooks';
import { addDaysToDate } from '../../dates';
import { sumBy } from '../../money';
import { describeNextPayment, describePaymentShare } from '../figures/nextPaymentFigures';

function findPayment({ profile, payments = [], today = TODAY }) {
  const books = buildPaymentBooks({ expectedProfitCents: PROFIT_CENTS, ...profile }, { payments });
  return findNextPayment(listPlansForYear(books, 2026, today), today);
}

function describePayment(options) {
  return describeNextPayment(findPayment(options), options.today ?? TODAY);
}

function listShareAmounts(payment) {
  return payment.shares.map((share) => [share.plan.jurisdiction, share.amountCents]);
}

describe('findNextPayment', () => {
  test('after three timely payments, the fourth is split between the two agencies', () => {
    const payment = findPayment({ payments: buildTimelyPayments(3) });

    expect(payment).toMatchObject({
      quarter: 4,
      dueDate: '2027-01-15',
      amountCents: 1_368_419,
      minimumCents: 841_051,
      overdueCents: 0,
    });
    expect(listShareAmounts(payment)).toEqual([
      ['federal', 1_068_419],
      ['california', 300_000],
    ]);
  });

  test('someone who starts in September gets one catch-up figure', () => {
    expect(findPayment({ today: '2026-09-01' })).toMatchObject({
      dueDate: '2026-09-15',
      amountCents: 3_905_259,
      minimumCents: 3_514_733,
      overdueCents: 2_553_155,
    });
  });

  test('a California shortfall from June is owed in September', () => {
    const payments = buildTimelyPayments(2).filter(({ amountCents }) => amountCents !== 400_000);

    expect(listShareAmounts(findPayment({ payments, today: '2026-09-01' }))).toEqual([
      ['federal', 1_068_420],
      ['california', 400_000],
    ]);
  });

  test('an installment that is paid ahead is skipped', () => {
    expect(findPayment({ payments: buildTimelyPayments(2), today: '2026-06-15' }).dueDate).toBe('2026-09-15');
  });

  test.each([
    ['2027-01-15', 4, '2027-01-15'],
    ['2027-01-16', null, '2027-04-15'],
  ])('on %s the payment is for quarter %s, due %s', (today, quarter, dueDate) => {
    expect(findPayment({ today })).toMatchObject({ quarter, dueDate, amountCents: 5_273_678 });
  });

  test('once the safe harbor target is paid, the balance is next', () => {
    const profile = { paymentTarget: 'safeHarbor', priorYearTaxCents: 0, californiaPriorYearTaxCents: 0 };

    expect(findPayment({ profile })).toMatchObject({
      quarter: null,
      amountCents: 5_273_678,
      minimumCents: 0,
    });
  });

  test('a federal overpayment does not reduce what California is owed', () => {
    const payments = [buildPayment({ amountCents: 9_000_000 })];

    expect(listShareAmounts(findPayment({ payments, today: '2027-02-01' }))).toEqual([
      ['california', 1_000_000],
    ]);
  });

  test('a fully paid year has no next payment', () => {
    expect(findPayment({ payments: buildTimelyPayments(4) })).toBeNull();
  });

  test('each share is the sum of its steps, and overdue ≤ minimum ≤ amount', () => {
    const dates = fc.nat(500).map((dayCount) => addDaysToDate('2026-01-01', dayCount));
    const payments = fc.array(
      fc
        .record({
          date: dates,
          jurisdiction: fc.constantFrom('federal', 'california'),
          amountCents: fc.integer({ min: 1, max: 1_500_000 }),
        })
        .map(buildPayment),
      { maxLength: 5 },
    );
    const profile = fc.record({ paymentTarget: fc.constantFrom('fullEstimate', 'safeHarbor') });
    fc.assert(
      fc.property(fc.record({ profile, payments, today: dates }), (options) => {
        const payment = findPayment(options);
        for (const share of payment?.shares ?? []) {
          const { steps } = describePaymentShare(payment, share);
          expect(sumBy(steps, (step) => step.amountCents)).toBe(share.amountCents);
          expect(share.overdueCents).toBeLessThanOrEqual(share.minimumCents);
          expect(share.minimumCents).toBeLessThanOrEqual(share.amountCents);
        }
      }),
    );
  });
});

describe('describeNextPayment', () => {
  test('with every earlier installment on time, the minimum avoids a penalty', () => {
    expect(describePayment({ payments: buildTimelyPayments(3) })).toMatchObject({
      label: 'Pay by Fri, Jan 15 to owe nothing in April',
      caption: 'At least $8,410.51 avoids a penalty',
    });
  });

  test('the safe harbor target does not promise to owe nothing in April', () => {
    const options = { profile: { paymentTarget: 'safeHarbor' }, payments: buildTimelyPayments(3) };

    expect(describePayment(options).label).toBe('Pay by Fri, Jan 15');
  });

  test('with an overdue installment, no amount avoids a penalty', () => {
    expect(describePayment({})).toMatchObject({
      label: 'Pay by Fri, Jan 15 to cover your 2026 tax',
      caption: '$35,147.33 is overdue, so pay that now to limit a penalty. The minimum in all is $47,463.10.',
    });
  });

  test('with an installment that was paid late, no amount avoids a penalty', () => {
    const payments = buildTimelyPayments(3).map((payment) => ({ ...payment, date: '2026-09-15' }));

    expect(describePayment({ payments }).caption).toBe(
      'At least $8,410.51 avoids adding to a penalty for paying late',
    );
  });

  test('after the return’s due date, the balance is in the past tense', () => {
    expect(describePayment({ today: '2027-04-16' }).label).toBe('Balance that was due Apr 15, 2027');
  });
});

describe('listNextPayments', () => {
  const income = [buildIncome({ amountCents: PROFIT_CENTS }), buildIncome({ date: '2027-01-05' })];

  function listPeriods(payments, today) {
    const books = buildPaymentBooks({}, { income, payments });
    return listNextPayments(books, today).map(({ year, quarter, dueDate }) => [year, quarter, dueDate]);
  }

  test('in January the previous year’s last installment comes first', () => {
    expect(listPeriods([], TODAY)).toEqual([[2026, 4, '2027-01-15']]);
  });

  test('once the previous year is paid, the new year’s first installment is next', () => {
    expect(listPeriods(buildTimelyPayments(4), TODAY)).toEqual([[2027, 1, '2027-04-15']]);
  });

  test('a balance and an installment with one due date are both listed', () => {
    expect(listPeriods([], '2027-01-16')).toEqual([
      [2026, null, '2027-04-15'],
      [2027, 1, '2027-04-15'],
    ]);
  });

  test('a balance is dropped after the return’s due date', () => {
    expect(listPeriods([], '2027-04-16')).toEqual([[2027, 2, '2027-06-15']]);
  });

  test('January of a year without rates still shows the previous year', () => {
    expect(listPeriods([], '2028-01-17')).toEqual([[2027, 4, '2028-01-18']]);
  });

  test('empty books have no next payment', () => {
    expect(listNextPayments(buildPaymentBooks({}, { income: [] }), TODAY)).toEqual([]);
  });
});

test.each([
  [2026, '2027-04-15'],
  [2027, '2028-04-18'],
  [2021, '2022-04-18'],
  [2017, '2018-04-17'],
])('the %i return is due %s', (taxYear, dueDate) => {
  expect(getReturnDueDate(taxYear)).toBe(dueDate);
});
