import type { RemoteRecord } from '@/domain/sync/envelope';
import { CloudError, type CloudBackend } from '@/services/cloudBackend';
import type { Shards } from '@/store/persistence/layout';

/** What the pusher and the puller of one signed-in session share. */
export interface SyncContext {
  uid: string;
  cloud: CloudBackend;
  getShards(): Shards;
  storeRecords(records: readonly RemoteRecord[]): Promise<void>;
  /** Called whenever the status of either may have changed. */
  onChange(): void;
}

export type SyncFailure = 'unreachable' | 'refused' | 'signedOut' | 'storage';

export function toSyncFailure(error: unknown): SyncFailure {
  if (!(error instanceof CloudError)) return 'storage';
  return error.code === 'refused' || error.code === 'signedOut' ? error.code : 'unreachable';
}
