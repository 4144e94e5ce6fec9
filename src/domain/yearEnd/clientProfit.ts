import { listEntriesInYear, type Books } from '../ledger/books';
import { getCategory } from '../ledger/categories';
import { computeExpenseDeduction } from '../ledger/deductions';
import { computeTripDeduction } from '../ledger/mileage';
import { getProfile } from '../ledger/profile';
import type { Client } from '../ledger/records';
import { sumBy, type Cents } from '../money';

export interface ProfitTotals {
  incomeCents: Cents;
  /** The business share of the amounts spent, deductible or not. */
  expenseCents: Cents;
  mileageDeductionCents: Cents;
}

export interface ClientProfit extends ProfitTotals {
  client: Client;
  entryCount: number;
}

export function computeProfit({ incomeCents, expenseCents, mileageDeductionCents }: ProfitTotals): Cents {
  return incomeCents - expenseCents - mileageDeductionCents;
}

export function sumProfitTotals(totals: readonly ProfitTotals[]): ProfitTotals {
  return {
    incomeCents: sumBy(totals, (total) => total.incomeCents),
    expenseCents: sumBy(totals, (total) => total.expenseCents),
    mileageDeductionCents: sumBy(totals, (total) => total.mileageDeductionCents),
  };
}

function compareByProfit(left: ClientProfit, right: ClientProfit): number {
  return (
    Math.sign(right.entryCount) - Math.sign(left.entryCount) ||
    computeProfit(right) - computeProfit(left) ||
    left.client.name.localeCompare(right.client.name)
  );
}

/** Returns every client, most profitable first. Clients without an entry in `year` come last. */
export function listClientProfits(books: Books, year: number): ClientProfit[] {
  const profile = getProfile(books.profile, year);
  const profitsById = new Map<string | null, ClientProfit>(
    [...books.clients.values()].map((client) => [
      client.id,
      { client, entryCount: 0, incomeCents: 0, expenseCents: 0, mileageDeductionCents: 0 },
    ]),
  );
  function addEntry(clientId: string | null, field: keyof ProfitTotals, amountCents: Cents): void {
    const profit = profitsById.get(clientId);
    if (!profit) return;
    profit[field] += amountCents;
    profit.entryCount += 1;
  }

  for (const payment of listEntriesInYear(books.income, year)) {
    addEntry(payment.clientId, 'incomeCents', payment.amountCents);
  }
  for (const expense of listEntriesInYear(books.expenses, year)) {
    const category = getCategory(books.categories, expense.categoryId);
    addEntry(
      expense.clientId,
      'expenseCents',
      computeExpenseDeduction(expense, category, profile).businessCents,
    );
  }
  for (const trip of listEntriesInYear(books.trips, year)) {
    addEntry(trip.clientId, 'mileageDeductionCents', computeTripDeduction(trip, profile.vehicleMethod));
  }
  return [...profitsById.values()].sort(compareByProfit);
}
