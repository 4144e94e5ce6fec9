import { COLLECTION_NAMES, createBooks, type Books } from '@/domain/ledger/books';
import { getCurrentVersion } from '@/domain/sync/envelope';
import type { KeyValueStorage } from '@/services/keyValueStorage';

import { DEFAULT_PREFERENCES, type Preferences } from '../preferences';
import {
  getCollectionKeyPrefix,
  KEY_PREFIX,
  NewerFormatError,
  parseValue,
  PREFERENCES_KEY,
  type Shard,
  type Shards,
} from './layout';

export interface StoredData {
  shards: Shards;
  books: Books;
  preferences: Preferences;
}

export type LoadFailure =
  { status: 'unreadable' } | { status: 'newerFormat' } | { status: 'damaged'; damagedKeys: string[] };

export type LoadResult = { status: 'loaded'; data: StoredData } | LoadFailure;

export function createEmptyData(): StoredData {
  return { shards: new Map(), books: createBooks(), preferences: DEFAULT_PREFERENCES };
}

function addLiveRecords(shard: Shard, records: Map<string, object>): void {
  for (const id in shard) {
    const version = getCurrentVersion(shard[id]);
    if (version?.deleted) continue;
    if ((version?.data as { id?: string } | undefined)?.id !== id)
      throw new TypeError(`Envelope ${id} holds no record with that id`);
    records.set(id, version!.data);
  }
}

/** Builds the books from stored keys and values. Keys that it does not know are ignored. */
export function parseStoredData(entries: readonly (readonly [string, string | null])[]): LoadResult {
  const shards = new Map<string, Shard>();
  const books = createBooks();
  let preferences = DEFAULT_PREFERENCES;
  const damagedKeys: string[] = [];

  for (const [key, text] of entries) {
    const collection = COLLECTION_NAMES.find((name) => key.startsWith(getCollectionKeyPrefix(name)));
    try {
      if (key === PREFERENCES_KEY) preferences = { ...DEFAULT_PREFERENCES, ...parseValue(text ?? '') };
      if (!collection) continue;
      const shard = parseValue(text ?? '') as Shard;
      addLiveRecords(shard, books[collection] as Map<string, never>);
      shards.set(key, shard);
    } catch (error) {
      if (error instanceof NewerFormatError) return { status: 'newerFormat' };
      damagedKeys.push(key);
    }
  }
  if (damagedKeys.length > 0) return { status: 'damaged', damagedKeys };
  return { status: 'loaded', data: { shards, books, preferences } };
}

export async function listStoredKeys(storage: KeyValueStorage): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
}

/** Only reads. Data that cannot be opened is left untouched and reported. */
export async function loadStoredData(storage: KeyValueStorage): Promise<LoadResult> {
  try {
    return parseStoredData(await storage.multiGet(await listStoredKeys(storage)));
  } catch {
    return { status: 'unreadable' };
  }
}
