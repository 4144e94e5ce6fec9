import { format } from 'date-fns/format';

import type { IconStyle } from '@/components/Icon';
import { toIsoDate, type IsoDate, type Timestamp } from '@/domain/dates';
import { formatCount, formatRelativeDate } from '@/domain/format';
import type { SyncStatus } from '@/sync/syncSession';

export interface SyncDescription extends IconStyle {
  title: string;
  message: string;
}

const PHASE_DESCRIPTIONS: Record<SyncStatus['phase'], SyncDescription> = {
  synced: {
    icon: 'cloud-done-outline',
    tone: 'positive',
    title: 'Up to date',
    message: 'Your books are safe in the cloud.',
  },
  syncing: { icon: 'sync-outline', title: 'Syncing…', message: 'You can keep working.' },
  offline: {
    icon: 'cloud-offline-outline',
    tone: 'neutral',
    title: 'Offline',
    message: 'Changes are saved on this phone and will sync when you’re back online.',
  },
  unreachable: {
    icon: 'cloud-offline-outline',
    tone: 'accent',
    title: 'Can’t reach the cloud',
    message: 'Changes are saved on this phone. Milepenny will keep trying.',
  },
  refused: {
    icon: 'alert-circle-outline',
    tone: 'negative',
    title: 'Sync error',
    message: 'The cloud refused to sync. Your books are safe on this phone, and Milepenny will keep trying.',
  },
  storage: {
    icon: 'alert-circle-outline',
    tone: 'negative',
    title: 'Sync error',
    message: 'This phone couldn’t save changes from the cloud. Free up some storage, then sync again.',
  },
  signedOut: {
    icon: 'log-out-outline',
    tone: 'accent',
    title: 'Signed out',
    message: 'Your sign-in ended, or your cloud data was deleted. Your books are still on this phone.',
  },
};

export const SESSION_ENDED_DESCRIPTION = PHASE_DESCRIPTIONS.signedOut;

export function describeSyncStatus({ phase, refusedKeys, malformedCount }: SyncStatus): SyncDescription {
  if (phase === 'synced' && refusedKeys.length > 0) {
    const message = `The cloud refused ${formatCount(refusedKeys.length, 'change')}. Everything else is synced.`;
    return { ...PHASE_DESCRIPTIONS.refused, message };
  }
  if (phase === 'synced' && malformedCount > 0) {
    const message = `${formatCount(malformedCount, 'item')} in the cloud can’t be read. Updating Milepenny may fix this. Everything else is synced.`;
    return { ...PHASE_DESCRIPTIONS.refused, message };
  }
  return PHASE_DESCRIPTIONS[phase];
}

/** "Today, 2:05 PM". */
export function formatSyncTime(time: Timestamp | null, today: IsoDate): string {
  return time === null
    ? 'Not yet'
    : `${formatRelativeDate(toIsoDate(time), today)}, ${format(time, 'h:mm a')}`;
}
