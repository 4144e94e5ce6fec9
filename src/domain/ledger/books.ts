import { getYear, type IsoDate } from '../dates';
import type { CollectionName, EntryKind, RecordTypes } from './records';

export const COLLECTION_NAMES: readonly CollectionName[] = [
  'expenses',
  'income',
  'trips',
  'drafts',
  'categories',
  'keywordRules',
  'clients',
  'payers',
  'templates',
  'assets',
  'homeOffice',
  'k1',
  'payments',
  'profile',
  'counters',
];

export const ENTRY_COLLECTIONS = {
  expense: 'expenses',
  income: 'income',
  trip: 'trips',
} as const satisfies Record<EntryKind, CollectionName>;

/** Every live record, by collection and id. A change replaces only the maps that it touches. */
export type Books = { readonly [Name in CollectionName]: ReadonlyMap<string, RecordTypes[Name]> };

export type RecordLists = { [Name in CollectionName]?: readonly RecordTypes[Name][] };

export function createBooks(recordLists: RecordLists = {}): Books {
  const collections = COLLECTION_NAMES.map((name) => [
    name,
    new Map(recordLists[name]?.map((record) => [record.id, record])),
  ]);
  return Object.fromEntries(collections) as Books;
}

interface DatedRecord {
  date: IsoDate;
}

type YearIndex = Map<number, DatedRecord[]>;

const yearIndexes = new WeakMap<ReadonlyMap<string, object>, YearIndex>();

function addToYearIndex(index: YearIndex, entry: DatedRecord): void {
  const year = getYear(entry.date);
  const yearEntries = index.get(year);
  if (yearEntries) yearEntries.push(entry);
  else index.set(year, [entry]);
}

function getYearIndex(entries: ReadonlyMap<string, DatedRecord>): YearIndex {
  const cachedIndex = yearIndexes.get(entries);
  if (cachedIndex) return cachedIndex;
  const index: YearIndex = new Map();
  entries.forEach((entry) => addToYearIndex(index, entry));
  yearIndexes.set(entries, index);
  return index;
}

/** Years that neither `removed` nor `added` touches keep their arrays, and so their cached totals. */
function updateYearIndex(index: YearIndex, removed: DatedRecord[], added: DatedRecord[]): YearIndex {
  const updatedIndex = new Map(index);
  const removedSet = new Set(removed);
  for (const year of new Set([...removed, ...added].map((entry) => getYear(entry.date)))) {
    const keptEntries = index.get(year)?.filter((entry) => !removedSet.has(entry)) ?? [];
    if (keptEntries.length > 0) updatedIndex.set(year, keptEntries);
    else updatedIndex.delete(year);
  }
  added.forEach((entry) => addToYearIndex(updatedIndex, entry));
  return updatedIndex;
}

/** Returns a copy of `records` with `updates` applied. A null update removes its record. */
export function updateRecords(
  records: ReadonlyMap<string, object>,
  updates: ReadonlyMap<string, object | null>,
): ReadonlyMap<string, object> {
  const updatedRecords = new Map<string, object>();
  // On Hermes this is twice as fast as `new Map(records)`, which allocates a pair per record.
  records.forEach((record, id) => updatedRecords.set(id, record));
  updates.forEach((record, id) => (record ? updatedRecords.set(id, record) : updatedRecords.delete(id)));

  const index = yearIndexes.get(records);
  if (index) {
    const removed = [...updates.keys()].flatMap((id) => records.get(id) ?? []);
    const added = [...updates.values()].filter((record) => record !== null);
    yearIndexes.set(updatedRecords, updateYearIndex(index, removed as DatedRecord[], added as DatedRecord[]));
  }
  return updatedRecords;
}

const NO_ENTRIES: readonly DatedRecord[] = [];

/** Returns the entries dated in `year`, unordered. The array keeps its identity until that year changes. */
export function listEntriesInYear<Entry extends DatedRecord>(
  entries: ReadonlyMap<string, Entry>,
  year: number,
): readonly Entry[] {
  return (getYearIndex(entries).get(year) ?? NO_ENTRIES) as readonly Entry[];
}

/** Returns the years that have an entry, in ascending order. */
export function listYearsWithEntries(books: Books): number[] {
  const years = [books.expenses, books.income, books.trips].flatMap((entries) => [
    ...getYearIndex(entries).keys(),
  ]);
  return [...new Set(years)].sort((left, right) => left - right);
}
