import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { useAppState } from '@/store/hooks';

import { countOutbox } from './outbox';
import { SIGNED_OUT_STATE, type AccountState, type SyncController } from './syncController';

/** Null in a build without a cloud. */
export const SyncControllerContext = createContext<SyncController | null>(null);

const DEVICE_ONLY_STORE = createStore(() => SIGNED_OUT_STATE);

/** For screens that are reachable only in a build with a cloud. */
export function useSyncController(): SyncController {
  const controller = useContext(SyncControllerContext);
  if (!controller) throw new Error('useSyncController requires services.cloud');
  return controller;
}

/** `select` must return the same value for the same state, never a new object. */
export function useAccountState<Value>(select: (state: AccountState) => Value): Value {
  return useStore(useContext(SyncControllerContext) ?? DEVICE_ONLY_STORE, select);
}

export function useIsSignedIn(): boolean {
  return useAccountState((state) => state.account !== null);
}

export function useUnsyncedCount(): number {
  return useAppState((state) => countOutbox(state.shards));
}
