import { useMemo } from 'react';

import { useShowToast } from '@/components/overlays';
import { useShowUndoToast, useWriteAction } from '@/components/useWriteAction';
import { formatCount } from '@/domain/format';
import type { Books } from '@/domain/ledger/books';
import type { Draft } from '@/domain/ledger/records';
import { summarizeProposal } from '@/features/entries/describeProposal';
import { ENTRY_KINDS } from '@/features/entries/entryKinds';
import { useAnnounceSaved } from '@/features/entries/useAnnounceSaved';
import { useAppNavigation } from '@/navigation/hooks';
import { confirmDrafts, discardDrafts } from '@/store/commands/drafts';
import { useAppStore } from '@/store/hooks';

export interface DraftActions {
  edit: (draft: Draft) => void;
  /** Books what it can. It opens the Paywall at the free limit, and the form for a single incomplete draft. */
  confirm: (draftIds: readonly string[]) => Promise<void>;
  discard: (draftIds: readonly string[]) => Promise<void>;
}

export function summarizeDrafts(books: Books, draftIds: readonly string[]): string {
  const draft = draftIds.length === 1 ? books.drafts.get(draftIds[0]!) : undefined;
  if (!draft) return formatCount(draftIds.length, 'draft');
  return draft.kind === 'conflict' ? 'Other version' : summarizeProposal(books, draft);
}

export function useDraftActions(): DraftActions {
  const store = useAppStore();
  const navigation = useAppNavigation();
  const runWrite = useWriteAction();
  const showToast = useShowToast();
  const showUndoToast = useShowUndoToast();
  const announceSaved = useAnnounceSaved();

  return useMemo(() => {
    function edit(draft: Draft | undefined): void {
      if (draft && draft.kind !== 'conflict')
        navigation.navigate(ENTRY_KINDS[draft.kind].formRoute, { id: draft.id });
    }

    async function confirm(draftIds: readonly string[]): Promise<void> {
      const result = await runWrite(() => confirmDrafts(store, draftIds));
      if (!result) return;
      const { confirmedIds, incompleteIds, overLimitIds, undo } = result;
      const { books } = store.getState();
      const incompleteNote = `${formatCount(incompleteIds.length, 'draft needs', 'drafts need')} more details`;

      if (confirmedIds.length > 0) {
        const proposals = confirmedIds
          .flatMap((id) => books.drafts.get(id) ?? [])
          .filter((draft) => draft.kind !== 'conflict');
        const prefix = incompleteIds.length > 0 ? `${incompleteNote}. ` : '';
        announceSaved(`${prefix}${summarizeDrafts(books, confirmedIds)} confirmed`, undo, proposals);
      } else if (incompleteIds.length === 1 && draftIds.length === 1) {
        edit(books.drafts.get(incompleteIds[0]!));
      } else if (incompleteIds.length > 0) {
        showToast({ message: incompleteNote, isError: true });
      }
      if (overLimitIds.length > 0)
        navigation.navigate('Paywall', { reason: 'expenses', draftIds: overLimitIds });
    }

    async function discard(draftIds: readonly string[]): Promise<void> {
      const undo = await runWrite(() => discardDrafts(store, draftIds));
      if (undo) showUndoToast(`${summarizeDrafts(store.getState().books, draftIds)} discarded`, undo);
    }

    return { edit, confirm, discard };
  }, [announceSaved, navigation, runWrite, showToast, showUndoToast, store]);
}
