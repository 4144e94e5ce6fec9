import { COLLECTION_NAMES } from '@/domain/ledger/books';
import { applyRemoteVersion, copyVersion, type RemoteRecord } from '@/domain/sync/envelope';
import { getEnvelope, listShards, type Shards } from '@/store/persistence/layout';
import type { EnvelopeWrite } from '@/store/persistence/shardWrites';

/** Omits the records that the phone already holds, such as the echo of its own push. */
export function planRemoteWrites(shards: Shards, records: readonly RemoteRecord[]): EnvelopeWrite[] {
  return records.flatMap(({ collection, id, version }) => {
    const storedEnvelope = getEnvelope(shards, collection, id);
    const envelope = applyRemoteVersion(storedEnvelope, version);
    return envelope === storedEnvelope ? [] : { collection, id, envelope };
  });
}

/** Returns every synced record to the outbox, with no remote version, so that it can join another account. */
export function planRemoteRemoval(shards: Shards): EnvelopeWrite[] {
  return COLLECTION_NAMES.flatMap((collection) =>
    listShards(shards, collection)
      .flatMap((shard) => Object.entries(shard))
      .flatMap(([id, { remote, pending }]) =>
        remote ? { collection, id, envelope: { pending: pending ?? copyVersion(remote) } } : [],
      ),
  );
}

export function hasRemoteVersions(shards: Shards): boolean {
  return [...shards.values()].some((shard) => Object.values(shard).some((envelope) => envelope.remote));
}
