import { updateRecords, type Books } from '@/domain/ledger/books';
import type { CollectionName } from '@/domain/ledger/records';
import { getCurrentVersion, type Envelope } from '@/domain/sync/envelope';

import { assertEnvelope, getShardKey, type Shard, type Shards } from './layout';

export interface EnvelopeWrite {
  collection: CollectionName;
  id: string;
  /** An envelope with neither version removes the record without a tombstone. */
  envelope: Envelope;
}

export interface ShardWrite {
  key: string;
  collection: CollectionName;
  shard: Shard;
  changedIds: string[];
}

/** Groups `writes` so that each shard is written once. Collections keep the order of their first write. */
export function planShardWrites(shards: Shards, writes: readonly EnvelopeWrite[]): ShardWrite[] {
  const writesByKey = new Map<string, ShardWrite & { shard: Record<string, Envelope> }>();
  for (const { collection, id, envelope } of writes) {
    const key = getShardKey(collection, id);
    const shardWrite = writesByKey.get(key) ?? {
      key,
      collection,
      shard: { ...shards.get(key) },
      changedIds: [],
    };
    if (getCurrentVersion(envelope)) {
      assertEnvelope(id, envelope);
      shardWrite.shard[id] = envelope;
    } else {
      delete shardWrite.shard[id];
    }
    shardWrite.changedIds.push(id);
    writesByKey.set(key, shardWrite);
  }
  const collections = [...new Set(writes.map((write) => write.collection))];
  return collections.flatMap((name) =>
    [...writesByKey.values()].filter((write) => write.collection === name),
  );
}

/** Returns the in-memory state after `shardWrites`. Collections that they do not touch keep their identity. */
export function applyShardWrites(
  state: { shards: Shards; books: Books },
  shardWrites: readonly ShardWrite[],
): { shards: Shards; books: Books } {
  const shards = new Map(state.shards);
  const updatesByCollection = new Map<CollectionName, Map<string, object | null>>();
  for (const { key, collection, shard, changedIds } of shardWrites) {
    shards.set(key, shard);
    const updates = updatesByCollection.get(collection) ?? new Map<string, object | null>();
    for (const id of changedIds) {
      const version = getCurrentVersion(shard[id]);
      updates.set(id, version && !version.deleted ? version.data : null);
    }
    updatesByCollection.set(collection, updates);
  }
  const changedCollections = [...updatesByCollection].map(([name, updates]) => [
    name,
    updateRecords(state.books[name], updates),
  ]);
  return { shards, books: { ...state.books, ...Object.fromEntries(changedCollections) } };
}
