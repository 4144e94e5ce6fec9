import type { IsoDate } from '../../dates';
import type { Books } from '../../ledger/books';
import type { EstimatedPayment, Quarter } from '../../ledger/records';
import { allocateCents, sumBy, type Cents } from '../../money';
import { getRates } from '../rates';
import type { Jurisdiction } from '../rates/types';
import type { YearEstimate } from '../yearEstimate';
import { getAnnualFigures, getPriorYear } from './priorYear';
import { computeSafeHarbor, ESTIMATED_TAX_RULES, type SafeHarbor } from './safeHarbor';

export const JURISDICTION_LABELS: Record<Jurisdiction, string> = {
  federal: 'Federal',
  california: 'California',
};

export type InstallmentStatus = 'paid' | 'overdue' | 'upcoming' | 'notRequired';

export interface Installment {
  quarter: Quarter;
  dueDate: IsoDate;
  sharePercent: number;
  /** The fixed share of the user's target. */
  amountCents: Cents;
  /** The fixed share of the safe harbor. */
  requiredCents: Cents;
  /** The payments recorded for this quarter. */
  paidCents: Cents;
  /** The targets through this quarter minus all of the year's payments, at least zero. */
  outstandingCents: Cents;
  /** The same for the required amounts. */
  outstandingRequiredCents: Cents;
  status: InstallmentStatus;
}

export interface PaymentPlan {
  year: number;
  jurisdiction: Jurisdiction;
  safeHarbor: SafeHarbor;
  installments: Installment[];
  /** In date order. */
  payments: EstimatedPayment[];
  paidCents: Cents;
  /** Full-year tax minus withholding and the payments so far. Negative for a refund. */
  balanceCents: Cents;
}

export function listPayments(books: Pick<Books, 'payments'>, taxYear: number): EstimatedPayment[] {
  return [...books.payments.values()]
    .filter((payment) => payment.taxYear === taxYear)
    .sort((left, right) => left.date.localeCompare(right.date));
}

function getStatus(installment: Omit<Installment, 'status'>, today: IsoDate): InstallmentStatus {
  if (installment.requiredCents === 0) {
    return installment.amountCents > 0 && installment.outstandingCents === 0 ? 'paid' : 'notRequired';
  }
  if (installment.outstandingRequiredCents === 0) return 'paid';
  return today > installment.dueDate ? 'overdue' : 'upcoming';
}

function createPaymentPlan(
  books: Books,
  { year, profile, fullYear }: YearEstimate,
  jurisdiction: Jurisdiction,
  today: IsoDate,
): PaymentPlan | null {
  const current = getAnnualFigures(fullYear.estimate, profile, jurisdiction);
  if (!current) return null;

  const priorYear = getPriorYear(books, year, jurisdiction, today);
  const safeHarbor = computeSafeHarbor(jurisdiction, profile.filingStatus, current, priorYear);
  const netTaxCents = current.taxCents - current.withholdingCents;
  const targetCents =
    profile.paymentTarget === 'safeHarbor' ? safeHarbor.requiredCents : Math.max(0, netTaxCents);

  const percents = ESTIMATED_TAX_RULES[jurisdiction].value.installmentPercents;
  const amounts = allocateCents(targetCents, percents);
  const requiredAmounts = allocateCents(safeHarbor.requiredCents, percents);
  const payments = listPayments(books, year).filter((payment) => payment.jurisdiction === jurisdiction);
  const paidCents = sumBy(payments, (payment) => payment.amountCents);
  // A payment clears the oldest shortfall first, whichever quarter it was recorded for.
  const getOutstanding = (shares: Cents[], quarter: Quarter): Cents =>
    Math.max(0, sumBy(shares.slice(0, quarter), (share) => share) - paidCents);

  const installments = getRates(year)[jurisdiction].dueDates.value.map((dueDate, index) => {
    const quarter = (index + 1) as Quarter;
    const installment = {
      quarter,
      dueDate,
      sharePercent: percents[index]!,
      amountCents: amounts[index]!,
      requiredCents: requiredAmounts[index]!,
      paidCents: sumBy(payments, (payment) => (payment.quarter === quarter ? payment.amountCents : 0)),
      outstandingCents: getOutstanding(amounts, quarter),
      outstandingRequiredCents: getOutstanding(requiredAmounts, quarter),
    };
    return { ...installment, status: getStatus(installment, today) };
  });
  return {
    year,
    jurisdiction,
    safeHarbor,
    installments,
    payments,
    paidCents,
    balanceCents: netTaxCents - paidCents,
  };
}

/** Returns the federal plan, followed by California's for a resident. */
export function listPaymentPlans(books: Books, yearEstimate: YearEstimate, today: IsoDate): PaymentPlan[] {
  return (['federal', 'california'] as const).flatMap(
    (jurisdiction) => createPaymentPlan(books, yearEstimate, jurisdiction, today) ?? [],
  );
}
