import type { CollectionName } from '@/domain/ledger/records';

export function useIsUnsynced(_collection: CollectionName, _id: string): boolean {
  return false;
}
