import { compareScheduleC, compareTax, computeChangePercent } from './comparison';
import { buildExpense, buildIncome } from '../../../dev/sampleBooks/builders';
import { TODAY } from '../../../test/createTestStore';
import { createBooks } from '../ledger/books';
import { createProfile } from '../ledger/profile';
import { getYearEstimate } from '../tax/yearEstimate';

function estimateYears(records, year) {
  const books = createBooks(records);
  return [getYearEstimate(books, year, TODAY), getYearEstimate(books, year - 1, TODAY)];
}

function listAmounts(lines) {
  return lines.map((line) => [line.lineNumber, line.currentCents, line.previousCents]);
}

test('a line of only one year is zero in the other, and lines are in form order', () => {
  const records = {
    income: [buildIncome({ date: '2025-02-01' }), buildIncome({ date: '2026-02-01', amountCents: 150_000 })],
    expenses: [
      buildExpense({ date: '2025-02-01', categoryId: 'meals' }),
      buildExpense({ date: '2026-02-01', categoryId: 'travel' }),
      buildExpense({ date: '2026-02-01', categoryId: 'advertising' }),
    ],
  };
  expect(listAmounts(compareScheduleC(...estimateYears(records, 2026)))).toEqual([
    ['1', 150_000, 100_000],
    ['8', 4500, 0],
    ['24a', 4500, 0],
    ['24b', 0, 2250],
    ['31', 141_000, 97_750],
  ]);
});

test('a line that was renumbered is one row, with the current number', () => {
  const expenses = ['2024-02-01', '2025-02-01'].map((date) => buildExpense({ date, categoryId: 'software' }));
  expect(listAmounts(compareScheduleC(...estimateYears({ expenses }, 2025)))).toContainEqual([
    '27b',
    4500,
    4500,
  ]);
});

test('a year in progress is compared so far, not projected', () => {
  const lines = compareScheduleC(...estimateYears({ income: [buildIncome({ date: '2027-01-05' })] }, 2027));
  expect(listAmounts(lines)).toContainEqual(['31', 100_000, 0]);
});

test.each([
  [true, 'California tax'],
  [false, 'Total federal tax'],
])('with previous California residency %s, the last tax line is %s', (isCaliforniaResident, label) => {
  const profile = [
    createProfile(2025, { isCaliforniaResident }),
    createProfile(2026, { isCaliforniaResident: true }),
  ];
  expect(compareTax(...estimateYears({ profile }, 2026)).pop().label).toBe(label);
});

test.each([
  [150, 100, 50],
  [25, 100, 75],
  [100, 0, null],
  [100, -100, null],
])('a change to %i from %i is %s percent', (currentCents, previousCents, percent) => {
  expect(computeChangePercent({ currentCents, previousCents })).toBe(percent);
});
