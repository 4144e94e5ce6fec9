import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Account, CloudBackend, SignInGrant } from '@/services/cloudBackend';
import type { Connectivity } from '@/services/connectivity';
import type { AppStore } from '@/store/appStore';
import { eraseLocalData, type FileServices } from '@/store/commands/eraseLocalData';
import { createTaskQueue } from '@/store/taskQueue';

import { hasRemoteVersions, planRemoteRemoval } from './remoteRecords';
import { startSyncSession, type SyncSession, type SyncStatus } from './syncSession';
import { createSyncState, loadSyncState, saveSyncState, type SyncState } from './syncState';

export interface AccountState {
  account: Account | null;
  /** Meaningful only while `account` is set. */
  status: SyncStatus;
  /** The server ended the last session, because it was revoked or its account was deleted. */
  wasSessionEnded: boolean;
}

export const SIGNED_OUT_STATE: AccountState = {
  account: null,
  status: { phase: 'syncing', refusedKeys: [], malformedCount: 0, lastSyncedAt: null },
  wasSessionEnded: false,
};

/** What sign-in does with books that belong to another account. */
export type ForeignBooksChoice = 'merge' | 'replace';

/** The signed-in account and its sync session. Operations run one at a time. */
export interface SyncController extends Pick<
  StoreApi<AccountState>,
  'getState' | 'getInitialState' | 'subscribe'
> {
  cloud: CloudBackend;
  /** Starts the stored session, if there is one, or retries the running one. It never rejects. */
  resume(): Promise<void>;
  /** Stops syncing and keeps the stored session. */
  suspend(): Promise<void>;
  /** Resolves to false, having changed nothing, when the books need a `choice` and none is given. */
  signIn(grant: SignInGrant, choice?: ForeignBooksChoice): Promise<boolean>;
  signOut(): Promise<void>;
  /** Deletes the account and its data from the server, then signs out. The phone keeps its books. */
  deleteCloudData(): Promise<void>;
}

interface SyncControllerOptions {
  store: AppStore;
  cloud: CloudBackend;
  connectivity: Connectivity;
  files: FileServices;
  /** Called after a sign-in or a sign-out, but not when a stored session is resumed. */
  onAccountChange(): void;
}

export function createSyncController(options: SyncControllerOptions): SyncController {
  const { store, cloud, connectivity, files, onAccountChange } = options;
  const { storage } = store.services;
  const { getState, getInitialState, setState, subscribe } = createStore(() => SIGNED_OUT_STATE);
  let session: SyncSession | null = null;
  const enqueue = createTaskQueue();

  function startSession(account: Account, initialState: SyncState): void {
    const { uid } = account;
    session = startSyncSession({ uid, store, cloud, connectivity, initialState, onStatusChange });
    setState({ account, wasSessionEnded: false });
  }

  async function stopSession(): Promise<void> {
    const stoppedSession = session;
    session = null;
    await stoppedSession?.stop();
  }

  async function resumeSession(): Promise<void> {
    if (session) return session.retry();
    const account = await cloud.getAccount();
    if (!account) return setState({ account });
    // `signIn` stores a state before it stores a session, so a state that is missing was this account's.
    const state = (await loadSyncState(storage)) ?? createSyncState(account.uid);
    // The uids differ when a sign-in was interrupted before it bound the books to its account.
    if (state.uid === account.uid) startSession(account, state);
    else await cloud.signOut();
  }

  /** If `operation` fails, the phone returns to the session that storage then holds. */
  async function runWithoutSession(operation: () => Promise<void>): Promise<void> {
    await stopSession();
    try {
      await operation();
    } catch (error) {
      await resumeSession();
      throw error;
    }
  }

  async function signIn(grant: SignInGrant, choice?: ForeignBooksChoice): Promise<boolean> {
    const { uid, email } = grant;
    const storedState = (await loadSyncState(storage)) ?? createSyncState(null);
    const isBound = storedState.uid === uid;
    const areBooksForeign =
      !isBound && (storedState.uid !== null || hasRemoteVersions(store.getState().shards));
    if (areBooksForeign && !choice) return false;

    const state = isBound ? storedState : createSyncState(uid);
    await runWithoutSession(async () => {
      await saveSyncState(storage, storedState);
      await cloud.signIn(grant);
      if (areBooksForeign && choice === 'replace') await eraseLocalData(store, files);
      else if (areBooksForeign) await store.writeEnvelopes(({ shards }) => planRemoteRemoval(shards));
      await saveSyncState(storage, state);
    });
    startSession({ uid, email }, state);
    onAccountChange();
    return true;
  }

  async function signOut(): Promise<void> {
    await runWithoutSession(() => cloud.signOut());
    const wasSignedIn = getState().account !== null;
    setState(SIGNED_OUT_STATE);
    if (wasSignedIn) onAccountChange();
  }

  async function deleteCloudData(): Promise<void> {
    const { account } = getState();
    if (!account) throw new Error('deleteCloudData requires a signed-in account');
    await runWithoutSession(() => cloud.deleteAccount(account.uid));
    await signOut();
  }

  function onStatusChange(status: SyncStatus): void {
    setState({ status });
    if (status.phase !== 'signedOut') return;
    const endedSession = session;
    // If the sign-out fails, the next request meets the same refusal and repeats it.
    enqueue(async () => {
      if (session !== endedSession) return;
      await signOut();
      setState({ wasSessionEnded: true });
    }).catch(() => undefined);
  }

  return {
    getState,
    getInitialState,
    subscribe,
    cloud,
    // Secure storage is unreadable while the phone is locked. The next return to the foreground resumes again.
    resume: () => enqueue(resumeSession).catch(() => undefined),
    suspend: () => enqueue(stopSession),
    signIn: (grant, choice) => enqueue(() => signIn(grant, choice)),
    signOut: () => enqueue(signOut),
    deleteCloudData: () => enqueue(deleteCloudData),
  };
}
