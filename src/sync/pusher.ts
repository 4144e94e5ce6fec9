import type { RecordKey, Version } from '@/domain/sync/envelope';
import { getCloudErrorCode, type CloudTransaction } from '@/services/cloudBackend';
import { getEnvelope } from '@/store/persistence/layout';

import { createBackoff } from './backoff';
import { listOutbox, type PendingRecord } from './outbox';
import { planPush } from './planPush';
import { toSyncFailure, type SyncContext, type SyncFailure } from './syncContext';

const BATCH_SIZE = 100;

interface PushStatus {
  isPushing: boolean;
  failure: SyncFailure | null;
  refusedKeys: RecordKey[];
  /** The head sequence up to which every push came from this pusher, so the phone holds all those records. */
  ownSequence: number;
}

export interface Pusher {
  /** Pushes now, and tries refused records again. */
  start(): void;
  stop(): void;
  /** Pushes the outbox, unless stopped, already pushing or waiting to retry. */
  flush(): void;
  getStatus(): PushStatus;
}

export function createPusher({ uid, cloud, getShards, storeRecords, onChange }: SyncContext): Pusher {
  const backoff = createBackoff(flush);
  /** Keyed by version, so that editing a refused record returns it to the outbox. */
  const refusedRecords = new Map<Version, PendingRecord>();
  let isStarted = false;
  let isPushing = false;
  let failure: SyncFailure | null = null;
  let ownSequence = 0;

  /** While no other phone has written, the stored remote versions are current and need not be read. */
  function skipKnownReads(transaction: CloudTransaction): CloudTransaction {
    if (transaction.headSequence !== ownSequence) return transaction;
    return { ...transaction, read: async (key) => getEnvelope(getShards(), key.collection, key.id)?.remote };
  }

  function markRefused(records: readonly PendingRecord[]): void {
    records.forEach((record) => refusedRecords.set(record.version, record));
  }

  async function pushBatch(records: readonly PendingRecord[]): Promise<void> {
    const plan = await cloud.runTransaction(uid, (transaction) =>
      planPush(records, skipKnownReads(transaction)),
    );
    await storeRecords(plan.results);
    if (plan.headSequence === ownSequence) ownSequence += 1;
    markRefused(plan.skippedRecords);
  }

  /** Resolves to false when the server refuses the batch. */
  async function tryPushBatch(records: readonly PendingRecord[]): Promise<boolean> {
    try {
      if (isStarted) await pushBatch(records);
      return true;
    } catch (error) {
      if (getCloudErrorCode(error) === 'refused') return false;
      throw error;
    }
  }

  /** Bisects a refused batch, so that one refused record blocks no other. */
  async function isolateRefusals(records: readonly PendingRecord[]): Promise<void> {
    if (records.length === 1) return markRefused(records);
    const middleIndex = Math.floor(records.length / 2);
    for (const half of [records.slice(0, middleIndex), records.slice(middleIndex)]) {
      if (!(await tryPushBatch(half))) await isolateRefusals(half);
    }
  }

  function listNextBatch(): PendingRecord[] {
    return isStarted ? listOutbox(getShards(), BATCH_SIZE, ({ version }) => refusedRecords.has(version)) : [];
  }

  async function pushOutbox(): Promise<void> {
    isPushing = true;
    onChange();
    try {
      for (let batch = listNextBatch(); batch.length > 0; batch = listNextBatch()) {
        if (!(await tryPushBatch(batch)) && isStarted) {
          // If the server refuses even an empty push, no record is the cause and this throws.
          await pushBatch([]);
          await isolateRefusals(batch);
        }
        failure = null;
        backoff.reset();
      }
    } catch (error) {
      failure = toSyncFailure(error);
      if (isStarted) backoff.schedule();
    }
    isPushing = false;
  }

  function flush(): void {
    if (isPushing) return;
    if (listNextBatch().length === 0) {
      // A pull can empty the outbox after a push whose acknowledgement was lost.
      failure = null;
      backoff.reset();
      onChange();
    } else if (!backoff.isScheduled()) {
      pushOutbox().then(onChange);
    }
  }

  return {
    flush,
    start() {
      isStarted = true;
      failure = null;
      refusedRecords.clear();
      backoff.reset();
      flush();
    },
    stop() {
      isStarted = false;
      backoff.reset();
    },
    getStatus: () => ({
      isPushing,
      failure,
      ownSequence,
      refusedKeys: [...refusedRecords.values()].filter(
        ({ collection, id, version }) => getEnvelope(getShards(), collection, id)?.pending === version,
      ),
    }),
  };
}
