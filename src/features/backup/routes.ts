import type { ScreenTable } from '@/navigation/screenTable';

import { BackupScreen } from './BackupScreen';
import { RestoreScreen } from './RestoreScreen';

export type BackupRoutes = {
  Backup: undefined;
  Restore: undefined;
};

export const backupScreens: ScreenTable<BackupRoutes> = {
  Backup: { component: BackupScreen },
  Restore: { component: RestoreScreen },
};
