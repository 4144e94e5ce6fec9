import { getPriorYear } from './priorYear';
import { buildExpense, buildIncome } from '../../../../dev/sampleBooks/builders';
import { TODAY } from '../../../../test/createTestStore';
import { createBooks } from '../../ledger/books';
import { createProfile } from '../../ledger/profile';

function getPriorYearOf2027({ profile2026, profile2027, date = '2026-03-31', jurisdiction, ...records }) {
  const books = createBooks({
    profile: [createProfile(2026, profile2026), ...(profile2027 ? [createProfile(2027, profile2027)] : [])],
    income: [buildIncome({ date, amountCents: 8_000_000 })],
    ...records,
  });
  return getPriorYear(books, 2027, jurisdiction ?? 'federal', TODAY);
}

test('the 2027 safe harbor uses the 2026 books, never the prior-year tax entered for 2026', () => {
  const profile2026 = { priorYearTaxCents: 123_400, priorYearAgiCents: 20_000_000 };

  expect(getPriorYearOf2027({ profile2026 })).toMatchObject({
    origin: 'computed',
    taxCents: 1_664_746,
    agiCents: 7_434_818,
  });
});

test('a year with no entries is unknown, even with a prior-year tax entered for it', () => {
  expect(getPriorYearOf2027({ profile2026: { priorYearTaxCents: 123_400 }, income: [] })).toEqual({
    origin: 'unknown',
  });
});

test('the entered tax wins over the books, and takes a missing AGI from them', () => {
  expect(getPriorYearOf2027({ profile2027: { priorYearTaxCents: 0 } })).toMatchObject({
    origin: 'entered',
    taxCents: 0,
    agiCents: 7_434_818,
  });
});

test('California uses its own tax, not the federal entry', () => {
  const priorYear = getPriorYearOf2027({
    jurisdiction: 'california',
    profile2026: { isCaliforniaResident: true },
    profile2027: { isCaliforniaResident: true, priorYearTaxCents: 900_000 },
  });

  expect(priorYear).toMatchObject({ origin: 'computed', taxCents: 261_297 });
});

test('California is unknown for someone who lived elsewhere that year', () => {
  const profile2027 = { isCaliforniaResident: true };

  expect(getPriorYearOf2027({ jurisdiction: 'california', profile2027 })).toEqual({ origin: 'unknown' });
});

test.each([
  [null, 'unconfirmed'],
  [true, 'computed'],
  [false, 'unknown'],
])('books that start in April, with the answer %s, are %s', (arePriorYearBooksComplete, origin) => {
  const priorYear = getPriorYearOf2027({ date: '2026-04-01', profile2027: { arePriorYearBooksComplete } });

  expect(priorYear.origin).toBe(origin);
});

test('books with expenses but no income are unconfirmed, not a tax of zero', () => {
  expect(getPriorYearOf2027({ income: [], expenses: [buildExpense()] }).origin).toBe('unconfirmed');
});

test('books without wages are unconfirmed when this year has wages', () => {
  expect(getPriorYearOf2027({ profile2027: { w2WagesCents: 5_000_000 } }).origin).toBe('unconfirmed');
});
