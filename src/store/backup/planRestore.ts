import type { CollectionName } from '@/domain/ledger/records';
import { getCurrentVersion, type Version } from '@/domain/sync/envelope';
import { mergeVersions } from '@/domain/sync/merge';

import { getEnvelope, type Shards } from '../persistence/layout';
import type { EnvelopeWrite } from '../persistence/shardWrites';

export interface RestorePlan {
  conflictDraftWrites: EnvelopeWrite[];
  recordWrites: EnvelopeWrite[];
}

/** Merges `versions` into `collection`. A record that already includes its backup version is not written. */
export function planRestore(
  shards: Shards,
  collection: CollectionName,
  versions: ReadonlyMap<string, Version>,
): RestorePlan {
  const plan: RestorePlan = { conflictDraftWrites: [], recordWrites: [] };
  versions.forEach((incoming, id) => {
    const envelope = getEnvelope(shards, collection, id);
    const existing = getCurrentVersion(envelope);
    const { version, conflictDraft } = mergeVersions(collection, id, existing, incoming);
    if (version !== existing)
      plan.recordWrites.push({ collection, id, envelope: { ...envelope, pending: version } });
    if (conflictDraft && !getEnvelope(shards, 'drafts', conflictDraft.id)) {
      plan.conflictDraftWrites.push({
        collection: 'drafts',
        id: conflictDraft.id,
        envelope: { pending: conflictDraft.version },
      });
    }
  });
  return plan;
}
