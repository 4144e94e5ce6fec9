import * as Haptics from 'expo-haptics';
import { useCallback } from 'react';

import { useShowUndoToast, useWriteAction } from '@/components/useWriteAction';
import { getYear } from '@/domain/dates';
import type { EntryProposal } from '@/domain/ledger/records';
import type { Undo } from '@/store/appStore';
import { getSelectedYear, useAppStore } from '@/store/hooks';

/** Confirms a write to the books with a haptic and an Undo toast, which offers the year of `proposals` when it is not the selected one. */
export function useAnnounceSaved(): (
  message: string,
  undo: Undo,
  proposals: readonly EntryProposal[],
) => void {
  const store = useAppStore();
  const runWrite = useWriteAction();
  const showUndoToast = useShowUndoToast();
  return useCallback(
    (message, undo, proposals) => {
      // Android rejects on a device without a vibrator.
      Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(() => undefined);
      const [year, ...otherYears] = new Set(proposals.map((proposal) => getYear(proposal.payload.date)));
      if (year === undefined || otherYears.length > 0 || year === getSelectedYear(store.getState())) {
        showUndoToast(message, undo);
        return;
      }
      const switchYear = (): unknown => runWrite(() => store.updatePreferences({ selectedYear: year }));
      showUndoToast(`${message} in ${year}`, undo, [{ label: `Show ${year}`, onPress: switchYear }]);
    },
    [runWrite, showUndoToast, store],
  );
}
