import { toIsoDate, type Timestamp } from '@/domain/dates';
import { useServices } from '@/services/services';
import { writeBackup } from '@/store/backup/writeBackup';
import { useAppStore } from '@/store/hooks';
import type { StoredData } from '@/store/persistence/loadStoredData';

import { useProgressMutation, type ProgressMutation } from './useProgressMutation';

export type BackupMutation = ProgressMutation<{ hasDamagedValues: boolean }, { includesImages: boolean }>;

/** Writes `getData()` to a file and opens the share sheet. It needs no store. */
export function useShareBackup(
  getData: () => StoredData,
  onShared?: (createdAt: Timestamp) => Promise<void>,
): BackupMutation {
  const { clock, fileSharing, mediaStore } = useServices();
  return useProgressMutation(async ({ includesImages }, onProgress) => {
    const createdAt = clock.getTime();
    const source = { data: getData(), mediaStore: includesImages ? mediaStore : null, createdAt };
    let result = { hasDamagedValues: false };
    await fileSharing.shareFile({
      name: `Milepenny-backup-${toIsoDate(createdAt)}.zip`,
      mimeType: 'application/zip',
      async writeContent(writeChunk) {
        result = await writeBackup(source, writeChunk, onProgress);
      },
    });
    await onShared?.(createdAt);
    return result;
  });
}

/** Backs up the open books and records the time. */
export function useSaveBackup(): BackupMutation {
  const store = useAppStore();
  // The file is already shared, so a failure to record its time is not a failed backup.
  return useShareBackup(store.getState, (lastBackupAt) =>
    store.updatePreferences({ lastBackupAt }).catch(() => undefined),
  );
}
