import type { IsoDate, Timestamp } from '../dates';
import { memoizeLatest } from '../memoize';
import { ENTRY_COLLECTIONS, type Books } from './books';
import { MAX_TRIP_MILES } from './limits';
import { findMileageRate, NO_MILEAGE_RATE_MESSAGE } from './mileage';
import { MAX_AMOUNT_CENTS } from '../money';
import type {
  CaptureDetails,
  Draft,
  EntryDraft,
  EntryProposal,
  EntrySource,
  ExpensePayload,
  IncomePayload,
  TripPayload,
} from './records';

export function createExpensePayload(date: IsoDate, values: Partial<ExpensePayload> = {}): ExpensePayload {
  return {
    date,
    amountCents: null,
    payee: '',
    categoryId: null,
    businessUsePct: 100,
    clientId: null,
    note: '',
    receiptId: null,
    importHash: null,
    ...values,
  };
}

export function createIncomePayload(date: IsoDate, values: Partial<IncomePayload> = {}): IncomePayload {
  return {
    date,
    amountCents: null,
    tipsCents: 0,
    payerName: '',
    clientId: null,
    note: '',
    form1099Status: null,
    importHash: null,
    ...values,
  };
}

export function createTripPayload(date: IsoDate, values: Partial<TripPayload> = {}): TripPayload {
  return {
    date,
    fromLabel: '',
    toLabel: '',
    miles: null,
    isRoundTrip: false,
    odometer: null,
    purpose: '',
    clientId: null,
    ...values,
  };
}

export type NewDraft = EntryProposal & CaptureDetails & { source: EntrySource };

export function createDraft(id: string, newDraft: NewDraft, now: Timestamp): EntryDraft {
  return { ...newDraft, id, status: 'pending', createdAt: now, discardedAt: null };
}

type DraftBooks = Pick<Books, 'drafts' | 'expenses' | 'income' | 'trips'>;

/** The entry is written before the draft's status, so a draft whose id has a live entry is confirmed. */
export function isPendingDraft(books: Omit<DraftBooks, 'drafts'>, draft: Draft): boolean {
  if (draft.status !== 'pending') return false;
  return draft.kind === 'conflict' || !books[ENTRY_COLLECTIONS[draft.kind]].has(draft.id);
}

function getSortDate(draft: Draft): IsoDate {
  return draft.kind === 'conflict' ? '' : draft.payload.date;
}

const filterPendingDrafts = memoizeLatest(
  (drafts: Books['drafts'], expenses: Books['expenses'], income: Books['income'], trips: Books['trips']) => {
    const entries = { expenses, income, trips };
    return [...drafts.values()]
      .filter((draft) => isPendingDraft(entries, draft))
      .sort(
        (left, right) =>
          right.createdAt - left.createdAt || (getSortDate(left) < getSortDate(right) ? 1 : -1),
      );
  },
);

/** Newest first. The array keeps its identity until a draft or an entry changes. */
export function listPendingDrafts(books: DraftBooks): readonly Draft[] {
  return filterPendingDrafts(books.drafts, books.expenses, books.income, books.trips);
}

function isWithinLimit(value: number | null, limit: number): boolean {
  return value !== null && value !== 0 && Math.abs(value) <= limit;
}

/** Returns what the user must supply before `proposal` can be confirmed. Empty when it is complete. */
export function listMissingFields(proposal: EntryProposal): string[] {
  const checks: [isPresent: boolean, message: string][] = [];
  if (proposal.kind === 'trip') {
    const { miles, date } = proposal.payload;
    checks.push([isWithinLimit(miles, MAX_TRIP_MILES), 'Needs miles']);
    checks.push([findMileageRate(date) !== undefined, NO_MILEAGE_RATE_MESSAGE]);
  } else {
    checks.push([isWithinLimit(proposal.payload.amountCents, MAX_AMOUNT_CENTS), 'Needs an amount']);
  }
  if (proposal.kind === 'expense') checks.push([proposal.payload.categoryId !== null, 'Needs a category']);
  if (proposal.kind === 'income') checks.push([proposal.payload.payerName.trim() !== '', 'Needs a payer']);
  return checks.filter(([isPresent]) => !isPresent).map(([, message]) => message);
}
