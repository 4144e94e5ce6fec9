import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { useAppNavigation } from '@/navigation/hooks';

export function SyncSettingsRow(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListRow icon="cloud-outline" title="Cloud sync" hasChevron onPress={() => navigation.navigate('Sync')} />
  );
}
