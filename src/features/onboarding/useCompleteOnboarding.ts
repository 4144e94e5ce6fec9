import { useShowToast } from '@/components/overlays';
import { useWriteAction } from '@/components/useWriteAction';
import { putRecord } from '@/domain/ledger/changes';
import type { TaxProfile } from '@/domain/ledger/records';
import { useServices } from '@/services/services';
import { useAppStore } from '@/store/hooks';

export function useCompleteOnboarding(): (
  profile: TaxProfile,
  isReminderRequested: boolean,
) => Promise<void> {
  const store = useAppStore();
  const { reminders } = useServices();
  const runWrite = useWriteAction();
  const showToast = useShowToast();

  return async (profile, isReminderRequested) => {
    const permission = isReminderRequested ? await reminders.requestPermission().catch(() => 'denied') : null;
    await runWrite(async () => {
      await store.updatePreferences({
        selectedYear: Number(profile.id),
        areRemindersEnabled: isReminderRequested,
      });
      // The profile is written last, because it ends onboarding.
      await store.commit(({ books }) =>
        books.profile.has(profile.id) ? [] : [{ ...putRecord('profile', profile), isDefault: true }],
      );
    });
    if (isReminderRequested && permission !== 'granted') {
      showToast({
        message: 'Notifications are off for Milepenny. You can turn them on in Settings.',
        isError: true,
      });
    }
  };
}
