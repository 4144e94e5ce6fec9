import type { Reminder } from '@/domain/tax/quarterlies/reminderSchedule';
import type { PermissionStatus, Reminders } from '@/services/reminders';

import { applyResult } from './standInDelay';

/** `failed` and `slow` apply to scheduling, with the permission granted. */
export const REMINDER_RESULTS = ['granted', 'denied', 'undetermined', 'failed', 'slow'] as const;

export interface FakeReminders extends Reminders {
  scheduled: readonly Reminder[];
  /** Before the app subscribes, this is the tap that launches it. */
  tapReminder(taxYear: number): void;
}

export function createFakeReminders(getResult: () => (typeof REMINDER_RESULTS)[number]): FakeReminders {
  let tapListener: ((taxYear: number) => void) | undefined;
  let launchTaxYear: number | undefined;

  async function getPermission(): Promise<PermissionStatus> {
    const result = getResult();
    return result === 'failed' || result === 'slow' ? 'granted' : result;
  }

  const reminders: FakeReminders = {
    scheduled: [],
    getPermission,
    requestPermission: getPermission,
    async replaceSchedule(schedule) {
      await applyResult('reminders', getResult());
      reminders.scheduled = schedule;
    },
    subscribeToTaps(listener) {
      tapListener = listener;
      if (launchTaxYear !== undefined) listener(launchTaxYear);
      launchTaxYear = undefined;
      return () => (tapListener = undefined);
    },
    tapReminder(taxYear) {
      if (tapListener) tapListener(taxYear);
      else launchTaxYear = taxYear;
    },
  };
  return reminders;
}
