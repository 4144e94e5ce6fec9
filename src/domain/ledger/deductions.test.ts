import { getCategory, getScheduleCLine } from './categories';
import { computeExpenseDeduction } from './deductions';

const STANDARD_MILEAGE = { vehicleMethod: 'standardMileage', vehicleBusinessUsePct: 100 };
const ACTUAL_COSTS = { vehicleMethod: 'actualCosts', vehicleBusinessUsePct: 70 };
const USER_CATEGORIES = new Map([['washes', { id: 'washes', name: 'Car washes', lineId: 'carAndTruck' }]]);

function deductHundredDollars(categoryId, vehicleSettings, businessUsePct = 100) {
  const expense = { amountCents: 10_000, businessUsePct };
  return computeExpenseDeduction(expense, getCategory(USER_CATEGORIES, categoryId), vehicleSettings)
    .deductibleCents;
}

test.each([
  ['supplies', 10_000],
  ['meals', 5000],
  ['entertainment', 0],
  ['parking', 10_000],
  ['fuel', 0],
  ['carRepairs', 0],
  ['carInsurance', 0],
  ['washes', 0],
])('under standard mileage, $100 of %s deducts %i cents', (categoryId, expectedCents) => {
  expect(deductHundredDollars(categoryId, STANDARD_MILEAGE)).toBe(expectedCents);
});

test.each([
  ['fuel', 7000],
  ['parking', 10_000],
])('under actual costs at 70%%, $100 of %s deducts %i cents', (categoryId, expectedCents) => {
  expect(deductHundredDollars(categoryId, ACTUAL_COSTS)).toBe(expectedCents);
});

test('an expense’s own business use replaces the vehicle’s share', () => {
  expect(deductHundredDollars('fuel', ACTUAL_COSTS, 40)).toBe(4000);
});

test('the meals limit applies after business use', () => {
  expect(deductHundredDollars('meals', STANDARD_MILEAGE, 60)).toBe(3000);
});

test.each([
  ['software', 2024, '27a'],
  ['software', 2025, '27b'],
  ['interest', 2025, '16b'],
  ['interest', 2026, '16c'],
  ['interest', 2027, '16c'],
  ['deleted', 2026, '27b'],
])('category %s is in %i on line %s', (categoryId, year, expectedLine) => {
  expect(getScheduleCLine(categoryId, year)).toBe(expectedLine);
});
