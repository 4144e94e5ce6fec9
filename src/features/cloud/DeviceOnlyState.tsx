import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { useAppNavigation } from '@/navigation/hooks';

/** What the sync screens show in a build without a cloud. */
export function DeviceOnlyState(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="phone-portrait-outline"
      title="Your books are on this phone only"
      message="This version of Milepenny has no cloud sync. A backup file keeps your books safe if the phone is lost."
      action={{ label: 'Back up to a file', onPress: () => navigation.navigate('Backup') }}
    />
  );
}
