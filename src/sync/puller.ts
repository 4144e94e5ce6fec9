import { COLLECTION_NAMES } from '@/domain/ledger/books';
import type { CollectionName } from '@/domain/ledger/records';
import { sumBy } from '@/domain/money';
import { isValidRemoteVersion } from '@/domain/sync/validation';
import type { CloudDocument } from '@/services/cloudBackend';

import { createBackoff } from './backoff';
import { toSyncFailure, type SyncContext, type SyncFailure } from './syncContext';
import type { Cursors } from './syncState';

export interface Puller {
  /** Subscribes to every collection from its cursor, or from `minimumCursor` if that is later. */
  start(minimumCursor: number): void;
  stop(): void;
  getStatus(): { isComplete: boolean; failure: SyncFailure | null; malformedCount: number; cursors: Cursors };
}

interface Subscription {
  collection: CollectionName;
  isComplete: boolean;
  highestSequence: number;
  /** The sequence of each document that failed validation, by id. */
  malformedSequences: Map<string, number>;
  unsubscribe(): void;
}

/** Stays below a malformed document, which may come from a later release and be readable after an update. */
function getCursor({ highestSequence, malformedSequences }: Subscription): number {
  const sequences = [...malformedSequences.values()];
  return sequences.reduce((cursor, sequence) => Math.min(cursor, sequence - 1), highestSequence);
}

export function createPuller(
  { uid, cloud, storeRecords, onChange }: SyncContext,
  initialCursors: Cursors,
): Puller {
  const backoff = createBackoff(subscribeToAll);
  let cursors = initialCursors;
  let subscriptions: Subscription[] = [];
  let failure: SyncFailure | null = null;

  function isComplete(): boolean {
    return subscriptions.length > 0 && subscriptions.every((subscription) => subscription.isComplete);
  }

  function unsubscribeFromAll(): void {
    subscriptions.forEach((subscription) => subscription.unsubscribe());
    subscriptions = [];
  }

  function scheduleRetry(cause: SyncFailure): void {
    failure = cause;
    if (!backoff.isScheduled()) backoff.schedule();
  }

  function handleError(subscription: Subscription, error: unknown): void {
    if (!subscriptions.includes(subscription)) return;
    unsubscribeFromAll();
    scheduleRetry(toSyncFailure(error));
    onChange();
  }

  async function storeSnapshot(
    subscription: Subscription,
    documents: readonly CloudDocument[],
    isSnapshotComplete: boolean,
  ): Promise<void> {
    const { collection, malformedSequences } = subscription;
    const records = documents.flatMap(({ id, value }) =>
      isValidRemoteVersion(collection, id, value) ? { collection, id, version: value } : [],
    );
    try {
      await storeRecords(records);
    } catch (error) {
      return handleError(subscription, error);
    }
    // After an earlier snapshot failed to be stored, this one must not move the cursor past it.
    if (!subscriptions.includes(subscription)) return;

    const validIds = new Set(records.map((record) => record.id));
    for (const { id, sequence } of documents) {
      subscription.highestSequence = Math.max(subscription.highestSequence, sequence);
      if (validIds.has(id)) malformedSequences.delete(id);
      else malformedSequences.set(id, sequence);
    }
    subscription.isComplete = isSnapshotComplete;
    if (isSnapshotComplete) advanceCursor(subscription);
    // An incomplete snapshot with no documents is how Firestore reports that it is offline.
    else if (documents.length === 0) scheduleRetry('unreachable');
    onChange();
  }

  function advanceCursor(subscription: Subscription): void {
    const cursor = getCursor(subscription);
    if (cursor !== (cursors[subscription.collection] ?? 0)) {
      cursors = { ...cursors, [subscription.collection]: cursor };
    }
    if (!isComplete()) return;
    failure = null;
    backoff.reset();
  }

  function subscribeToCollection(collection: CollectionName): Subscription {
    const cursor = cursors[collection] ?? 0;
    const subscription: Subscription = {
      collection,
      isComplete: false,
      highestSequence: cursor,
      malformedSequences: new Map(),
      unsubscribe: cloud.subscribe(uid, collection, cursor, {
        onDocuments: (documents, isSnapshotComplete) =>
          storeSnapshot(subscription, documents, isSnapshotComplete),
        onError: (error) => handleError(subscription, error),
      }),
    };
    return subscription;
  }

  function subscribeToAll(): void {
    unsubscribeFromAll();
    if (failure === 'unreachable') cloud.resetConnection();
    subscriptions = COLLECTION_NAMES.map(subscribeToCollection);
  }

  return {
    start(minimumCursor) {
      const entries = COLLECTION_NAMES.map((name) => [name, Math.max(cursors[name] ?? 0, minimumCursor)]);
      cursors = Object.fromEntries(entries);
      backoff.reset();
      subscribeToAll();
      failure = null;
    },
    stop() {
      backoff.reset();
      unsubscribeFromAll();
    },
    getStatus: () => ({
      isComplete: isComplete(),
      failure,
      malformedCount: sumBy(subscriptions, ({ malformedSequences }) => malformedSequences.size),
      cursors,
    }),
  };
}
