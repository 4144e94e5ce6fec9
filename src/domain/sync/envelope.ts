import type { Timestamp } from '../dates';
import { stringifyCanonically } from '../hash';
import type { Change } from '../ledger/changes';
import type { CollectionName } from '../ledger/records';

/** The `updatedAt` of onboarding's profile, so that it loses every conflict with an edit. */
export const DEFAULT_UPDATED_AT: Timestamp = 0;

/** Marks the change id of a write that only advanced a template's next date. */
export const ADVANCE_ID_PREFIX = 'advance-';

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

export interface RecordKey {
  collection: CollectionName;
  id: string;
}

export interface RemoteRecord extends RecordKey {
  version: RemoteVersion;
}

export function getRecordPath({ collection, id }: RecordKey): string {
  return `${collection}/${id}`;
}

export function getCurrentVersion(envelope: Envelope | undefined): Version | undefined {
  return envelope?.pending ?? envelope?.remote;
}

/** Returns the change ids of `version` that `other` lacks. */
export function listExclusiveChangeIds(version: Version, other: Version): string[] {
  const otherIds = new Set(other.changeIds);
  return version.changeIds.filter((changeId) => !otherIds.has(changeId));
}

export function includesVersion(version: Version, other: Version): boolean {
  return listExclusiveChangeIds(other, version).length === 0;
}

function isTemplateAdvance(current: Version, { collection, record }: Change): boolean {
  const stringifyWithoutNextDate = (data: object | null): string =>
    stringifyCanonically({ ...data, nextDate: null });
  return (
    collection === 'templates' && stringifyWithoutNextDate(current.data) === stringifyWithoutNextDate(record)
  );
}

/** Returns `envelope` with `change` as its pending version. */
export function applyChange(
  envelope: Envelope | undefined,
  change: Change,
  now: Timestamp,
  createId: () => string,
): Envelope {
  const current = getCurrentVersion(envelope);
  const content = { data: change.record ?? {}, deleted: change.record === null };
  if (current && isTemplateAdvance(current, change)) {
    const changeIds = [...current.changeIds, ADVANCE_ID_PREFIX + createId()];
    return { ...envelope, pending: { ...content, updatedAt: current.updatedAt, changeIds } };
  }
  const changeIds = current ? [...current.changeIds, createId()] : [change.initialChangeId ?? createId()];
  const updatedAt = change.isDefault ? DEFAULT_UPDATED_AT : now;
  return { ...envelope, pending: { ...content, updatedAt, changeIds } };
}

/**
 * Returns `envelope` with the later of its remote version and `incoming`. The pending version is dropped only
 * when the cloud has all its edits. Returns `envelope` itself when nothing changes.
 */
export function applyRemoteVersion(envelope: Envelope | undefined, incoming: RemoteVersion): Envelope {
  const stored = envelope?.remote;
  const isStale = stored && stored.sequence >= incoming.sequence && includesVersion(stored, incoming);
  const remote = isStale ? stored : incoming;
  const pending =
    envelope?.pending && !includesVersion(remote, envelope.pending) ? envelope.pending : undefined;
  if (envelope && remote === stored && pending === envelope.pending) return envelope;
  return pending ? { remote, pending } : { remote };
}

/** Copies the four fields of a version, without a `sequence` or any other field that `version` carries. */
export function copyVersion({ data, deleted, updatedAt, changeIds }: Version): Version {
  return { data, deleted, updatedAt, changeIds };
}
