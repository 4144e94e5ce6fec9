import { useEffect } from 'react';

import { useServices } from '@/services/services';

import { deleteExpiredDrafts } from './commands/drafts';
import { useAppStore } from './hooks';
import { useForegroundEffect } from './useForegroundEffect';

const DATE_POLL_INTERVAL_MS = 30_000;

/** Keeps `today` current, also across midnight with the app open, and deletes expired drafts and temporary files. */
export function useStoreMaintenance(): void {
  const store = useAppStore();
  const { system } = useServices();

  useEffect(() => {
    // A failure is retried at the next launch.
    system.removeTemporaryFiles().catch(() => undefined);
  }, [system]);

  useForegroundEffect(() => {
    store.refreshToday();
    // A failed write is retried on the next return to the foreground.
    deleteExpiredDrafts(store).catch(() => undefined);
  });

  useEffect(() => {
    const timer = setInterval(store.refreshToday, DATE_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [store]);
}
