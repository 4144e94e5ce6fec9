import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { listReminders, type Reminder } from '@/domain/tax/quarterlies/reminderSchedule';
import { useOpenQuarterlies } from '@/features/quarterlies/useOpenQuarterlies';
import { useServices } from '@/services/services';
import type { AppState } from '@/store/appStore';
import { useAppState, useAppStore, useHasOnboarded } from '@/store/hooks';
import { useForegroundEffect } from '@/store/useForegroundEffect';

import { SCHEDULE_MUTATION_KEY, useReminderPermission } from './reminderState';

function useReminderTaps(): void {
  const { reminders } = useServices();
  const hasOnboarded = useHasOnboarded();
  const openQuarterlies = useOpenQuarterlies();
  const handleTap = useEffectEvent((taxYear: number) => hasOnboarded && openQuarterlies(taxYear));
  useEffect(() => reminders.subscribeToTaps((taxYear) => handleTap(taxYear)), [reminders]);
}

/** Keeps the phone's scheduled reminders equal to what the books and settings call for, and handles their taps. */
export function useReminderSchedule(): void {
  const store = useAppStore();
  const { clock, reminders } = useServices();
  const { data: permission, refetch: refetchPermission } = useReminderPermission();

  function listEnabledReminders({ books, preferences }: AppState): Reminder[] {
    const { areRemindersEnabled, reminderLeadDays } = preferences;
    return areRemindersEnabled ? listReminders(books, reminderLeadDays, clock.getTime()) : [];
  }

  const { mutate: reschedule } = useMutation({
    mutationKey: SCHEDULE_MUTATION_KEY,
    // Mutations that share a scope run in sequence, so an older schedule cannot overwrite a newer one.
    scope: { id: 'reminderSchedule' },
    async mutationFn() {
      const isAllowed = (await reminders.getPermission()) === 'granted';
      await reminders.replaceSchedule(isAllowed ? listEnabledReminders(store.getState()) : []);
    },
  });

  // Most changes to the books leave this text unchanged, and so make no native call.
  const serializedSchedule = useAppState((state) => JSON.stringify(listEnabledReminders(state)));
  useEffect(() => reschedule(), [reschedule, serializedSchedule, permission]);

  // The permission and the time zone can change while the app is in the background.
  useForegroundEffect(() => {
    if (!store.getState().preferences.areRemindersEnabled) return;
    refetchPermission();
    reschedule();
  });
  useReminderTaps();
}
