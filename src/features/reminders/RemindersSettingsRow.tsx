import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { formatCount } from '@/domain/format';
import { useAppNavigation } from '@/navigation/hooks';
import { usePreference } from '@/store/hooks';

import { useReminderStatus, type ReminderStatus } from './reminderState';

export function RemindersSettingsRow(): ReactElement {
  const navigation = useAppNavigation();
  const status = useReminderStatus();
  const subtitles: Record<ReminderStatus, string> = {
    off: 'Off',
    on: `${formatCount(usePreference('reminderLeadDays'), 'day')} before each due date`,
    denied: 'Notifications are off for Milepenny',
    undetermined: 'Notifications are off for Milepenny',
    failed: 'Couldn’t be scheduled',
  };
  const hasProblem = status !== 'on' && status !== 'off';
  return (
    <ListRow
      icon={hasProblem ? 'notifications-off-outline' : 'notifications-outline'}
      tone={hasProblem ? 'negative' : 'primary'}
      title="Payment reminders"
      subtitle={subtitles[status]}
      hasChevron
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
