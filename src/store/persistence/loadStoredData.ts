import { computeDigest } from '@/domain/hash';
import { createBooks, type Books } from '@/domain/ledger/books';
import { getCurrentVersion } from '@/domain/sync/envelope';
import type { KeyValueStorage } from '@/services/keyValueStorage';

import { DEFAULT_PREFERENCES, type Preferences } from '../preferences';
import {
  assertEnvelope,
  DAMAGED_KEY_PREFIX,
  findKeyCollection,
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
  /** The raw text of each quarantined value, by its key without `DAMAGED_KEY_PREFIX`. */
  damagedValues: ReadonlyMap<string, string>;
}

export interface DamagedLoad {
  status: 'damaged';
  damagedKeys: string[];
  /** The data as it will be once `damagedKeys` are quarantined. */
  readableData: StoredData;
}

export type LoadFailure = { status: 'unreadable' } | { status: 'newerFormat' } | DamagedLoad;

export type LoadResult = { status: 'loaded'; data: StoredData } | LoadFailure;

/** The value is null when storage lists the key but cannot return its value. */
type StorageEntry = readonly [key: string, value: string | null];

export function createEmptyData(): StoredData {
  return {
    shards: new Map(),
    books: createBooks(),
    preferences: DEFAULT_PREFERENCES,
    damagedValues: new Map(),
  };
}

function parseShard(text: string): Shard {
  const shard = parseValue(text) as Shard;
  for (const id in shard) assertEnvelope(id, shard[id]);
  return shard;
}

function getTypeTag(value: unknown): string {
  return Object.prototype.toString.call(value);
}

/** A field whose type differs from that of its non-null default takes the default. */
function parsePreferences(text: string): Preferences {
  const fields = Object.entries(parseValue(text)).filter(([name, value]) => {
    const defaultValue = DEFAULT_PREFERENCES[name as keyof Preferences];
    return defaultValue === null || getTypeTag(value) === getTypeTag(defaultValue);
  });
  return { ...DEFAULT_PREFERENCES, ...Object.fromEntries(fields) };
}

function buildBooks(shards: Shards): Books {
  const books = createBooks();
  shards.forEach((shard, key) => {
    const records = books[findKeyCollection(key)!] as Map<string, object>;
    for (const id in shard) {
      const { data, deleted } = getCurrentVersion(shard[id])!;
      if (!deleted) records.set(id, data);
    }
  });
  return books;
}

/** Builds the books from stored keys and values. Keys that it does not know are ignored. */
export function parseStoredData(entries: readonly StorageEntry[]): LoadResult {
  const shards = new Map<string, Shard>();
  const damagedValues = new Map<string, string>();
  const damagedShards = new Map<string, string>();
  let preferences = DEFAULT_PREFERENCES;

  for (const [key, value] of entries) {
    const text = value ?? '';
    try {
      if (findKeyCollection(key)) shards.set(key, parseShard(text));
      else if (key === PREFERENCES_KEY) preferences = parsePreferences(text);
      else if (key.startsWith(DAMAGED_KEY_PREFIX))
        damagedValues.set(key.slice(DAMAGED_KEY_PREFIX.length), text);
    } catch (error) {
      if (error instanceof NewerFormatError) return { status: 'newerFormat' };
      // Preferences hold no records, so their defaults replace a damaged value.
      if (key !== PREFERENCES_KEY) damagedShards.set(key, text);
    }
  }

  damagedShards.forEach((text, key) => {
    // The count gives a new name to a repetition of damage that the user has already dismissed.
    const digest = computeDigest(`${damagedValues.size} ${text}`);
    damagedValues.set(`${key.slice(KEY_PREFIX.length).replace(/\W/g, '-')}-${digest}`, text);
  });
  const data = { shards, books: buildBooks(shards), preferences, damagedValues };
  return damagedShards.size === 0
    ? { status: 'loaded', data }
    : { status: 'damaged', damagedKeys: [...damagedShards.keys()], readableData: data };
}

export async function listStoredKeys(storage: KeyValueStorage): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
}

/** `multiGet` rejects as a whole when one value is unreadable, so a failure is retried key by key. */
async function readEntries(storage: KeyValueStorage, keys: string[]): Promise<readonly StorageEntry[]> {
  try {
    return await storage.multiGet(keys);
  } catch (error) {
    const entries: StorageEntry[] = [];
    for (const key of keys) {
      const [entry] = await storage.multiGet([key]).catch(() => []);
      entries.push(entry ?? [key, null]);
    }
    if (entries.every(([, value]) => value === null)) throw error;
    return entries;
  }
}

/**
 * Only reads. Data that cannot be opened is left untouched and reported. A second attempt passes the damaged keys
 * of the first as `expectedKeys`, because iOS stops listing a key whose file it has failed to read.
 */
export async function loadStoredData(
  storage: KeyValueStorage,
  expectedKeys: readonly string[] = [],
): Promise<LoadResult> {
  try {
    const keys = new Set([...(await listStoredKeys(storage)), ...expectedKeys]);
    return parseStoredData(await readEntries(storage, [...keys]));
  } catch {
    return { status: 'unreadable' };
  }
}
