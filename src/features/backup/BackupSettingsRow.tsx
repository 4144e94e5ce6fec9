import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { useAppNavigation } from '@/navigation/hooks';

import { useLastBackupLabel } from './useLastBackupLabel';

export function BackupSettingsRow(): ReactElement {
  const navigation = useAppNavigation();
  const lastBackupLabel = useLastBackupLabel();
  return (
    <ListRow
      icon="archive-outline"
      title="Backup and restore"
      subtitle={lastBackupLabel ? `Last backup: ${lastBackupLabel}` : 'No backup yet'}
      hasChevron
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
