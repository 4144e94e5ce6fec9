import { computeHomeOfficeDeduction } from './homeOffice';

test.each([
  ['$5 a square foot', 140, 12, 9_000_000, 70_000],
  ['at most 300 square feet', 350, 12, 9_000_000, 150_000],
  ['capped before it is prorated', 400, 7, 9_000_000, 87_500],
  ['limited to the tentative profit', 300, 12, 42_000, 42_000],
  ['zero in a year with a loss', 300, 12, -100, 0],
])('the deduction is %s', (_rule, squareFeet, monthCount, profitCents, expectedCents) => {
  expect(computeHomeOfficeDeduction({ squareFeet, monthCount }, profitCents).deductionCents).toBe(
    expectedCents,
  );
});
