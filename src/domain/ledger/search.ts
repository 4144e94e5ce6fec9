import { getMonthIndex } from '../dates';
import { formatMoney, formatPlainAmount } from '../format';
import { memoizeLatest } from '../memoize';
import { listEntriesInYear, type Books } from './books';
import { getCategory } from './categories';
import type { Entry } from './entries';
import { getPayerName } from './payers';
import { compareNewestFirst } from './recents';
import type { EntryKind } from './records';
import type { ExpenseLineId } from '../tax/scheduleCLines';

export interface LedgerFilter {
  kind?: EntryKind;
  categoryId?: string;
  clientId?: string;
  monthIndex?: number;
  /** Line 9 includes trips. */
  lineId?: ExpenseLineId;
  query?: string;
}

type LedgerBooks = Pick<Books, 'expenses' | 'income' | 'trips' | 'categories' | 'clients' | 'payers'>;

interface IndexedEntry {
  entry: Entry;
  /** Lowercase. Computed on the first search that reaches the entry. */
  searchText?: string;
}

function listSearchFields(books: LedgerBooks, { kind, record }: Entry): string[] {
  const clientName = books.clients.get(record.clientId ?? '')?.name ?? '';
  if (kind === 'trip')
    return [record.fromLabel, record.toLabel, record.purpose, record.miles.toFixed(1), clientName];
  const names =
    kind === 'expense'
      ? [record.payee, getCategory(books.categories, record.categoryId).name]
      : [getPayerName(books.payers, record.payerId)];
  const amount = formatPlainAmount(record.amountCents);
  return [
    ...names,
    record.note,
    clientName,
    `$${amount}`,
    amount.length > 6 ? formatMoney(record.amountCents) : '',
  ];
}

const indexYear = memoizeLatest(
  (
    expenses: Books['expenses'],
    income: Books['income'],
    trips: Books['trips'],
    year: number,
    ..._names: unknown[]
  ) =>
    [
      ...listEntriesInYear(expenses, year).map((record): Entry => ({ kind: 'expense', record })),
      ...listEntriesInYear(income, year).map((record): Entry => ({ kind: 'income', record })),
      ...listEntriesInYear(trips, year).map((record): Entry => ({ kind: 'trip', record })),
    ]
      .sort((left, right) => compareNewestFirst(left.record, right.record))
      .map((entry): IndexedEntry => ({ entry })),
);

function matchesFilter(books: LedgerBooks, { kind, record }: Entry, filter: LedgerFilter): boolean {
  if (filter.kind && kind !== filter.kind) return false;
  if (filter.clientId && record.clientId !== filter.clientId) return false;
  if (filter.monthIndex !== undefined && getMonthIndex(record.date) !== filter.monthIndex) return false;
  if (!filter.categoryId && !filter.lineId) return true;
  if (kind !== 'expense') return kind === 'trip' && !filter.categoryId && filter.lineId === 'carAndTruck';
  const category = getCategory(books.categories, record.categoryId);
  return (
    (filter.categoryId ?? category.id) === category.id &&
    (filter.lineId ?? category.lineId) === category.lineId
  );
}

/** Returns the year's entries that match `filter`, newest first. Every word of the query must occur. */
export function searchLedger(books: LedgerBooks, year: number, filter: LedgerFilter): Entry[] {
  const words = (filter.query ?? '').toLowerCase().split(/\s+/).filter(Boolean);
  // The three name collections are passed so that a rename discards the cached search text.
  const index = indexYear(
    books.expenses,
    books.income,
    books.trips,
    year,
    books.categories,
    books.clients,
    books.payers,
  );

  function matchesQuery(indexed: IndexedEntry): boolean {
    if (words.length === 0) return true;
    const searchText = (indexed.searchText ??= listSearchFields(books, indexed.entry)
      .join('\n')
      .toLowerCase());
    return words.every((word) => searchText.includes(word));
  }
  return index
    .filter((indexed) => matchesFilter(books, indexed.entry, filter) && matchesQuery(indexed))
    .map((indexed) => indexed.entry);
}
