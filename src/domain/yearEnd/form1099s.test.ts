import { form1099Schema, listPayerTotals } from './form1099s';
import { buildIncome, buildPayer } from '../../../dev/sampleBooks/builders';
import { createBooks } from '../ledger/books';

function listTotals({ year = 2026, amounts, forms = {} }) {
  const payer = buildPayer('Acme Studio', forms);
  const income = amounts.map((amountCents) => buildIncome({ date: `${year}-03-02`, amountCents }));
  return listPayerTotals(createBooks({ payers: [payer], income }), year);
}

test.each([
  [2025, 59_999, 'belowThreshold'],
  [2025, 60_000, 'expected'],
  [2026, 59_999, 'belowThreshold'],
  [2026, 60_000, 'optional'],
  [2026, 199_999, 'optional'],
  [2026, 200_000, 'expected'],
  [2027, 209_999, 'optional'],
  [2027, 210_000, 'expected'],
  [2022, 60_000, 'expected'],
])('in %i, a payer of %i cents is in group %s', (year, amountCents, group) => {
  expect(listTotals({ year, amounts: [amountCents] })).toMatchObject([{ group }]);
});

test('payments are summed, net of refunds', () => {
  expect(listTotals({ amounts: [150_000, 60_000, -20_000] })).toMatchObject([
    { incomeCents: 190_000, group: 'optional' },
  ]);
});

test('a payer marked as expected is expected at any amount', () => {
  const forms = { 2026: { status: 'expected', amountCents: null } };
  expect(listTotals({ amounts: [100], forms })).toMatchObject([{ group: 'expected' }]);
});

test('a form for another year does not count', () => {
  const forms = { 2025: { status: 'received', amountCents: 70_000 } };
  expect(listTotals({ amounts: [70_000], forms })).toMatchObject([
    { group: 'optional', differenceCents: null },
  ]);
});

test('the difference is the form minus the books', () => {
  const forms = { 2026: { status: 'received', amountCents: 65_000 } };
  expect(listTotals({ amounts: [70_000], forms })).toMatchObject([
    { group: 'received', differenceCents: -5000 },
  ]);
});

test('a payer without income is listed only when its form has an amount', () => {
  expect(listTotals({ amounts: [] })).toEqual([]);
  const forms = { 2026: { status: 'received', amountCents: 65_000 } };
  expect(listTotals({ amounts: [], forms })).toMatchObject([{ incomeCents: 0, differenceCents: 65_000 }]);
});

test('income whose payer record is missing is still listed', () => {
  const books = createBooks({ income: [buildIncome({ payerId: 'missing' })] });
  expect(listPayerTotals(books, 2026)).toMatchObject([
    { payer: { name: 'Unknown payer' }, incomeCents: 100_000 },
  ]);
});

test('the amount is validated only for a received form', () => {
  expect(() => form1099Schema.validateSync({ status: 'received', amount: '-5' })).toThrow(
    'Amount on the form can’t be negative.',
  );
  expect(form1099Schema.isValidSync({ status: 'expected', amount: '-5' })).toBe(true);
});
