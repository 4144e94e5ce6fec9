import { toIsoDate } from '@/domain/dates';
import { formatRelativeDate } from '@/domain/format';
import { usePreference, useToday } from '@/store/hooks';

/** "Today", "Dec 30, 2026", or null before the first backup. */
export function useLastBackupLabel(): string | null {
  const lastBackupAt = usePreference('lastBackupAt');
  const today = useToday();
  return lastBackupAt === null ? null : formatRelativeDate(toIsoDate(lastBackupAt), today);
}
