import { createLlcPayload, listLlcCharges } from './llcCharges';
import { buildExpense, buildIncome } from '../../../../dev/sampleBooks/builders';
import { TODAY } from '../../../../test/createTestStore';
import { createBooks } from '../../ledger/books';
import { createProfile } from '../../ledger/profile';
import { getYearEstimate } from '../yearEstimate';

function listCharges(year, profileValues = {}, records = {}) {
  const profile = createProfile(year, {
    isCaliforniaResident: true,
    isCaliforniaLlc: true,
    ...profileValues,
  });
  return listLlcCharges(getYearEstimate(createBooks({ profile: [profile], ...records }), year, TODAY));
}

test.each([{ isCaliforniaLlc: false }, { isCaliforniaResident: false }])('%j has no charges', (profile) => {
  expect(listCharges(2026, profile)).toEqual([]);
});

test('the tax is due in April and the fee on the first business day from June 15', () => {
  expect(listCharges(2025)).toMatchObject([
    { categoryId: 'llcAnnualTax', amountCents: 80_000, dueDate: '2025-04-15' },
    { categoryId: 'llcFee', amountCents: 0, dueDate: '2025-06-16' },
  ]);
});

test.each([
  [2026, 80_000],
  [2027, 40_000],
])('an LLC formed in %i owes %i cents, on a date that the books cannot give', (year, amountCents) => {
  expect(listCharges(year, { isFirstLlcYear: true })[0]).toMatchObject({ amountCents, dueDate: null });
});

test.each([
  [24_999_999, 0],
  [25_000_000, 90_000],
  [50_000_000, 250_000],
  [500_000_000, 1_179_000],
  [-100, 0],
])('receipts of %i cents owe a fee of %i cents, whatever the profit', (amountCents, feeCents) => {
  const records = {
    income: [buildIncome({ amountCents })],
    expenses: [buildExpense({ amountCents: 24_000_000 })],
  };

  expect(listCharges(2026, {}, records)[1].amountCents).toBe(feeCents);
});

test('only that year’s expenses in the charge’s category record it', () => {
  const expenses = [
    buildExpense({ categoryId: 'llcAnnualTax', amountCents: 50_000 }),
    buildExpense({ categoryId: 'llcAnnualTax', amountCents: 80_000, date: '2025-04-15' }),
    buildExpense({ categoryId: 'licenses', amountCents: 80_000 }),
  ];

  expect(listCharges(2026, {}, { expenses })[0]).toMatchObject({
    recordedCents: 50_000,
    outstandingCents: 30_000,
  });
});

test.each([
  [2027, '2027-01-11'],
  [2026, '2026-04-15'],
])('the proposed expense for %i is dated %s', (year, date) => {
  expect(createLlcPayload(listCharges(year)[0], year, TODAY)).toMatchObject({ date, amountCents: 80_000 });
});
