import type { MediaStore } from '@/services/mediaStore';
import type { AppStore } from '@/store/appStore';

/** Removes the books, the preferences, the sync state and the receipt images. Sync must already be stopped. */
export async function eraseLocalData(store: AppStore, mediaStore: MediaStore): Promise<void> {
  await store.erase();
  for (const id of await mediaStore.listIds()) await mediaStore.remove(id);
}
