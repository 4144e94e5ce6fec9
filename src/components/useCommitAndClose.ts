import { useNavigation } from '@react-navigation/native';

import type { Change } from '@/domain/ledger/changes';
import { useAppStore } from '@/store/hooks';

import { useShowUndoToast } from './useWriteAction';

/** Returns a function for a `FormScreen` exit: it writes `changes`, closes the form and offers Undo. */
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
