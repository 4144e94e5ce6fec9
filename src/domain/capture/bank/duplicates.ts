// Matches the rows of a file against the books, the drafts and each other.
import { MILLISECONDS_PER_DAY } from './dateCells';
import { computeImportHash, getHashedAmount, type HashedFields } from './importHash';
import { memoizeByText } from './memoizeByText';
import type { IsoDate } from '../../dates';
import { groupByKey } from '../../groupByKey';
import type { Books } from '../../ledger/books';
import { isPendingDraft } from '../../ledger/drafts';
import { DUPLICATE_WINDOW_DAYS } from '../../ledger/limits';
import { getPayerName } from '../../ledger/payers';
import type { EntrySource } from '../../ledger/records';
import type { Cents } from '../../money';
import { normalizeName } from '../../text';

/** Something that a row can duplicate. */
export interface KnownRecord {
  /** `removed` is a discarded draft, or a confirmed one whose entry no longer exists. */
  location: 'books' | 'drafts' | 'assets' | 'removed' | 'file';
  source: EntrySource | null;
  date: IsoDate;
  /** Negative for money out. */
  amountCents: Cents;
  name: string;
  importHash: string | null;
}

export interface Match {
  /** `hash` is a duplicate. `amount` and `payout` are possible duplicates. */
  basis: 'hash' | 'amount' | 'payout';
  record: KnownRecord;
}

export type MoneyEntryKind = 'expense' | 'income';

export interface MatchableRow extends HashedFields {
  payee: string;
  /** Null for a transfer. A refund is an expense with money in, or income with money out. */
  entryKind: MoneyEntryKind | null;
  match: Match | null;
}

export type KnownBooks = Pick<Books, 'expenses' | 'income' | 'trips' | 'drafts' | 'assets' | 'payers'>;

/** Exceeds the day number of any supported date. */
const DAY_NUMBER_RANGE = 100_001;

/** Returns a cached conversion to days since the epoch. date-fns is too slow to call for each row. */
export function createDayNumberReader(): (date: IsoDate) => number {
  return memoizeByText((date) => Date.parse(date) / MILLISECONDS_PER_DAY);
}

/** Returns a function that packs an amount and a day into one integer. Adjacent days have adjacent keys. */
function createAmountDayKeyReader(): (item: { amountCents: Cents; date: IsoDate }) => number {
  const getDayNumber = createDayNumberReader();
  return ({ amountCents, date }) => amountCents * DAY_NUMBER_RANGE + getDayNumber(date);
}

/** Lists the records that may match one of `rows`: all imported ones, and the others with a row's amount. */
export function listKnownRecords(books: KnownBooks, rows: readonly MatchableRow[]): KnownRecord[] {
  const amounts = new Set(rows.map((row) => row.amountCents));
  const records: KnownRecord[] = [];
  books.expenses.forEach(({ source, date, amountCents, payee, importHash }) => {
    if (importHash !== null || amounts.has(-amountCents))
      records.push({ location: 'books', source, date, amountCents: -amountCents, name: payee, importHash });
  });
  books.income.forEach(({ source, date, amountCents, payerId, importHash }) => {
    const name = getPayerName(books.payers, payerId);
    records.push({ location: 'books', source, date, amountCents, name, importHash });
  });
  books.assets.forEach(({ placedInService: date, costCents, name }) =>
    records.push({ location: 'assets', source: null, date, amountCents: -costCents, name, importHash: null }),
  );
  books.drafts.forEach((draft) => {
    if (draft.kind === 'conflict' || draft.kind === 'trip') return;
    if (books.expenses.has(draft.id) || books.income.has(draft.id)) return;
    const { date, amountCents, importHash } = draft.payload;
    records.push({
      location: isPendingDraft(books, draft) ? 'drafts' : 'removed',
      source: draft.source,
      date,
      amountCents: (amountCents ?? 0) * (draft.kind === 'expense' ? -1 : 1),
      name: draft.kind === 'expense' ? draft.payload.payee : draft.payload.payerName,
      importHash,
    });
  });
  return records;
}

/** Returns the records that no row matched. */
function matchByHash(rows: readonly MatchableRow[], records: readonly KnownRecord[]): KnownRecord[] {
  // `pop` takes a live record before a removed one with the same hash.
  const orderedRecords = [
    ...records.filter(({ location }) => location === 'removed'),
    ...records.filter(({ location }) => location !== 'removed'),
  ];
  const recordsByHash = groupByKey(orderedRecords, (record) => record.importHash);
  const hashedAmounts = new Set([...recordsByHash.keys()].map(getHashedAmount));
  rows.forEach((row) => {
    if (!hashedAmounts.has(row.amountCents)) return;
    const record = recordsByHash.get(computeImportHash(row))?.pop();
    if (record) row.match = { basis: 'hash', record };
  });
  return [...recordsByHash.values()].flat().filter(({ location }) => location !== 'removed');
}

function hasSameName(row: MatchableRow, record: KnownRecord): boolean {
  const name = normalizeName(record.name);
  return name === normalizeName(row.payee) || name === normalizeName(row.description);
}

/** Each record matches at most one row: one with its name before any other, then the nearest in date. */
function matchByAmount(rows: readonly MatchableRow[], records: readonly KnownRecord[]): void {
  const getKey = createAmountDayKeyReader();
  const amounts = new Set(records.map((record) => record.amountCents));
  const recordsByKey = groupByKey(records, getKey);
  const candidates: { row: MatchableRow; dayRecords: KnownRecord[]; dayDistance: number }[] = [];
  rows.forEach((row) => {
    if (row.match || !amounts.has(row.amountCents)) return;
    const key = getKey(row);
    for (let offset = -DUPLICATE_WINDOW_DAYS; offset <= DUPLICATE_WINDOW_DAYS; offset += 1) {
      const dayRecords = recordsByKey.get(key + offset);
      if (dayRecords) candidates.push({ row, dayRecords, dayDistance: Math.abs(offset) });
    }
  });
  candidates.sort((left, right) => left.dayDistance - right.dayDistance);

  for (const requiresName of [true, false]) {
    for (const { row, dayRecords, dayDistance } of candidates) {
      const index = row.match
        ? -1
        : dayRecords.findIndex((record) => !requiresName || hasSameName(row, record));
      if (index < 0) continue;
      // An entry that was typed in has no hash, but an equal date, amount and name are what the hash compares.
      const basis = requiresName && dayDistance === 0 ? 'hash' : 'amount';
      row.match = { basis, record: dayRecords.splice(index, 1)[0]! };
    }
  }
}

function matchWithinFile(rows: readonly MatchableRow[]): void {
  const getKey = createAmountDayKeyReader();
  groupByKey(rows, getKey).forEach((group) => {
    if (group.length === 1) return;
    groupByKey(group, computeImportHash).forEach(([firstRow, ...laterRows], importHash) => {
      const { date, amountCents, payee: name } = firstRow!;
      const record: KnownRecord = { location: 'file', source: 'csv', date, amountCents, name, importHash };
      laterRows.forEach((row) => (row.match ??= { basis: 'hash', record }));
    });
  });
}

/** Sets `match` on each of `rows` that duplicates one of `records` or an earlier row. */
export function markDuplicates(rows: readonly MatchableRow[], records: readonly KnownRecord[]): void {
  // A transfer matches only by hash, after the user imported it as an expense or as income.
  const proposedRows = rows.filter((row) => row.entryKind !== null);
  matchByAmount(proposedRows, matchByHash(rows, records));
  matchWithinFile(proposedRows);
}
