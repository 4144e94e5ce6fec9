// The parts and the limits of a backup file (docs/storage.md).
import type { Timestamp } from '@/domain/dates';
import type { CollectionName } from '@/domain/ledger/records';
import type { Version } from '@/domain/sync/envelope';
import { isCollectionName, isValidVersion } from '@/domain/sync/validation';

/** The first part. Its name identifies a backup, and every format version keeps its `version` field. */
export const MANIFEST_NAME = 'milepenny-backup.json';

export interface Manifest {
  /** The `FORMAT_VERSION` of the records. */
  version: number;
  createdAt: Timestamp;
  /** Every other part, so that a missing one is detected. */
  partNames: string[];
}

/** A record's current version. It has no sync state. */
export interface BackupRecord extends Version {
  id: string;
}

export type Part =
  | { kind: 'records'; collection: CollectionName; index: number }
  | { kind: 'image'; id: string }
  | { kind: 'damaged'; name: string };

/** Applies to the file and to its unpacked content. */
export const MAX_BACKUP_BYTES = 2_000_000_000;

/** A part is in memory as a whole. */
export const MAX_PART_BYTES = 20_000_000;

/** All parts other than images are in memory together. */
export const MAX_TEXT_BYTES = 100_000_000;

/** The most that a ZIP file holds without the ZIP64 extension. */
export const MAX_PART_COUNT = 65_535;

/** Awaited after each part, so the caller can yield to the UI, or reject to cancel. */
export type ProgressListener = (fraction: number) => Promise<void>;

export type BackupErrorCode = 'foreign' | 'damaged' | 'newerFormat' | 'oversized' | 'unreadable';

export class BackupError extends Error {
  readonly code: BackupErrorCode;

  constructor(code: BackupErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export function formatPartName(part: Part): string {
  switch (part.kind) {
    case 'records':
      return `records/${part.collection}/${part.index}.json`;
    case 'image':
      return `receipts/${part.id}.jpg`;
    case 'damaged':
      return `damaged/${part.name}.txt`;
  }
}

/** An id or a name that it returns is safe as a file name. */
export function parsePartName(partName: string): Part {
  const [, collection, index] = /^records\/(\w+)\/(\d+)\.json$/.exec(partName) ?? [];
  if (isCollectionName(collection)) return { kind: 'records', collection, index: Number(index) };
  const [, id] = /^receipts\/([\w-]+)\.jpg$/.exec(partName) ?? [];
  if (id) return { kind: 'image', id };
  const [, name] = /^damaged\/([\w-]+)\.txt$/.exec(partName) ?? [];
  if (name) return { kind: 'damaged', name };
  throw new BackupError('damaged', `Part name "${partName}" matches no kind of part`);
}

export function isBackupRecord(collection: CollectionName, value: unknown): value is BackupRecord {
  const id = (value as Partial<BackupRecord> | null)?.id;
  // A shard is a plain object, in which `__proto__` cannot be a key.
  return typeof id === 'string' && id !== '' && id !== '__proto__' && isValidVersion(collection, id, value);
}

export function assertWithinLimit(name: string, value: number, limit: number): void {
  if (value > limit) throw new BackupError('oversized', `${name} is ${value}, above the limit of ${limit}`);
}

/** Returns a function that adds one part to running totals, and throws at the first limit that it exceeds. */
export function createLimitCheck(): (partName: string, byteCount: number) => void {
  let totalBytes = 0;
  let textBytes = 0;
  return (partName, byteCount) => {
    totalBytes += byteCount;
    if (!partName.endsWith('.jpg')) textBytes += byteCount;
    assertWithinLimit(`The byte count of ${partName}`, byteCount, MAX_PART_BYTES);
    assertWithinLimit('The unpacked byte count', totalBytes, MAX_BACKUP_BYTES);
    assertWithinLimit('The byte count of the text parts', textBytes, MAX_TEXT_BYTES);
  };
}
