// The keys and the value format of stored data (docs/storage.md).
import { strToU8 } from 'fflate';

import { computeHash32 } from '@/domain/hash';
import { COLLECTION_NAMES } from '@/domain/ledger/books';
import type { CollectionName } from '@/domain/ledger/records';
import { getCurrentVersion, type Envelope } from '@/domain/sync/envelope';

export const FORMAT_VERSION = 1;

export const KEY_PREFIX = 'milepenny/';

export const PREFERENCES_KEY = `${KEY_PREFIX}preferences`;

/** The sync engine's state, which includes its pull cursors. */
export const SYNC_KEY = `${KEY_PREFIX}sync`;

export const DAMAGED_KEY_PREFIX = `${KEY_PREFIX}damaged/`;

/** Android writes a row above 2 MB, but cannot read it back. */
const MAX_VALUE_BYTES = 2_000_000;

const MAX_BYTES_PER_CODE_UNIT = 3;

/** Keeps a shard far below Android's 2 MB row limit. Changing it moves records between keys. */
const SHARD_COUNT = 64;

const SHARDED_COLLECTIONS: readonly CollectionName[] = ['expenses', 'income', 'trips', 'drafts'];

/** Envelopes by record id. */
export type Shard = Readonly<Record<string, Envelope>>;

/** Shards by storage key. */
export type Shards = ReadonlyMap<string, Shard>;

function getCollectionKeyPrefix(collection: CollectionName): string {
  return `${KEY_PREFIX}books/${collection}/`;
}

/** Returns undefined for a key that is not a shard's. */
export function findKeyCollection(key: string): CollectionName | undefined {
  return COLLECTION_NAMES.find((name) => key.startsWith(getCollectionKeyPrefix(name)));
}

export function getShardKey(collection: CollectionName, id: string): string {
  const shardIndex = SHARDED_COLLECTIONS.includes(collection) ? computeHash32(id) % SHARD_COUNT : 0;
  return `${getCollectionKeyPrefix(collection)}${shardIndex}`;
}

export function getEnvelope(shards: Shards, collection: CollectionName, id: string): Envelope | undefined {
  return shards.get(getShardKey(collection, id))?.[id];
}

export function listShards(shards: Shards, collection: CollectionName): Shard[] {
  const prefix = getCollectionKeyPrefix(collection);
  return [...shards].filter(([key]) => key.startsWith(prefix)).map(([, shard]) => shard);
}

/** Applied on load and before each write, so the app never stores a shard that it cannot open. */
export function assertEnvelope(id: string, envelope: Envelope | undefined): void {
  const version = getCurrentVersion(envelope);
  if (!Array.isArray(version?.changeIds)) throw new TypeError(`Envelope ${id} has no version with changeIds`);
  if (!version.deleted && (version.data as { id?: string } | undefined)?.id !== id)
    throw new TypeError(`Envelope ${id} holds no record with that id`);
}

/** Each value carries its own version, so a migration never depends on atomicity across keys. */
export function serializeValue(content: object): string {
  const text = JSON.stringify({ version: FORMAT_VERSION, content });
  const canExceedLimit = text.length * MAX_BYTES_PER_CODE_UNIT > MAX_VALUE_BYTES;
  if (canExceedLimit && strToU8(text).length > MAX_VALUE_BYTES)
    throw new RangeError(`Stored value exceeds ${MAX_VALUE_BYTES} bytes`);
  return text;
}

export class NewerFormatError extends Error {}

/** Throws a `NewerFormatError` for a later format, and another error for text that is not a stored value. */
export function parseValue(text: string): object {
  const { version, content } = JSON.parse(text) as { version: unknown; content: unknown };
  if (typeof version === 'number' && version > FORMAT_VERSION) {
    throw new NewerFormatError(`Stored format version ${version} is later than ${FORMAT_VERSION}`);
  }
  if (
    version !== FORMAT_VERSION ||
    typeof content !== 'object' ||
    content === null ||
    Array.isArray(content)
  ) {
    throw new TypeError(`Stored value has version ${String(version)} and content of type ${typeof content}`);
  }
  return content;
}
