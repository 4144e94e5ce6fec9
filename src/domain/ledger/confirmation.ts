import type { Timestamp } from '../dates';
import type { Books } from './books';
import { putRecord, type Change } from './changes';
import { isPendingDraft, listMissingFields } from './drafts';
import { findEntry, planEntryWrite } from './entries';
import { getRemainingQuota, planQuotaUse, type Entitlement } from './plans';
import type { ConflictDraft, Draft, Payer } from './records';

export interface Confirmation {
  changes: Change[];
  /** Written by `changes`. A draft that was already confirmed is in none of these lists. */
  confirmedIds: string[];
  incompleteIds: string[];
  overLimitIds: string[];
}

/** The losing copy replaces its record. When that record is a draft that has since been confirmed, it replaces the entry. */
function planReplacement(books: Books, payers: Map<string, Payer>, { payload }: ConflictDraft): Change[] {
  if (payload.collection === 'drafts' && payload.record.kind !== 'conflict') {
    const entry = findEntry(books, payload.record.kind, payload.record.id);
    if (entry && listMissingFields(payload.record).length === 0)
      return planEntryWrite(payers, payload.record, entry.record);
  }
  return [putRecord(payload.collection, payload.record)];
}

/**
 * The only way into the books. Confirms each complete draft that fits the free limit and leaves the rest
 * pending. A draft need not be stored: a manual form passes its own, which is stored only if it cannot be confirmed.
 */
export function planConfirmation(
  books: Books,
  drafts: readonly Draft[],
  entitlement: Entitlement,
  now: Timestamp,
): Confirmation {
  const result: Omit<Confirmation, 'changes'> = { confirmedIds: [], incompleteIds: [], overLimitIds: [] };
  const entryChanges: Change[] = [];
  const draftChanges: Change[] = [];
  const payers = new Map(books.payers);
  const remainingQuota = getRemainingQuota(books, entitlement, 'expensesConfirmed', now);
  let expenseCount = 0;

  function keepPending(draft: Draft, ids: string[]): void {
    ids.push(draft.id);
    if (books.drafts.get(draft.id) !== draft) draftChanges.push(putRecord('drafts', draft));
  }

  function markConfirmed(draft: Draft): void {
    result.confirmedIds.push(draft.id);
    if (books.drafts.has(draft.id)) draftChanges.push(putRecord('drafts', { ...draft, status: 'confirmed' }));
  }

  for (const draft of drafts.filter((candidate) => isPendingDraft(books, candidate))) {
    if (draft.kind === 'conflict') {
      entryChanges.push(...planReplacement(books, payers, draft));
      markConfirmed(draft);
    } else if (listMissingFields(draft).length > 0) {
      keepPending(draft, result.incompleteIds);
    } else if (draft.kind === 'expense' && expenseCount >= remainingQuota) {
      keepPending(draft, result.overLimitIds);
    } else {
      entryChanges.push(
        ...planEntryWrite(payers, draft, { id: draft.id, source: draft.source, confirmedAt: now }),
      );
      markConfirmed(draft);
      if (draft.kind === 'expense') expenseCount += 1;
    }
  }

  // Payers precede the income that refers to them, and entries precede their drafts' status.
  const payerChanges = entryChanges.filter((change) => change.collection === 'payers');
  const otherChanges = entryChanges.filter((change) => change.collection !== 'payers');
  const quotaChanges = expenseCount > 0 ? [planQuotaUse(books, 'expensesConfirmed', expenseCount, now)] : [];
  return { ...result, changes: [...payerChanges, ...otherChanges, ...draftChanges, ...quotaChanges] };
}
