import { deleteRecord, putRecord } from '@/domain/ledger/changes';
import { planConfirmation, type Confirmation } from '@/domain/ledger/confirmation';
import { createDraft, isPendingDraft, type NewDraft } from '@/domain/ledger/drafts';
import { findEntry, planEntryWrite } from '@/domain/ledger/entries';
import type { Draft, EntryDraft, EntryProposal } from '@/domain/ledger/records';

import type { AppState, AppStore, Undo } from '../appStore';

const DISCARDED_DRAFT_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;

export interface ConfirmationResult extends Omit<Confirmation, 'changes'> {
  undo: Undo;
}

async function commitConfirmation(
  store: AppStore,
  getDrafts: (state: AppState) => readonly Draft[],
): Promise<ConfirmationResult> {
  let confirmation!: Confirmation;
  const undo = await store.commit((state) => {
    const now = store.services.clock.getTime();
    confirmation = planConfirmation(state.books, getDrafts(state), state.preferences.entitlement, now);
    return confirmation.changes;
  });
  return { ...confirmation, undo };
}

function listStoredDrafts({ books }: AppState, draftIds: readonly string[]): Draft[] {
  return [...new Set(draftIds)].flatMap((id) => books.drafts.get(id) ?? []);
}

/** Confirms the stored drafts that are complete and fit the free limit, in the order given. */
export function confirmDrafts(store: AppStore, draftIds: readonly string[]): Promise<ConfirmationResult> {
  return commitConfirmation(store, (state) => listStoredDrafts(state, draftIds));
}

function applyProposal(store: AppStore, state: AppState, id: string, proposal: EntryProposal): EntryDraft {
  const storedDraft = state.books.drafts.get(id);
  if (storedDraft && storedDraft.kind !== 'conflict')
    return { ...storedDraft, ...proposal, status: 'pending' };
  return createDraft(id, { ...proposal, source: 'manual' }, store.services.clock.getTime());
}

/** Confirms a form's values as the draft `id`, which need not be stored yet. */
export function confirmDraft(
  store: AppStore,
  id: string,
  proposal: EntryProposal,
): Promise<ConfirmationResult> {
  return commitConfirmation(store, (state) => [applyProposal(store, state, id, proposal)]);
}

/** Stores a form's values as the pending draft `id`. */
export function updateDraft(store: AppStore, id: string, proposal: EntryProposal): Promise<Undo> {
  return store.commit((state) => [putRecord('drafts', applyProposal(store, state, id, proposal))]);
}

/** Edits a confirmed entry. An edit uses no free quota. */
export function updateEntry(store: AppStore, id: string, proposal: EntryProposal): Promise<Undo> {
  return store.commit(({ books }) => {
    const record = findEntry(books, proposal.kind, id)?.record;
    if (!record) throw new Error(`No ${proposal.kind} entry with id ${id}`);
    return planEntryWrite(new Map(books.payers), proposal, record);
  });
}

export async function addDraft(store: AppStore, newDraft: NewDraft): Promise<EntryDraft> {
  const draft = createDraft(store.services.createId(), newDraft, store.services.clock.getTime());
  await store.commit(() => [putRecord('drafts', draft)]);
  return draft;
}

export function discardDrafts(store: AppStore, draftIds: readonly string[]): Promise<Undo> {
  const discardedAt = store.services.clock.getTime();
  return store.commit((state) =>
    listStoredDrafts(state, draftIds)
      .filter((draft) => isPendingDraft(state.books, draft))
      .map((draft) => putRecord('drafts', { ...draft, status: 'discarded', discardedAt })),
  );
}

export async function deleteExpiredDrafts(store: AppStore): Promise<void> {
  const cutoff = store.services.clock.getTime() - DISCARDED_DRAFT_LIFETIME_MS;
  await store.commit(({ books }) =>
    [...books.drafts.values()]
      .filter((draft) => draft.status === 'discarded' && (draft.discardedAt ?? 0) <= cutoff)
      .map((draft) => deleteRecord('drafts', draft.id)),
  );
}
