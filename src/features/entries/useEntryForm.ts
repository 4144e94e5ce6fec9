import { useState } from 'react';

import { useShowToast } from '@/components/overlays';
import type { IsoDate } from '@/domain/dates';
import { findEntry, toProposal } from '@/domain/ledger/entries';
import type { EntryDraft, EntryKind, EntryProposal } from '@/domain/ledger/records';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import type { AppStore } from '@/store/appStore';
import { confirmDraft, updateDraft, updateEntry } from '@/store/commands/drafts';
import { useAppStore } from '@/store/hooks';

import { summarizeProposal } from './describeProposal';
import { useAnnounceSaved } from './useAnnounceSaved';

type PayloadOf<Kind extends EntryKind> = Extract<EntryProposal, { kind: Kind }>['payload'];

interface FormSubject<Payload> {
  /** Fixed while the form is open, so a retry cannot write a second entry. */
  id: string;
  mode: 'new' | 'draft' | 'entry';
  payload: Payload;
  draft?: EntryDraft;
}

interface EntryForm<Payload, Values> extends FormSubject<Payload> {
  /** Spread onto `FormScreen`. */
  screenProps: {
    title: string;
    submitLabel: string;
    showsInitialErrors: boolean;
    onSubmit: (values: Values) => Promise<void>;
    headerAction?: { label: string; onSubmit: (values: Values) => Promise<void> };
  };
}

interface EntryFormOptions<Kind extends EntryKind, Values> {
  kind: Kind;
  createPayload: (today: IsoDate) => PayloadOf<Kind>;
  /** May also write the records that the payload refers to. */
  toPayload: (values: Values) => PayloadOf<Kind> | Promise<PayloadOf<Kind>>;
}

function findSubject(
  store: AppStore,
  kind: EntryKind,
  id: string | undefined,
): FormSubject<EntryProposal['payload']> | undefined {
  if (!id) return undefined;
  const { books } = store.getState();
  const entry = findEntry(books, kind, id);
  if (entry) return { id, mode: 'entry', payload: toProposal(books.payers, entry).payload };
  const draft = books.drafts.get(id);
  return draft?.kind === kind ? { id, mode: 'draft', payload: draft.payload, draft } : undefined;
}

/** The behavior that the expense, income and trip forms share, for a new entry, a draft or an edit. */
export function useEntryForm<Kind extends EntryKind, Values>(
  options: EntryFormOptions<Kind, Values>,
): EntryForm<PayloadOf<Kind>, Values> {
  const { kind } = options;
  const store = useAppStore();
  const navigation = useAppNavigation();
  const params = useRouteParams<'ExpenseForm'>();
  const showToast = useShowToast();
  const announceSaved = useAnnounceSaved();
  const [subject] = useState(
    () =>
      (findSubject(store, kind, params?.id) ?? {
        id: store.services.createId(),
        mode: 'new',
        payload: options.createPayload(store.getState().today),
      }) as FormSubject<PayloadOf<Kind>>,
  );
  const { id, mode } = subject;

  async function createProposal(values: Values): Promise<EntryProposal> {
    return { kind, payload: await options.toPayload(values) } as EntryProposal;
  }

  async function saveToBooks(values: Values): Promise<void> {
    const proposal = await createProposal(values);
    const { books } = store.getState();
    const result = findEntry(books, kind, id)
      ? { undo: await updateEntry(store, id, proposal), overLimitIds: [] }
      : await confirmDraft(store, id, proposal);
    if (result.overLimitIds.length > 0) {
      navigation.replace('Paywall', { reason: 'expenses', draftIds: result.overLimitIds });
      return;
    }
    navigation.goBack();
    announceSaved(
      `${summarizeProposal(books, proposal)} ${mode === 'draft' ? 'confirmed' : 'saved'}`,
      result.undo,
      [proposal],
    );
  }

  async function saveAsDraft(values: Values): Promise<void> {
    await updateDraft(store, id, await createProposal(values));
    navigation.goBack();
    showToast({ message: 'Draft updated' });
  }

  const titles = { new: `New ${kind}`, draft: `Review ${kind}`, entry: `Edit ${kind}` };
  return {
    ...subject,
    screenProps: {
      title: titles[mode],
      submitLabel: mode === 'draft' ? `Confirm ${kind}` : `Save ${kind}`,
      showsInitialErrors: mode === 'draft',
      onSubmit: saveToBooks,
      headerAction: mode === 'draft' ? { label: 'Save draft', onSubmit: saveAsDraft } : undefined,
    },
  };
}
