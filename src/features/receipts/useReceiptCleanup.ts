import { useEffect } from 'react';

import { useServices } from '@/services/services';
import type { AppStore } from '@/store/appStore';
import { removeUnusedReceipts } from '@/store/commands/receipts';
import { useAppStore } from '@/store/hooks';

/** The error boundary can mount the hook again in the same launch, while a restore is still running. */
const cleanedStores = new WeakSet<AppStore>();

/** Runs once per launch, the only time when no form, scan, restore or Undo holds an unreferenced image. */
export function useReceiptCleanup(): void {
  const store = useAppStore();
  const { mediaStore } = useServices();
  useEffect(() => {
    if (cleanedStores.has(store)) return;
    cleanedStores.add(store);
    // A failure is retried at the next launch.
    removeUnusedReceipts(store, mediaStore).catch(() => undefined);
  }, [mediaStore, store]);
}
