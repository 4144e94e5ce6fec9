import { COLLECTION_NAMES } from '@/domain/ledger/books';
import { memoizeByIdentity } from '@/domain/memoize';
import type { RecordKey, Version } from '@/domain/sync/envelope';
import { listShards, type Shard, type Shards } from '@/store/persistence/layout';

export interface PendingRecord extends RecordKey {
  version: Version;
}

const listPendingIds = memoizeByIdentity((shard: Shard) =>
  Object.keys(shard).filter((id) => shard[id]?.pending),
);

/** Lists records shard by shard, so that storing the result of one batch rewrites few shards. */
export function listOutbox(
  shards: Shards,
  maxCount: number,
  isExcluded: (record: PendingRecord) => boolean,
): PendingRecord[] {
  const records: PendingRecord[] = [];
  for (const collection of COLLECTION_NAMES) {
    for (const shard of listShards(shards, collection)) {
      for (const id of listPendingIds(shard)) {
        const record = { collection, id, version: shard[id]!.pending! };
        if (!isExcluded(record)) records.push(record);
        if (records.length === maxCount) return records;
      }
    }
  }
  return records;
}

export function countOutbox(shards: Shards): number {
  return [...shards.values()].reduce((count, shard) => count + listPendingIds(shard).length, 0);
}
