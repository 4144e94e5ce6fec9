import type { ReactElement } from 'react';

import type { IconStyle } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { formatInteger, joinDetails } from '@/domain/format';
import { useAppNavigation } from '@/navigation/hooks';
import { useToday } from '@/store/hooks';
import { useAccountState, useUnsyncedCount } from '@/sync/hooks';

import { describeSyncStatus, formatSyncTime, SESSION_ENDED_DESCRIPTION } from './describeSyncStatus';

function useSyncSummary(): IconStyle & { subtitle: string } {
  const { account, status, wasSessionEnded } = useAccountState((state) => state);
  const unsyncedCount = useUnsyncedCount();
  const today = useToday();
  if (!account && !wasSessionEnded) return { icon: 'cloud-outline', subtitle: 'Off · On this phone only' };

  const { icon, tone, title } = account ? describeSyncStatus(status) : SESSION_ENDED_DESCRIPTION;
  if (!account) return { icon, tone, subtitle: joinDetails(title, 'Sign in again') };
  const detail =
    unsyncedCount > 0
      ? `${formatInteger(unsyncedCount)} not synced`
      : status.lastSyncedAt !== null && formatSyncTime(status.lastSyncedAt, today);
  return { icon, tone, subtitle: joinDetails(title, detail) };
}

export function SyncSettingsRow(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListRow
      {...useSyncSummary()}
      title="Cloud sync"
      hasChevron
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
