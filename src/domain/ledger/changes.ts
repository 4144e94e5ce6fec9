import type { CollectionName, RecordTypes } from './records';

/** One edit to the books. Commands plan a list of these, and the store writes them in order. */
export interface Change {
  collection: CollectionName;
  id: string;
  /** Null deletes the record. */
  record: RecordTypes[CollectionName] | null;
  /** A deterministic change id for a record's first write, so the same action on two devices merges as one. */
  initialChangeId?: string;
  /** Dates the write at the epoch, so that it loses every conflict with a record that the user already has. */
  isDefault?: boolean;
}

export function putRecord<Name extends CollectionName>(
  collection: Name,
  record: RecordTypes[Name],
  initialChangeId?: string,
): Change {
  return { collection, id: record.id, record, initialChangeId };
}

export function deleteRecord(collection: CollectionName, id: string): Change {
  return { collection, id, record: null };
}
