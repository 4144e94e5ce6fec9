import { useContext } from 'react';

import { SyncControllerContext } from './hooks';

/** Stops sync and signs out, leaving the cloud's data. It does nothing when signed out. */
export function useSignOut(): () => Promise<void> {
  const controller = useContext(SyncControllerContext);
  return async () => controller?.signOut();
}
