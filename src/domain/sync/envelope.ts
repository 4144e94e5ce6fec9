import type { Timestamp } from '../dates';
import type { Change } from '../ledger/changes';

/** One version of a record. */
export interface Version {
  /** Empty in a tombstone. */
  data: object;
  deleted: boolean;
  updatedAt: Timestamp;
  /** One id for each edit that this version includes. A version that has all of another's ids supersedes it. */
  changeIds: string[];
}

/** A version as the cloud holds it. `sequence` orders all of a user's writes. */
export interface RemoteVersion extends Version {
  sequence: number;
}

/** A record as the phone stores it. The records that have `pending` are the outbox. */
export interface Envelope {
  remote?: RemoteVersion;
  pending?: Version;
}

export function getCurrentVersion(envelope: Envelope | undefined): Version | undefined {
  return envelope?.pending ?? envelope?.remote;
}

/** Returns `envelope` with `change` as its pending version. */
export function applyChange(
  envelope: Envelope | undefined,
  change: Change,
  now: Timestamp,
  createId: () => string,
): Envelope {
  const current = getCurrentVersion(envelope);
  const changeIds = current ? [...current.changeIds, createId()] : [change.initialChangeId ?? createId()];
  const updatedAt = change.isDefault ? 0 : now;
  return {
    ...envelope,
    pending: { data: change.record ?? {}, deleted: change.record === null, updatedAt, changeIds },
  };
}
