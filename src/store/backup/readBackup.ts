import { strFromU8 } from 'fflate';

import type { Timestamp } from '@/domain/dates';
import { COLLECTION_NAMES } from '@/domain/ledger/books';
import type { CollectionName } from '@/domain/ledger/records';
import { copyVersion, type Version } from '@/domain/sync/envelope';
import type { PickedDocument } from '@/services/documentPicker';

import {
  assertWithinLimit,
  BackupError,
  createLimitCheck,
  isBackupRecord,
  MANIFEST_NAME,
  MAX_BACKUP_BYTES,
  parsePartName,
  type Manifest,
  type ProgressListener,
} from './format';
import { hasFirstEntry, readZipEntries, readZipEntry, type ZipEntry } from './zipReader';
import { FORMAT_VERSION } from '../persistence/layout';

export interface BackupImage {
  id: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

/** A file that passed every check. Its images stay in the file until they are restored. */
export interface Backup {
  createdAt: Timestamp;
  /** By collection and record id, tombstones included. */
  versions: Record<CollectionName, Map<string, Version>>;
  images: BackupImage[];
  damagedValues: Map<string, string>;
}

/** The largest time value of a `Date`. */
const MAX_TIMESTAMP = 8.64e15;

function parseJson(partName: string, bytes: Uint8Array): unknown {
  try {
    return JSON.parse(strFromU8(bytes));
  } catch {
    throw new BackupError('damaged', `${partName} is not JSON`);
  }
}

function parseManifest(bytes: Uint8Array): Manifest {
  const { version, createdAt, partNames } = (parseJson(MANIFEST_NAME, bytes) ?? {}) as Partial<Manifest>;
  if (typeof version === 'number' && version > FORMAT_VERSION)
    throw new BackupError('newerFormat', `Backup format version ${version} is later than ${FORMAT_VERSION}`);
  const hasTimestamp = typeof createdAt === 'number' && Math.abs(createdAt) <= MAX_TIMESTAMP;
  if (version !== FORMAT_VERSION || !hasTimestamp || !Array.isArray(partNames))
    throw new BackupError('damaged', `${MANIFEST_NAME} has an invalid version, createdAt or partNames`);
  return { version, createdAt, partNames };
}

function getEntry(entries: Map<string, ZipEntry>, name: string): ZipEntry {
  const entry = entries.get(name);
  if (!entry) throw new BackupError('damaged', `The file has no part ${name}`);
  return entry;
}

/** A file is a backup, if only a damaged one, when its first header or its directory names the manifest. */
async function readBackupEntries(file: PickedDocument): Promise<Map<string, ZipEntry>> {
  if (await hasFirstEntry(file, MANIFEST_NAME)) return readZipEntries(file);
  const entries = await readZipEntries(file).catch((error: BackupError) => {
    if (error.code === 'unreadable') throw error;
    return null;
  });
  if (!entries?.has(MANIFEST_NAME)) throw new BackupError('foreign', `The file has no ${MANIFEST_NAME}`);
  return entries;
}

function addRecords(backup: Backup, collection: CollectionName, partName: string, bytes: Uint8Array): void {
  const records = parseJson(partName, bytes);
  if (!Array.isArray(records)) throw new BackupError('damaged', `${partName} is not an array`);
  const versions = backup.versions[collection];
  records.forEach((record: unknown, index) => {
    if (!isBackupRecord(collection, record) || versions.has(record.id))
      throw new BackupError('damaged', `Record ${index} of ${partName} is invalid or has a duplicate id`);
    versions.set(record.id, copyVersion(record));
  });
}

function createImage(file: PickedDocument, entry: ZipEntry, id: string): BackupImage {
  return { id, byteCount: entry.byteCount, readBytes: () => readZipEntry(file, entry) };
}

/** Checks every part of `file` and writes nothing. A file that fails a check rejects with a `BackupError`. */
export async function readBackup(file: PickedDocument, onProgress: ProgressListener): Promise<Backup> {
  assertWithinLimit('The file’s byte count', file.byteCount, MAX_BACKUP_BYTES);
  const entries = await readBackupEntries(file);
  const { createdAt, partNames } = parseManifest(await readZipEntry(file, getEntry(entries, MANIFEST_NAME)));
  const partEntries = partNames.map((name) => getEntry(entries, name));
  const checkLimits = createLimitCheck();
  partEntries.forEach(({ name, byteCount }) => checkLimits(name, byteCount));

  const versions = Object.fromEntries(
    COLLECTION_NAMES.map((name) => [name, new Map()]),
  ) as Backup['versions'];
  const backup: Backup = { createdAt, versions, images: [], damagedValues: new Map() };
  for (const [index, entry] of partEntries.entries()) {
    const part = parsePartName(entry.name);
    const bytes = await readZipEntry(file, entry);
    if (part.kind === 'records') addRecords(backup, part.collection, entry.name, bytes);
    else if (part.kind === 'image') backup.images.push(createImage(file, entry, part.id));
    else backup.damagedValues.set(part.name, strFromU8(bytes));
    await onProgress((index + 1) / partEntries.length);
  }
  return backup;
}
