import { getYear, type IsoDate } from '../dates';
import { filterByGroup, listPayerTotals } from './form1099s';
import { listEntriesInYear, type Books } from '../ledger/books';
import { listPendingDrafts } from '../ledger/drafts';
import { getProfile } from '../ledger/profile';
import { compareNewestFirst } from '../ledger/recents';
import type { Draft, Trip } from '../ledger/records';
import { sumBy, type Cents } from '../money';
import { hasVehicleClaim } from './vehicleUse';
import { getInstallment, listPlansForYear } from '../tax/quarterlies/installments';

/** The federal and California fourth installments together, with any earlier shortfall. */
export interface FourthPayment {
  dueDate: IsoDate;
  /** Follows the user's target until `dueDate`. After it, only `minimumCents` is still an installment. */
  amountCents: Cents;
  /** The part that the safe harbor requires. */
  minimumCents: Cents;
}

/** What is still open before a year's books are complete. */
interface Checklist {
  pendingDraftCount: number;
  missingPurposeCount: number;
  missingFormCount: number;
  vehicleStatus: 'notNeeded' | 'missing' | 'answered';
  /** Null for a year without rate tables. */
  fourthPayment: FourthPayment | null;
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

function getVehicleStatus(books: Books, year: number): Checklist['vehicleStatus'] {
  if (!hasVehicleClaim(books, year)) return 'notNeeded';
  return getProfile(books.profile, year).vehicleUse ? 'answered' : 'missing';
}

function getFourthPayment(books: Books, year: number, today: IsoDate): FourthPayment | null {
  const installments = listPlansForYear(books, year, today).map((plan) => getInstallment(plan, 4));
  const dueDate = installments[0]?.dueDate;
  if (!dueDate) return null;
  const minimumCents = sumBy(installments, (installment) => installment.outstandingRequiredCents);
  const targetCents = sumBy(installments, (installment) => installment.outstandingCents);
  return { dueDate, amountCents: today > dueDate ? minimumCents : targetCents, minimumCents };
}

export function computeChecklist(books: Books, year: number, today: IsoDate): Checklist {
  return {
    pendingDraftCount: listPendingDrafts(books).filter((draft) => canAffectYear(draft, year)).length,
    missingPurposeCount: listTripsWithoutPurpose(books, year).length,
    missingFormCount: filterByGroup(listPayerTotals(books, year), 'expected').length,
    vehicleStatus: getVehicleStatus(books, year),
    fourthPayment: getFourthPayment(books, year, today),
  };
}
