import { createStore, type StoreApi } from 'zustand/vanilla';

import { toIsoDate, type IsoDate } from '@/domain/dates';
import type { Change } from '@/domain/ledger/changes';
import { applyChange } from '@/domain/sync/envelope';
import type { Services } from '@/services/services';

import { eraseStoredData } from './persistence/eraseStoredData';
import { DAMAGED_KEY_PREFIX, getEnvelope, PREFERENCES_KEY, serializeValue } from './persistence/layout';
import { createEmptyData, loadStoredData, type StoredData } from './persistence/loadStoredData';
import {
  applyShardWrites,
  planShardWrites,
  type EnvelopeWrite,
  type ShardWrite,
} from './persistence/shardWrites';
import type { Preferences } from './preferences';
import { createTaskQueue } from './taskQueue';

export interface AppState extends StoredData {
  today: IsoDate;
}

/** Restores the records that a commit changed. */
export type Undo = () => Promise<unknown>;

export type StoreServices = Pick<Services, 'clock' | 'createId' | 'storage'>;

/**
 * The books in memory and on disk. Writes run one at a time, each planned against the latest state, and reach
 * memory only after storage accepts them. A write that fails rejects.
 */
export interface AppStore extends Pick<StoreApi<AppState>, 'getState' | 'getInitialState' | 'subscribe'> {
  services: StoreServices;
  /** Writes the user's changes, in the order of their collections. */
  commit(planChanges: (state: AppState) => readonly Change[]): Promise<Undo>;
  /** Writes versions that already have their change ids, for sync and restore. */
  writeEnvelopes(planWrites: (state: AppState) => readonly EnvelopeWrite[]): Promise<void>;
  updatePreferences(values: Partial<Preferences>): Promise<void>;
  /** Stores the raw text of a damaged value that a backup carried. */
  addDamagedValue(name: string, text: string): Promise<void>;
  /** Removes every stored key of the app. */
  erase(): Promise<void>;
  refreshToday(): void;
}

export function createAppStore(services: StoreServices, data: StoredData): AppStore {
  const { clock, createId, storage } = services;
  const { getState, getInitialState, setState, subscribe } = createStore<AppState>(() => ({
    ...data,
    today: toIsoDate(clock.getTime()),
  }));
  const enqueue = createTaskQueue();

  async function storeEnvelopes(writes: readonly EnvelopeWrite[]): Promise<void> {
    const completedWrites: ShardWrite[] = [];
    try {
      for (const shardWrite of planShardWrites(getState().shards, writes)) {
        await storage.setItem(shardWrite.key, serializeValue(shardWrite.shard));
        completedWrites.push(shardWrite);
      }
    } finally {
      // After a failure, memory must still match storage.
      if (completedWrites.length > 0) setState(applyShardWrites(getState(), completedWrites));
    }
  }

  function commit(planChanges: (state: AppState) => readonly Change[]): Promise<Undo> {
    return enqueue(async () => {
      const state = getState();
      const changes = planChanges(state);
      const now = clock.getTime();
      await storeEnvelopes(
        changes.map((change) => {
          const { collection, id } = change;
          return {
            collection,
            id,
            envelope: applyChange(getEnvelope(state.shards, collection, id), change, now, createId),
          };
        }),
      );
      const inverseChanges = changes
        .map(({ collection, id }) => ({ collection, id, record: state.books[collection].get(id) ?? null }))
        .reverse();
      return () => commit(() => inverseChanges);
    });
  }

  async function eraseData(): Promise<void> {
    try {
      await eraseStoredData(storage);
    } catch (error) {
      // Any subset of the keys may remain, so memory is rebuilt from storage.
      const result = await loadStoredData(storage);
      if (result.status === 'loaded') setState(result.data);
      throw error;
    }
    setState(createEmptyData());
  }

  return {
    getState,
    getInitialState,
    subscribe,
    services,
    commit,
    writeEnvelopes: (planWrites) => enqueue(() => storeEnvelopes(planWrites(getState()))),
    updatePreferences: (values) =>
      enqueue(async () => {
        const preferences = { ...getState().preferences, ...values };
        await storage.setItem(PREFERENCES_KEY, serializeValue(preferences));
        setState({ preferences });
      }),
    addDamagedValue: (name, text) =>
      enqueue(async () => {
        await storage.setItem(DAMAGED_KEY_PREFIX + name, text);
        setState({ damagedValues: new Map(getState().damagedValues).set(name, text) });
      }),
    erase: () => enqueue(eraseData),
    refreshToday() {
      const today = toIsoDate(clock.getTime());
      if (today !== getState().today) setState({ today });
    },
  };
}
