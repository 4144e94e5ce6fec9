import {
  BackupError,
  MAX_BACKUP_BYTES,
  MAX_PART_BYTES,
  MAX_TEXT_BYTES,
  type BackupErrorCode,
} from '@/store/backup/format';

export const SIZE_LIMITS_TEXT = `A backup holds up to ${MAX_BACKUP_BYTES / 1e9} GB, with up to ${MAX_TEXT_BYTES / 1e6} MB of records and ${MAX_PART_BYTES / 1e6} MB in any one item.`;

const REFUSALS: Record<BackupErrorCode, { title: string; reason: string }> = {
  foreign: {
    title: 'This isn’t a Milepenny backup',
    reason: 'wasn’t made by Milepenny. Look for a file whose name starts with “Milepenny-backup”.',
  },
  damaged: {
    title: 'This backup is damaged',
    reason: 'is incomplete or has been altered. Download it again, or choose another backup.',
  },
  newerFormat: {
    title: 'Update Milepenny to open this backup',
    reason: 'was made by a newer version of the app.',
  },
  oversized: { title: 'This file is too large', reason: `is over the limit. ${SIZE_LIMITS_TEXT}` },
  unreadable: {
    title: 'The file couldn’t be opened',
    reason: 'couldn’t be read. Check that it has finished downloading and that your phone has free storage.',
  },
};

/** `fileName` is null when the picker itself failed. */
export function describeRefusal(error: Error, fileName: string | null): { title: string; message: string } {
  const { title, reason } = REFUSALS[error instanceof BackupError ? error.code : 'unreadable'];
  return { title, message: `${fileName === null ? 'It' : `“${fileName}”`} ${reason} Nothing was changed.` };
}
