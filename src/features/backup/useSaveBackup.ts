import { useState } from 'react';

import { toIsoDate, type Timestamp } from '@/domain/dates';
import { useServices } from '@/services/services';
import { writeBackup } from '@/store/backup/writeBackup';
import { useAppStore } from '@/store/hooks';
import type { StoredData } from '@/store/persistence/loadStoredData';

import { useProgressMutation, type ProgressMutation } from './useProgressMutation';

interface SharedBackup {
  createdAt: Timestamp;
  hasDamagedValues: boolean;
}

export type BackupMutation = ProgressMutation<SharedBackup, { includesImages: boolean }> & {
  /** The share sheet does not report whether the file was saved, so this is false until `confirmSaved`. */
  isSaved: boolean;
  confirmSaved: () => void;
};

/** Writes `getData()` to a file and opens the share sheet. It needs no store. */
export function useShareBackup(
  getData: () => StoredData,
  onSaved?: (createdAt: Timestamp) => void,
): BackupMutation {
  const { clock, fileSharing, mediaStore } = useServices();
  const [isSaved, setIsSaved] = useState(false);
  const mutation = useProgressMutation<SharedBackup, { includesImages: boolean }>(
    async ({ includesImages }, onProgress) => {
      setIsSaved(false);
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
      return { ...result, createdAt };
    },
  );

  function confirmSaved(): void {
    if (!mutation.isSuccess) return;
    setIsSaved(true);
    onSaved?.(mutation.data.createdAt);
  }

  return { ...mutation, isSaved, confirmSaved };
}

/** Backs up the open books, and records the time once the user confirms that the file is saved. */
export function useSaveBackup(): BackupMutation {
  const store = useAppStore();
  // The file is already saved, so a failure to record its time is not a failed backup.
  return useShareBackup(store.getState, (lastBackupAt) => {
    store.updatePreferences({ lastBackupAt }).catch(() => undefined);
  });
}
