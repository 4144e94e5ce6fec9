import * as fc from 'fast-check';

import { listPlansForYear } from './installments';
import { buildIncome, buildPayment } from '../../../../dev/sampleBooks/builders';
import { TODAY } from '../../../../test/createTestStore';
import { buildPaymentBooks } from '../../../../test/paymentBooks';
import { sumBy } from '../../money';
import { FILING_STATUSES } from '../rates/types';

function getCaliforniaPlan({ profile, payments = [], today = TODAY } = {}) {
  const records = {
    payments: payments.map((values) => buildPayment({ jurisdiction: 'california', ...values })),
  };
  const books = buildPaymentBooks({ expectedProfitCents: 16_648_359, ...profile }, records);
  return listPlansForYear(books, 2026, today)[1];
}

function listValues(plan, name) {
  return plan.installments.map((installment) => installment[name]);
}

test('a $10,000 California estimate with no prior year requires $2,700, $3,600, $0 and $2,700', () => {
  const plan = getCaliforniaPlan();

  expect(listValues(plan, 'requiredCents')).toEqual([270_000, 360_000, 0, 270_000]);
  expect(listValues(plan, 'amountCents')).toEqual([300_000, 400_000, 0, 300_000]);
});

test('federal installments are equal to within a cent', () => {
  const [plan] = listPlansForYear(buildPaymentBooks(), 2026, TODAY);

  expect(listValues(plan, 'amountCents')).toEqual([1_068_420, 1_068_419, 1_068_420, 1_068_419]);
});

test('the safe harbor target shows the required amounts', () => {
  const plan = getCaliforniaPlan({ profile: { paymentTarget: 'safeHarbor' } });

  expect(listValues(plan, 'amountCents')).toEqual([270_000, 360_000, 0, 270_000]);
});

test('amounts are net of withholding', () => {
  const plan = getCaliforniaPlan({ profile: { californiaWithholdingCents: 400_000 } });

  expect(listValues(plan, 'amountCents')).toEqual([180_000, 240_000, 0, 180_000]);
  expect(listValues(plan, 'requiredCents')).toEqual([150_000, 200_000, 0, 150_000]);
});

test.each([
  ['2027-01-15', 'upcoming'],
  ['2027-01-16', 'overdue'],
])('on %s the installment due January 15 is %s', (today, status) => {
  expect(getCaliforniaPlan({ today }).installments[3].status).toBe(status);
});

test.each([
  [269_999, 'overdue'],
  [270_000, 'paid'],
])('a payment of %i cents against a required $2,700 is %s', (amountCents, status) => {
  expect(getCaliforniaPlan({ payments: [{ amountCents }] }).installments[0].status).toBe(status);
});

test('an overpayment carries forward without changing the shares', () => {
  const plan = getCaliforniaPlan({ payments: [{ amountCents: 650_000 }] });

  expect(listValues(plan, 'status')).toEqual(['paid', 'paid', 'notRequired', 'upcoming']);
  expect(listValues(plan, 'paidCents')).toEqual([650_000, 0, 0, 0]);
  expect(listValues(plan, 'amountCents')).toEqual([300_000, 400_000, 0, 300_000]);
  expect(listValues(plan, 'isLate')).toEqual([false, false, false, false]);
});

test('a payment clears the oldest shortfall first, which is then late', () => {
  const plan = getCaliforniaPlan({ payments: [{ quarter: 2, date: '2026-06-15', amountCents: 360_000 }] });

  expect(listValues(plan, 'status')).toEqual(['paid', 'overdue', 'notRequired', 'upcoming']);
  expect(listValues(plan, 'isLate')).toEqual([true, true, false, false]);
});

test('payments for another year or jurisdiction do not count', () => {
  const plan = getCaliforniaPlan({ payments: [{ taxYear: 2025 }, { jurisdiction: 'federal' }] });

  expect(plan).toMatchObject({ paidCents: 0, balanceCents: 1_000_000 });
});

test('payments and withholding above the tax give a negative balance', () => {
  const plan = getCaliforniaPlan({
    profile: { californiaWithholdingCents: 950_000 },
    payments: [{ amountCents: 80_000 }],
  });

  expect(plan.balanceCents).toBe(-30_000);
});

test('a tax under the floor is never overdue', () => {
  const books = buildPaymentBooks({}, { income: [buildIncome({ amountCents: 500_000 })] });
  const [plan] = listPlansForYear(books, 2026, TODAY);

  expect(listValues(plan, 'status')).toEqual(['notRequired', 'notRequired', 'notRequired', 'notRequired']);
  expect(listValues(plan, 'amountCents')).toEqual([17_662, 17_662, 17_662, 17_662]);
});

test('a non-resident has only a federal plan', () => {
  const plans = listPlansForYear(buildPaymentBooks({ isCaliforniaResident: false }), 2026, TODAY);

  expect(plans.map((plan) => plan.jurisdiction)).toEqual(['federal']);
});

test('installments sum to the annual amounts, and the minimum never exceeds the target', () => {
  const profiles = fc.record({
    filingStatus: fc.constantFrom(...FILING_STATUSES),
    paymentTarget: fc.constantFrom('fullEstimate', 'safeHarbor'),
    federalWithholdingCents: fc.nat(2_000_000),
    californiaWithholdingCents: fc.nat(500_000),
    priorYearTaxCents: fc.option(fc.nat(9_000_000)),
    californiaPriorYearTaxCents: fc.option(fc.nat(2_000_000)),
  });
  fc.assert(
    fc.property(profiles, fc.nat(200_000_000), (profile, amountCents) => {
      const books = buildPaymentBooks(profile, { income: [buildIncome({ amountCents })] });
      for (const { installments, safeHarbor, balanceCents } of listPlansForYear(books, 2026, TODAY)) {
        const annualCents =
          profile.paymentTarget === 'safeHarbor' ? safeHarbor.requiredCents : Math.max(0, balanceCents);
        expect(sumBy(installments, (row) => row.amountCents)).toBe(annualCents);
        expect(sumBy(installments, (row) => row.requiredCents)).toBe(safeHarbor.requiredCents);
        expect(installments.filter((row) => row.outstandingRequiredCents > row.outstandingCents)).toEqual([]);
      }
    }),
  );
});
