// What the user entered before, most recent first, for form suggestions and recognition hints.
import type { IsoDate } from '../dates';
import { memoizeByIdentity } from '../memoize';
import { normalizeName } from '../text';
import type { Books } from './books';
import type { Expense, Income, Trip } from './records';

interface ConfirmedEntry {
  date: IsoDate;
  confirmedAt: number;
}

export function compareNewestFirst(left: ConfirmedEntry, right: ConfirmedEntry): number {
  if (left.date === right.date) return right.confirmedAt - left.confirmedAt;
  return left.date < right.date ? 1 : -1;
}

/** Returns the latest entry for each non-empty key, newest first. */
function indexLatest<Item extends ConfirmedEntry>(
  items: Iterable<Item>,
  getKey: (item: Item) => string,
): ReadonlyMap<string, Item> {
  const latestByRawKey = new Map<string, Item>();
  for (const item of items) {
    const latest = latestByRawKey.get(getKey(item));
    if (!latest || compareNewestFirst(item, latest) < 0) latestByRawKey.set(getKey(item), item);
  }
  // Normalizing only the distinct keys is far cheaper than normalizing every entry's.
  const latestByKey = new Map<string, Item>();
  for (const item of [...latestByRawKey.values()].sort(compareNewestFirst)) {
    const key = normalizeName(getKey(item));
    if (key && !latestByKey.has(key)) latestByKey.set(key, item);
  }
  return latestByKey;
}

/** Keyed by normalized payee. */
export const indexLatestExpenseByPayee = memoizeByIdentity((expenses: Books['expenses']) =>
  indexLatest<Expense>(expenses.values(), (expense) => expense.payee),
);

export const listRecentPayees = memoizeByIdentity((expenses: Books['expenses']) =>
  [...indexLatestExpenseByPayee(expenses).values()].map((expense) => expense.payee),
);

export const listRecentCategoryIds = memoizeByIdentity((expenses: Books['expenses']) =>
  [...indexLatest<Expense>(expenses.values(), (expense) => expense.categoryId).values()].map(
    (expense) => expense.categoryId,
  ),
);

export const listLatestIncomePerPayer = memoizeByIdentity((income: Books['income']) => [
  ...indexLatest<Income>(income.values(), (payment) => payment.payerId).values(),
]);

const listLatestTripPerRoute = memoizeByIdentity((trips: Books['trips']) => [
  ...indexLatest<Trip>(trips.values(), (trip) => `${trip.fromLabel}|${trip.toLabel}`).values(),
]);

export const listRecentPlaces = memoizeByIdentity((trips: Books['trips']) => {
  const labels = listLatestTripPerRoute(trips).flatMap((trip) => [trip.fromLabel, trip.toLabel]);
  return [...new Set(labels)].filter(Boolean);
});

export const listRecentPurposes = memoizeByIdentity((trips: Books['trips']) =>
  [...indexLatest<Trip>(trips.values(), (trip) => trip.purpose).values()].map((trip) => trip.purpose),
);

/** Returns the one-way miles of the latest trip between two places, in either direction. */
export function findOneWayMiles(trips: Books['trips'], fromLabel: string, toLabel: string): number | null {
  const [from, to] = [normalizeName(fromLabel), normalizeName(toLabel)];
  if (!from || !to) return null;
  const trip = listLatestTripPerRoute(trips).find((candidate) => {
    const [start, end] = [normalizeName(candidate.fromLabel), normalizeName(candidate.toLabel)];
    return (start === from && end === to) || (start === to && end === from);
  });
  if (!trip) return null;
  return trip.isRoundTrip ? trip.miles / 2 : trip.miles;
}

export const findLatestOdometerReading = memoizeByIdentity((trips: Books['trips']) => {
  const tripsWithReadings = [...trips.values()].filter((trip) => trip.odometer);
  return tripsWithReadings.sort(compareNewestFirst)[0]?.odometer?.end ?? null;
});
