import { listReceiptIds } from '@/domain/ledger/receiptIds';
import type { MediaStore } from '@/services/mediaStore';

import type { AppStore } from '../appStore';

/** Removes the images that no record refers to. Call it only while no form, scan, restore or Undo holds one. */
export async function removeUnusedReceipts(store: AppStore, mediaStore: MediaStore): Promise<void> {
  // Listed first, so that an image stored while this runs is not a candidate.
  const storedIds = await mediaStore.listIds();
  const referencedIds = listReceiptIds(store.getState().books);
  // Records that were set aside as damaged may refer to any image.
  if (store.getState().damagedValues.size > 0) return;
  await Promise.all(storedIds.filter((id) => !referencedIds.has(id)).map((id) => mediaStore.remove(id)));
}
