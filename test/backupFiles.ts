import { readBackup } from '@/store/backup/readBackup';
import { restoreBackup } from '@/store/backup/restoreBackup';
import { writeBackup } from '@/store/backup/writeBackup';

import { createMemoryDocument } from '../dev/fakeDocumentPicker';
import { createFakeMediaStore } from '../dev/fakeMediaStore';

export const BACKUP_TIME = new Date('2027-01-04T12:00').getTime();

export async function ignoreProgress() {}

/** Returns the bytes of a backup of `data`, which is a store's state. */
export async function createBackupBytes(data, images = new Map()) {
  const chunks = [];
  const source = { data, mediaStore: createFakeMediaStore(undefined, images), createdAt: BACKUP_TIME };
  await writeBackup(source, (chunk) => chunks.push(chunk), ignoreProgress);
  return new Uint8Array(Buffer.concat(chunks));
}

export function readBackupBytes(bytes) {
  return readBackup(createMemoryDocument('backup.zip', bytes), ignoreProgress);
}

export async function restoreBackupBytes(store, bytes, mediaStore = createFakeMediaStore()) {
  await restoreBackup(store, mediaStore, await readBackupBytes(bytes), ignoreProgress);
}
