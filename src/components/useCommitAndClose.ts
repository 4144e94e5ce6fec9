import { useNavigation } from '@react-navigation/native';

import type { Change } from '@/domain/ledger/changes';
import { useAppStore } from '@/store/hooks';

import { useShowUndoToast } from './useWriteAction';

/** Returns a function that writes `changes`, closes the screen and offers Undo. It rejects if the write fails. */
export function useCommitAndClose(): (changes: readonly Change[], message: string) => Promise<void> {
  const store = useAppStore();
  const navigation = useNavigation();
  const showUndoToast = useShowUndoToast();
  return async (changes, message) => {
    const undo = await store.commit(() => changes);
    navigation.goBack();
    showUndoToast(message, undo);
  };
}
