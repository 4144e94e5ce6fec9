import { useCallback } from 'react';

import type { Undo } from '@/store/appStore';

import type { Action } from './Button';
import { useShowToast } from './overlays';

export const NOT_SAVED_MESSAGE =
  'Not saved. Your phone may be out of storage. Free some space and try again.';

/** Runs a write from an event handler. A failure shows a toast and resolves to undefined. */
export function useWriteAction(): <Result>(write: () => Promise<Result>) => Promise<Result | undefined> {
  const showToast = useShowToast();
  return useCallback(
    async (write) => {
      try {
        return await write();
      } catch {
        showToast({ message: NOT_SAVED_MESSAGE, isError: true });
        return undefined;
      }
    },
    [showToast],
  );
}

export function useShowUndoToast(): (message: string, undo: Undo, otherActions?: readonly Action[]) => void {
  const showToast = useShowToast();
  const runWrite = useWriteAction();
  return useCallback(
    (message, undo, otherActions = []) =>
      showToast({ message, actions: [...otherActions, { label: 'Undo', onPress: () => runWrite(undo) }] }),
    [runWrite, showToast],
  );
}
