import type { Services } from '@/services/services';

import type { AppStore } from '../appStore';

export type FileServices = Pick<Services, 'mediaStore' | 'system'>;

/** Removes the books, the preferences, the sync state and every file. Sync must already be stopped. */
export async function eraseLocalData(store: AppStore, { mediaStore, system }: FileServices): Promise<void> {
  await store.erase();
  for (const id of await mediaStore.listIds()) await mediaStore.remove(id);
  await system.removeTemporaryFiles();
}
