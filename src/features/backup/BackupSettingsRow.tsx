import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { useAppNavigation } from '@/navigation/hooks';

export function BackupSettingsRow(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon="archive-outline"
      title="Backup and restore"
      hasChevron
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
