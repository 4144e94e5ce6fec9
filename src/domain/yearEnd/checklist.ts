import { getYear, type IsoDate } from '../dates';
import { filterByGroup, listPayerTotals } from './form1099s';
import { listEntriesInYear, type Books } from '../ledger/books';
import { listPendingDrafts } from '../ledger/drafts';
import { compareNewestFirst } from '../ledger/recents';
import type { Draft, Trip } from '../ledger/records';
import { listPaymentPlans, type Installment } from '../tax/quarterlies/installments';
import type { Jurisdiction } from '../tax/rates/types';
import { getYearEstimate } from '../tax/yearEstimate';

export interface UnpaidInstallment extends Installment {
  jurisdiction: Jurisdiction;
}

/** What is still open before a year's books are complete. */
export interface Checklist {
  pendingDraftCount: number;
  missingPurposeCount: number;
  missingFormCount: number;
  /** The fourth installments that are required and not yet covered. Null for a year without rate tables. */
  unpaidInstallments: UnpaidInstallment[] | null;
}

/** Newest first. */
export function listTripsWithoutPurpose(books: Books, year: number): Trip[] {
  return listEntriesInYear(books.trips, year)
    .filter((trip) => trip.purpose.trim() === '')
    .sort(compareNewestFirst);
}

/** A conflict over a record without a date may affect any year. */
function canAffectYear(draft: Draft, year: number): boolean {
  const fields = draft.kind === 'conflict' ? draft.payload.record : draft.payload;
  return !('date' in fields) || getYear(fields.date) === year;
}

function listUnpaidInstallments(books: Books, year: number, today: IsoDate): UnpaidInstallment[] | null {
  const yearEstimate = getYearEstimate(books, year, today);
  if (!yearEstimate) return null;
  return listPaymentPlans(books, yearEstimate, today).flatMap(({ jurisdiction, installments }) =>
    installments
      .filter((installment) => installment.quarter === 4 && installment.outstandingRequiredCents > 0)
      .map((installment) => ({ ...installment, jurisdiction })),
  );
}

export function computeChecklist(books: Books, year: number, today: IsoDate): Checklist {
  return {
    pendingDraftCount: listPendingDrafts(books).filter((draft) => canAffectYear(draft, year)).length,
    missingPurposeCount: listTripsWithoutPurpose(books, year).length,
    missingFormCount: filterByGroup(listPayerTotals(books, year), 'expected').length,
    unpaidInstallments: listUnpaidInstallments(books, year, today),
  };
}
