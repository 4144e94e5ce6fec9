import { listPlansForYear } from './installments';
import {
  getDefaultPaymentPeriod,
  listPastInstallments,
  needsEarlierPayments,
  paymentFormSchema,
  toEarlierPayments,
} from './paymentForm';
import { buildPayment } from '../../../../dev/sampleBooks/builders';
import { TODAY } from '../../../../test/createTestStore';
import { buildPaymentBooks, buildTimelyPayments } from '../../../../test/paymentBooks';

describe('getDefaultPaymentPeriod', () => {
  test.each([2026, 2027])(
    'on 2027-01-11, with %i shown, a payment is for the fourth quarter of 2026',
    (year) => {
      expect(getDefaultPaymentPeriod(buildPaymentBooks(), year, TODAY)).toEqual({
        taxYear: 2026,
        quarter: 4,
        jurisdiction: 'federal',
      });
    },
  );

  test.each([
    ['empty books', { income: [] }, 2027, TODAY, 2026, 4],
    ['a paid fourth quarter', { payments: buildTimelyPayments(4) }, 2027, TODAY, 2027, 1],
    ['late January', {}, 2027, '2027-01-31', 2026, 4],
    ['February', {}, 2027, '2027-02-01', 2027, 1],
    ['an earlier year shown', {}, 2025, TODAY, 2025, 4],
    ['a due date', {}, 2026, '2026-06-15', 2026, 2],
  ])('with %s', (_name, records, displayedYear, today, taxYear, quarter) => {
    const period = getDefaultPaymentPeriod(buildPaymentBooks({}, records), displayedYear, today);

    expect(period).toMatchObject({ taxYear, quarter });
  });

  test('once the IRS is paid, the payment is for California', () => {
    const books = buildPaymentBooks({}, { payments: [buildPayment({ amountCents: 4_273_678 })] });

    expect(getDefaultPaymentPeriod(books, 2026, TODAY)).toEqual({
      taxYear: 2026,
      quarter: 4,
      jurisdiction: 'california',
    });
  });
});

test('a payment dated before its tax year is rejected', () => {
  expect(() => paymentFormSchema.validateSync({ amount: '5', taxYear: 2027, date: '2026-12-31' })).toThrow(
    'A payment for 2027 can’t be dated before that year began.',
  );
});

test.each([
  ['2026-04-15', [], false],
  ['2026-09-01', [], true],
  ['2026-09-01', [buildPayment()], false],
])('on %s with payments %j, asking for earlier payments is %s', (today, payments, expected) => {
  expect(needsEarlierPayments(listPlansForYear(buildPaymentBooks({}, { payments }), 2026, today))).toBe(
    expected,
  );
});

test('earlier payments skip California’s third quarter and are dated on their due dates', () => {
  const installments = listPastInstallments(listPlansForYear(buildPaymentBooks(), 2026, TODAY)[1], TODAY);
  const amounts = { californiaQuarter1: '0', californiaQuarter2: '1,200.50' };

  expect(installments.map(({ quarter }) => quarter)).toEqual([1, 2]);
  expect(toEarlierPayments(installments, amounts, () => 'id')).toEqual([
    {
      id: 'id',
      taxYear: 2026,
      jurisdiction: 'california',
      quarter: 2,
      date: '2026-06-15',
      amountCents: 120_050,
    },
  ]);
});
