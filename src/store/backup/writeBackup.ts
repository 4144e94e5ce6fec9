import { strToU8, Zip, ZipPassThrough } from 'fflate';

import type { Timestamp } from '@/domain/dates';
import { computeDigest } from '@/domain/hash';
import { COLLECTION_NAMES } from '@/domain/ledger/books';
import { listReceiptIds } from '@/domain/ledger/receiptIds';
import type { CollectionName } from '@/domain/ledger/records';
import { copyVersion, getCurrentVersion } from '@/domain/sync/envelope';
import type { MediaStore } from '@/services/mediaStore';

import {
  assertWithinLimit,
  createLimitCheck,
  formatPartName,
  isBackupRecord,
  MANIFEST_NAME,
  MAX_BACKUP_BYTES,
  MAX_PART_COUNT,
  type BackupRecord,
  type Manifest,
  type Part,
  type ProgressListener,
} from './format';
import { listUnresolvedDamage } from '../persistence/damagedValues';
import { FORMAT_VERSION, listShards, type Shards } from '../persistence/layout';
import type { StoredData } from '../persistence/loadStoredData';

const RECORDS_PER_PART = 500;

export interface BackupSource {
  data: StoredData;
  /** Null leaves out the images. */
  mediaStore: MediaStore | null;
  createdAt: Timestamp;
}

/** Content is produced on demand, so one part is in memory at a time. */
type PlannedPart = Part & { getContent(): Promise<Uint8Array> };

function encodeJson(value: object): Uint8Array {
  return strToU8(JSON.stringify(value));
}

function planDamagedPart(name: string, text: string): PlannedPart {
  return { kind: 'damaged', name, getContent: async () => strToU8(text) };
}

function planRecordParts(shards: Shards, collection: CollectionName): PlannedPart[] {
  const validRecords: BackupRecord[] = [];
  const invalidRecords: BackupRecord[] = [];
  for (const shard of listShards(shards, collection)) {
    for (const id in shard) {
      const record = { id, ...copyVersion(getCurrentVersion(shard[id])!) };
      (isBackupRecord(collection, record) ? validRecords : invalidRecords).push(record);
    }
  }

  const parts: PlannedPart[] = [];
  for (let start = 0; start < validRecords.length; start += RECORDS_PER_PART) {
    const getContent = async (): Promise<Uint8Array> =>
      encodeJson(validRecords.slice(start, start + RECORDS_PER_PART));
    parts.push({ kind: 'records', collection, index: parts.length, getContent });
  }
  // One invalid record in a records part would make restore refuse the whole file.
  if (invalidRecords.length > 0) {
    const text = JSON.stringify(invalidRecords);
    parts.push(planDamagedPart(`invalid-${collection}-${computeDigest(text)}`, text));
  }
  return parts;
}

/** Returns the ids of the images that this phone holds and a record refers to. A damaged value may refer to any. */
export async function listBackupImageIds(data: StoredData, mediaStore: MediaStore): Promise<string[]> {
  const storedIds = await mediaStore.listIds();
  if (listUnresolvedDamage(data).length > 0) return storedIds;
  const receiptIds = listReceiptIds(data.books);
  return storedIds.filter((id) => receiptIds.has(id));
}

async function planImageParts({ data, mediaStore }: BackupSource): Promise<PlannedPart[]> {
  if (!mediaStore) return [];
  return (await listBackupImageIds(data, mediaStore)).map((id) => ({
    kind: 'image',
    id,
    async getContent() {
      const bytes = await mediaStore.get(id);
      if (!bytes) throw new Error(`Image ${id} was removed during the backup`);
      return bytes;
    },
  }));
}

/** Streams a backup to `writeChunk`. It rejects instead of completing a file that `readBackup` would refuse. */
export async function writeBackup(
  source: BackupSource,
  writeChunk: (chunk: Uint8Array) => void,
  onProgress: ProgressListener,
): Promise<{ hasDamagedValues: boolean }> {
  const { data, createdAt } = source;
  const parts = [
    ...COLLECTION_NAMES.flatMap((collection) => planRecordParts(data.shards, collection)),
    ...listUnresolvedDamage(data).map(([name, text]) => planDamagedPart(name, text)),
    ...(await planImageParts(source)),
  ];
  assertWithinLimit('The part count', parts.length + 1, MAX_PART_COUNT);

  const checkLimits = createLimitCheck();
  let fileByteCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    fileByteCount += chunk.length;
    assertWithinLimit('The file’s byte count', fileByteCount, MAX_BACKUP_BYTES);
    writeChunk(chunk);
  });

  function addEntry(name: string, content: Uint8Array): void {
    checkLimits(name, content.length);
    // Entries are uncompressed: JPEG does not shrink, and `Zip` retains the buffers of every `ZipDeflate`.
    const entry = new ZipPassThrough(name);
    entry.mtime = createdAt;
    zip.add(entry);
    entry.push(content, true);
  }

  const manifest: Manifest = { version: FORMAT_VERSION, createdAt, partNames: parts.map(formatPartName) };
  addEntry(MANIFEST_NAME, encodeJson(manifest));
  for (const [index, part] of parts.entries()) {
    addEntry(formatPartName(part), await part.getContent());
    await onProgress((index + 1) / parts.length);
  }
  zip.end();
  return { hasDamagedValues: parts.some((part) => part.kind === 'damaged') };
}
