// The keys and the value format of stored data (docs/storage.md).
import { computeHash32 } from '@/domain/hash';
import type { CollectionName } from '@/domain/ledger/records';
import type { Envelope } from '@/domain/sync/envelope';

export const FORMAT_VERSION = 1;

export const KEY_PREFIX = 'milepenny/';

export const PREFERENCES_KEY = `${KEY_PREFIX}preferences`;

/** Keeps a shard far below Android's 2 MB row limit. Changing it moves records between keys. */
const SHARD_COUNT = 64;

const SHARDED_COLLECTIONS: readonly CollectionName[] = ['expenses', 'income', 'trips', 'drafts'];

/** Envelopes by record id. */
export type Shard = Readonly<Record<string, Envelope>>;

/** Shards by storage key. */
export type Shards = ReadonlyMap<string, Shard>;

export function getCollectionKeyPrefix(collection: CollectionName): string {
  return `${KEY_PREFIX}books/${collection}/`;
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

/** Each value carries its own version, so a migration never depends on atomicity across keys. */
export function serializeValue(content: object): string {
  return JSON.stringify({ version: FORMAT_VERSION, content });
}

export class NewerFormatError extends Error {}

/** Throws a `NewerFormatError` for a later format, and another error for text that is not a stored value. */
export function parseValue(text: string): object {
  const { version, content } = JSON.parse(text) as { version: unknown; content: unknown };
  if (typeof version === 'number' && version > FORMAT_VERSION) {
    throw new NewerFormatError(`Stored format version ${version} is later than ${FORMAT_VERSION}`);
  }
  if (version !== FORMAT_VERSION || typeof content !== 'object' || content === null) {
    throw new TypeError(`Stored value has version ${String(version)} and content of type ${typeof content}`);
  }
  return content;
}
