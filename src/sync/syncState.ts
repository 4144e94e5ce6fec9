import type { Timestamp } from '@/domain/dates';
import type { CollectionName } from '@/domain/ledger/records';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import { parseValue, serializeValue, SYNC_KEY } from '@/store/persistence/layout';

export type Cursors = Partial<Record<CollectionName, number>>;

export interface SyncState {
  /** The account that the stored remote versions and `cursors` belong to. Null when that is unknown. */
  uid: string | null;
  /** Per collection, the sequence up to which every document is stored. */
  cursors: Cursors;
  lastSyncedAt: Timestamp | null;
}

export function createSyncState(uid: string | null): SyncState {
  return { uid, cursors: {}, lastSyncedAt: null };
}

/** A damaged value counts as missing, which costs only a full pull. */
export async function loadSyncState(storage: KeyValueStorage): Promise<SyncState | null> {
  const [entry] = await storage.multiGet([SYNC_KEY]);
  try {
    return { ...createSyncState(null), ...parseValue(entry?.[1] ?? '') };
  } catch {
    return null;
  }
}

export function saveSyncState(storage: KeyValueStorage, state: SyncState): Promise<void> {
  return storage.setItem(SYNC_KEY, serializeValue(state));
}
