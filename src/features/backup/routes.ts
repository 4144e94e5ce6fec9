import type { ScreenTable } from '@/navigation/screenTable';

export type BackupRoutes = {
  Backup: undefined;
  Restore: undefined;
};

export const backupScreens = {} as ScreenTable<BackupRoutes>;
