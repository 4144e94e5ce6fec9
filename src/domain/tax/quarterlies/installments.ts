import type { IsoDate } from '../../dates';
import type { Books } from '../../ledger/books';
import type { EstimatedPayment, PaymentTarget, Quarter } from '../../ledger/records';
import { allocateCents, sumBy, type Cents } from '../../money';
import { getRates } from '../rates';
import type { Jurisdiction } from '../rates/types';
import { getYearEstimate, type YearEstimate } from '../yearEstimate';
import { getAnnualFigures, getPriorYear } from './priorYear';
import { computeSafeHarbor, ESTIMATED_TAX_RULES, type SafeHarbor } from './safeHarbor';

export const JURISDICTION_LABELS: Record<Jurisdiction, string> = {
  federal: 'Federal',
  california: 'California',
};

export const QUARTERS: readonly Quarter[] = [1, 2, 3, 4];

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
  /** Overdue, or covered only by a payment dated after `dueDate`. Either can incur a penalty. */
  isLate: boolean;
}

export interface PaymentPlan {
  year: number;
  jurisdiction: Jurisdiction;
  safeHarbor: SafeHarbor;
  target: PaymentTarget;
  /** The annual amount that the installments split. */
  targetCents: Cents;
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

export function sumAmounts(items: readonly { amountCents: Cents }[]): Cents {
  return sumBy(items, (item) => item.amountCents);
}

/** A payment clears the oldest shortfall first, whichever quarter it was recorded for. */
function getShortfall(
  shares: readonly Cents[],
  quarter: Quarter,
  payments: readonly EstimatedPayment[],
): Cents {
  return Math.max(0, sumBy(shares.slice(0, quarter), (share) => share) - sumAmounts(payments));
}

function getStatus(installment: Omit<Installment, 'status' | 'isLate'>, today: IsoDate): InstallmentStatus {
  if (installment.requiredCents === 0) {
    return installment.amountCents > 0 && installment.outstandingCents === 0 ? 'paid' : 'notRequired';
  }
  if (installment.outstandingRequiredCents === 0) return 'paid';
  return today > installment.dueDate ? 'overdue' : 'upcoming';
}

function listInstallments(plan: Omit<PaymentPlan, 'installments'>, today: IsoDate): Installment[] {
  const { year, jurisdiction, payments } = plan;
  const percents = ESTIMATED_TAX_RULES[jurisdiction].value.installmentPercents;
  const amounts = allocateCents(plan.targetCents, percents);
  const requiredAmounts = allocateCents(plan.safeHarbor.requiredCents, percents);
  return getRates(year)[jurisdiction].dueDates.value.map((dueDate, index) => {
    const quarter = QUARTERS[index]!;
    const installment = {
      quarter,
      dueDate,
      sharePercent: percents[index]!,
      amountCents: amounts[index]!,
      requiredCents: requiredAmounts[index]!,
      paidCents: sumAmounts(payments.filter((payment) => payment.quarter === quarter)),
      outstandingCents: getShortfall(amounts, quarter, payments),
      outstandingRequiredCents: getShortfall(requiredAmounts, quarter, payments),
    };
    const status = getStatus(installment, today);
    const timelyPayments = payments.filter((payment) => payment.date <= dueDate);
    const isPaidLate = status === 'paid' && getShortfall(requiredAmounts, quarter, timelyPayments) > 0;
    return { ...installment, status, isLate: status === 'overdue' || isPaidLate };
  });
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
  const payments = listPayments(books, year).filter((payment) => payment.jurisdiction === jurisdiction);
  const paidCents = sumAmounts(payments);
  const target = profile.paymentTarget;
  const plan = {
    year,
    jurisdiction,
    safeHarbor,
    target,
    targetCents: target === 'safeHarbor' ? safeHarbor.requiredCents : Math.max(0, netTaxCents),
    payments,
    paidCents,
    balanceCents: netTaxCents - paidCents,
  };
  return { ...plan, installments: listInstallments(plan, today) };
}

/** Returns the federal plan, followed by California's for a resident. */
export function listPaymentPlans(books: Books, yearEstimate: YearEstimate, today: IsoDate): PaymentPlan[] {
  return (['federal', 'california'] as const).flatMap(
    (jurisdiction) => createPaymentPlan(books, yearEstimate, jurisdiction, today) ?? [],
  );
}

/** Like `listPaymentPlans`, for any year. Returns no plans for a year without rate tables. */
export function listPlansForYear(books: Books, year: number, today: IsoDate): PaymentPlan[] {
  const yearEstimate = getYearEstimate(books, year, today);
  return yearEstimate ? listPaymentPlans(books, yearEstimate, today) : [];
}

export function getInstallment(plan: PaymentPlan, quarter: Quarter): Installment {
  return plan.installments[quarter - 1]!;
}
