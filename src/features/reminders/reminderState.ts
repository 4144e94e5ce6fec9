import { useMutationState, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { PermissionStatus } from '@/services/reminders';
import { useServices } from '@/services/services';
import { usePreference } from '@/store/hooks';

export const SCHEDULE_MUTATION_KEY = ['reminderSchedule'];

/** Has no data while reminders are off. `useReminderSchedule` refetches it on each return to the foreground. */
export function useReminderPermission(): UseQueryResult<PermissionStatus> {
  const { reminders } = useServices();
  const isEnabled = usePreference('areRemindersEnabled');
  return useQuery({
    // `isEnabled` is in the key so that a status from before the system prompt is never reused.
    queryKey: ['reminderPermission', isEnabled],
    queryFn: reminders.getPermission,
    enabled: isEnabled,
  });
}

export type ReminderStatus = 'off' | 'on' | 'failed' | Exclude<PermissionStatus, 'granted'>;

export function useReminderStatus(): ReminderStatus {
  const isEnabled = usePreference('areRemindersEnabled');
  const { data: permission = 'granted' } = useReminderPermission();
  const scheduleStatuses = useMutationState({
    filters: { mutationKey: SCHEDULE_MUTATION_KEY },
    select: (mutation) => mutation.state.status,
  });
  if (!isEnabled) return 'off';
  if (permission !== 'granted') return permission;
  return scheduleStatuses[scheduleStatuses.length - 1] === 'error' ? 'failed' : 'on';
}
