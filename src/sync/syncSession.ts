import type { Timestamp } from '@/domain/dates';
import type { RecordKey } from '@/domain/sync/envelope';
import type { CloudBackend } from '@/services/cloudBackend';
import type { Connectivity } from '@/services/connectivity';
import type { AppStore } from '@/store/appStore';

import { createPuller } from './puller';
import { createPusher } from './pusher';
import { planRemoteWrites } from './remoteRecords';
import type { SyncContext, SyncFailure } from './syncContext';
import { saveSyncState, type SyncState } from './syncState';

export interface SyncStatus {
  /** `synced` means that nothing is left to do, apart from `refusedKeys` and malformed documents. */
  phase: 'syncing' | 'synced' | 'offline' | SyncFailure;
  refusedKeys: readonly RecordKey[];
  /** Documents in the cloud that this release cannot read. */
  malformedCount: number;
  lastSyncedAt: Timestamp | null;
}

export interface SyncSession {
  /** Resubscribes and pushes at once, whatever the backoff. */
  retry(): void;
  /** Resolves once the session will write nothing more to storage. It does not wait for the network. */
  stop(): Promise<void>;
}

interface SyncSessionOptions {
  uid: string;
  store: AppStore;
  cloud: CloudBackend;
  connectivity: Connectivity;
  initialState: SyncState;
  onStatusChange(status: SyncStatus): void;
}

/** Keeps the books in sync with the account `uid` for as long as the phone has a connection. */
export function startSyncSession(options: SyncSessionOptions): SyncSession {
  const { uid, store, cloud, connectivity, initialState, onStatusChange } = options;
  const { clock, storage } = store.services;
  let state = initialState;
  let stateWrite: Promise<unknown> = Promise.resolve();
  let isConnected: boolean | undefined;
  let isPullDue = false;
  let isStopped = false;

  const context: SyncContext = {
    uid,
    cloud,
    getShards: () => store.getState().shards,
    storeRecords: (records) =>
      store.writeEnvelopes(({ shards }) => (isStopped ? [] : planRemoteWrites(shards, records))),
    onChange: handleChange,
  };
  const pusher = createPusher(context);
  const puller = createPuller(context, initialState.cursors);

  function updateState(values: Partial<SyncState>): void {
    const nextState = { ...state, ...values };
    state = nextState;
    // A failed write leaves earlier cursors, which only repeats part of a pull.
    stateWrite = stateWrite.then(() => saveSyncState(storage, nextState)).catch(() => undefined);
  }

  function publishStatus(): void {
    const { isPushing, refusedKeys, failure: pushFailure } = pusher.getStatus();
    const { isComplete, malformedCount, cursors, failure: pullFailure } = puller.getStatus();
    const failure = pullFailure === 'signedOut' ? pullFailure : (pushFailure ?? pullFailure);
    const activity = isComplete && !isPushing ? 'synced' : 'syncing';
    const phase = isConnected === false ? 'offline' : (failure ?? activity);
    if (phase === 'synced') updateState({ cursors, lastSyncedAt: clock.getTime() });
    else if (cursors !== state.cursors) updateState({ cursors });
    onStatusChange({ phase, refusedKeys, malformedCount, lastSyncedAt: state.lastSyncedAt });
  }

  /** The pull starts after the push, so that it can skip what the push has just uploaded. */
  function handleChange(): void {
    if (isStopped) return;
    const { isPushing, ownSequence } = pusher.getStatus();
    if (isPullDue && !isPushing) {
      isPullDue = false;
      puller.start(ownSequence);
    }
    publishStatus();
  }

  function retry(): void {
    isPullDue = isConnected === true;
    puller.stop();
    if (isConnected) pusher.start();
    else pusher.stop();
    handleChange();
  }

  const unsubscribeFromStore = store.subscribe((current, previous) => {
    if (current.shards !== previous.shards) pusher.flush();
  });
  const unsubscribeFromConnectivity = connectivity.subscribe((isNowConnected) => {
    if (isNowConnected === isConnected) return;
    isConnected = isNowConnected;
    retry();
  });
  publishStatus();

  return {
    retry,
    async stop() {
      isStopped = true;
      unsubscribeFromStore();
      unsubscribeFromConnectivity();
      puller.stop();
      pusher.stop();
      await stateWrite;
    },
  };
}
