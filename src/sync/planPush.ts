import { copyVersion, getRecordPath, type RemoteRecord, type RemoteVersion } from '@/domain/sync/envelope';
import { mergeVersions } from '@/domain/sync/merge';
import { isValidRemoteVersion, isValidVersion } from '@/domain/sync/validation';
import type { CloudTransaction } from '@/services/cloudBackend';

import type { PendingRecord } from './outbox';

export interface PushPlan {
  /** The head sequence before the push. */
  headSequence: number;
  writes: RemoteRecord[];
  /** What the cloud holds after the push: `writes`, and the records that it already had. */
  results: RemoteRecord[];
  /** Records whose local or remote version is malformed. Neither is overwritten. */
  skippedRecords: PendingRecord[];
}

/** Merges each of `records` with its remote version, and then each conflict draft that this produces. */
export async function planPush(
  records: readonly PendingRecord[],
  { headSequence, read }: CloudTransaction,
): Promise<PushPlan> {
  const sequence = headSequence + 1;
  const resultsByPath = new Map<string, RemoteRecord>();
  const skippedRecords: PendingRecord[] = [];

  async function mergeRecord(record: PendingRecord): Promise<void> {
    const { collection, id, version: incoming } = record;
    if (!isValidVersion(collection, id, incoming)) return void skippedRecords.push(record);
    const document = await read(record);
    if (document !== undefined && !isValidRemoteVersion(collection, id, document)) {
      return void skippedRecords.push(record);
    }
    // A restored backup can put a conflict draft in the same batch as the conflict that generates it.
    const path = getRecordPath(record);
    const existing: RemoteVersion | undefined = resultsByPath.get(path)?.version ?? document;
    const merge = mergeVersions(collection, id, existing, incoming);
    const version = merge.version === existing ? existing : { ...copyVersion(merge.version), sequence };
    resultsByPath.set(path, { collection, id, version });
    if (merge.conflictDraft) await mergeRecord({ collection: 'drafts', ...merge.conflictDraft });
  }

  await Promise.all(records.map(mergeRecord));
  const results = [...resultsByPath.values()];
  const writes = results.filter((record) => record.version.sequence === sequence);
  return { headSequence, writes, results, skippedRecords };
}
