import type { KeyValueStorage } from '@/services/keyValueStorage';

import { applyResult } from './standInDelay';

/** `failed` and `slow` apply to writes, and `unreadable` to reads. */
export const STORAGE_RESULTS = ['success', 'failed', 'slow', 'unreadable'] as const;

export interface FakeStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** Simulates a crash: after this many more writes, every write fails. */
  remainingWriteCount: number;
}

export function createFakeStorage(
  values: Map<string, string> = new Map(),
  getResult: () => (typeof STORAGE_RESULTS)[number] = () => 'success',
): FakeStorage {
  async function beginWrite(): Promise<void> {
    storage.remainingWriteCount -= 1;
    await applyResult('storage', storage.remainingWriteCount < 0 ? 'failed' : getResult());
  }

  const storage: FakeStorage = {
    values,
    remainingWriteCount: Infinity,
    async getAllKeys() {
      await applyResult('storage', getResult() === 'unreadable' ? 'failed' : 'success');
      return [...values.keys()];
    },
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    async setItem(key, value) {
      await beginWrite();
      values.set(key, value);
    },
    async multiRemove(keys) {
      await beginWrite();
      keys.forEach((key) => values.delete(key));
    },
  };
  return storage;
}
