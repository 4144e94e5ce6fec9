import { computeProfit, listClientProfits } from './clientProfit';
import { buildExpense, buildIncome, buildTrip } from '../../../dev/sampleBooks/builders';
import { createBooks } from '../ledger/books';
import { createProfile } from '../ledger/profile';

const CLIENTS = ['acme', 'birch', 'cedar'].map((id) => ({ id, name: id }));

function listProfits(records) {
  return listClientProfits(createBooks({ clients: CLIENTS, ...records }), 2026);
}

test('profit is income minus the business share of expenses and the mileage deduction', () => {
  const [profit] = listProfits({
    income: [buildIncome({ clientId: 'acme', amountCents: 100_000 })],
    expenses: [
      buildExpense({ clientId: 'acme', amountCents: 10_000, businessUsePct: 60 }),
      buildExpense({ clientId: 'acme', amountCents: 4000, categoryId: 'meals' }),
    ],
    trips: ['2026-06-30', '2026-07-01'].map((date) => buildTrip({ clientId: 'acme', date })),
  });
  expect(profit).toMatchObject({ incomeCents: 100_000, expenseCents: 10_000, mileageDeductionCents: 1485 });
  expect(computeProfit(profit)).toBe(88_515);
});

test('untagged entries and other years are not counted', () => {
  const income = [buildIncome(), buildIncome({ clientId: 'acme', date: '2025-12-31' })];
  expect(listProfits({ income }).map((profit) => profit.entryCount)).toEqual([0, 0, 0]);
});

test('trips cost nothing under actual vehicle costs', () => {
  const profile = [createProfile(2026, { vehicleMethod: 'actualCosts' })];
  const [profit] = listProfits({ profile, trips: [buildTrip({ clientId: 'acme' })] });
  expect(profit).toMatchObject({ entryCount: 1, mileageDeductionCents: 0 });
});

test('a loss ranks below a profit and above a client without entries', () => {
  const profits = listProfits({
    income: [buildIncome({ clientId: 'cedar' })],
    expenses: [buildExpense({ clientId: 'birch' })],
  });
  expect(profits.map((profit) => profit.client.id)).toEqual(['cedar', 'birch', 'acme']);
});
