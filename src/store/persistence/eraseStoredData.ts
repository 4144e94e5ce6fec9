import type { KeyValueStorage } from '@/services/keyValueStorage';

import { findKeyCollection, SYNC_KEY } from './layout';
import { listStoredKeys } from './loadStoredData';

export async function eraseStoredData(storage: KeyValueStorage): Promise<void> {
  // A cursor that outlived its records would keep sync from pulling them again.
  await storage.multiRemove([SYNC_KEY]);
  // The profile is removed last, so an interrupted erase never shows onboarding over remaining records.
  const keys = await listStoredKeys(storage);
  await storage.multiRemove(keys.filter((key) => findKeyCollection(key) !== 'profile'));
  await storage.multiRemove(keys.filter((key) => findKeyCollection(key) === 'profile'));
}
