import type { Reminders } from '@/services/reminders';

export const REMINDER_RESULTS = ['granted', 'denied'] as const;

export function createFakeReminders(getResult: () => (typeof REMINDER_RESULTS)[number]): Reminders {
  return { requestPermission: async () => getResult() };
}
