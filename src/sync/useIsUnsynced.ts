import type { CollectionName } from '@/domain/ledger/records';
import { useAppState } from '@/store/hooks';
import { getEnvelope } from '@/store/persistence/layout';

import { useIsSignedIn } from './hooks';

/** Always false when signed out. */
export function useIsUnsynced(collection: CollectionName, id: string): boolean {
  const isSignedIn = useIsSignedIn();
  return useAppState(
    ({ shards }) => isSignedIn && getEnvelope(shards, collection, id)?.pending !== undefined,
  );
}
