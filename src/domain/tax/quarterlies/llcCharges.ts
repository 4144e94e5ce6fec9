// The California LLC annual tax (form FTB 3522) and estimated fee (form FTB 3536).
import { getYear, type IsoDate } from '../../dates';
import type { Books } from '../../ledger/books';
import { createExpensePayload, listPendingDrafts } from '../../ledger/drafts';
import type { Draft, ExpensePayload } from '../../ledger/records';
import { convertDollarsToCents, type Cents } from '../../money';
import { getRates } from '../rates';
import { LLC_FEE_TIERS } from '../rates/californiaConstants';
import type { YearEstimate } from '../yearEstimate';

export interface LlcCharge {
  /** The category of the expenses that record the payment. */
  categoryId: 'llcAnnualTax' | 'llcFee';
  amountCents: Cents;
  /** Null in the LLC's first year, when it counts from a formation date that the books do not hold. */
  dueDate: IsoDate | null;
  /** The expenses in `categoryId` that are dated in the year. */
  recordedCents: Cents;
  outstandingCents: Cents;
}

function computeFee(grossReceiptsCents: Cents): Cents {
  const reachedTiers = LLC_FEE_TIERS.value.filter(
    (tier) => grossReceiptsCents >= convertDollarsToCents(tier.totalIncomeAtLeast),
  );
  return convertDollarsToCents(reachedTiers.pop()?.fee ?? 0);
}

/** Returns no charges unless the business is a California LLC. */
export function listLlcCharges({ year, profile, totals, fullYear }: YearEstimate): LlcCharge[] {
  if (!profile.isCaliforniaResident || !profile.isCaliforniaLlc) return [];
  const { llcAnnualTax, dueDates } = getRates(year).california;
  // The charges are due on April 15 and June 15, and move to the next business day as the installments do.
  const [aprilDueDate, juneDueDate] = dueDates.value;

  function createCharge(
    categoryId: LlcCharge['categoryId'],
    amountCents: Cents,
    dueDate: IsoDate,
  ): LlcCharge {
    const recordedCents =
      totals.categories.find(({ category }) => category.id === categoryId)?.spentCents ?? 0;
    return {
      categoryId,
      amountCents,
      dueDate: profile.isFirstLlcYear ? null : dueDate,
      recordedCents,
      outstandingCents: Math.max(0, amountCents - recordedCents),
    };
  }

  const { amount, firstYearAmount } = llcAnnualTax.value;
  const annualTaxCents = convertDollarsToCents(profile.isFirstLlcYear ? firstYearAmount : amount);
  return [
    createCharge('llcAnnualTax', annualTaxCents, aprilDueDate),
    createCharge('llcFee', computeFee(fullYear.activity.incomeCents), juneDueDate),
  ];
}

/** Proposes the expense that records `charge`. It is dated in `year`, because only such an expense counts. */
export function createLlcPayload(charge: LlcCharge, year: number, today: IsoDate): ExpensePayload {
  const date = getYear(today) === year ? today : (charge.dueDate ?? `${year}-12-31`);
  return createExpensePayload(date, {
    payee: 'Franchise Tax Board',
    categoryId: charge.categoryId,
    amountCents: charge.outstandingCents,
  });
}

/** Finds a pending draft with the category and year of `payload`, so that a charge is not proposed twice. */
export function findLlcDraft(books: Books, payload: ExpensePayload): Draft | undefined {
  return listPendingDrafts(books).find(
    (draft) =>
      draft.kind === 'expense' &&
      draft.payload.categoryId === payload.categoryId &&
      getYear(draft.payload.date) === getYear(payload.date),
  );
}
