// The one amount to pay next: a cumulative installment, or else the balance that is due with the return.
import { getInstallment, listPlansForYear, QUARTERS, sumAmounts, type PaymentPlan } from './installments';
import { getReturnDueDate } from './returnDueDate';
import { getYear, type IsoDate } from '../../dates';
import type { Books } from '../../ledger/books';
import type { Quarter } from '../../ledger/records';
import { sumBy, type Cents } from '../../money';

interface DueAmounts {
  /** Follows the user's target, and includes any earlier shortfall. */
  amountCents: Cents;
  /** The part of `amountCents` that the safe harbor requires. */
  minimumCents: Cents;
  /** The part of `minimumCents` whose due date has passed. */
  overdueCents: Cents;
}

/** The part of a next payment that goes to one jurisdiction. */
export interface PaymentShare extends DueAmounts {
  plan: PaymentPlan;
}

export interface NextPayment extends DueAmounts {
  year: number;
  /** Null for the balance that is due with the return. */
  quarter: Quarter | null;
  dueDate: IsoDate;
  /** When true, no payment can still avoid a penalty for the year. */
  hasLateInstallment: boolean;
  /** Only the jurisdictions that are owed something. */
  shares: PaymentShare[];
}

function createShare(plan: PaymentPlan, quarter: Quarter | null): PaymentShare {
  const installment = getInstallment(plan, quarter ?? 4);
  const overdueInstallments = plan.installments.filter(({ status }) => status === 'overdue');
  return {
    plan,
    // A refund from one jurisdiction does not reduce what the other is owed.
    amountCents: quarter ? installment.outstandingCents : Math.max(0, plan.balanceCents),
    minimumCents: installment.outstandingRequiredCents,
    overdueCents: overdueInstallments.pop()?.outstandingRequiredCents ?? 0,
  };
}

function createPayment(plans: readonly PaymentPlan[], quarter: Quarter | null): NextPayment | null {
  const shares = plans.map((plan) => createShare(plan, quarter)).filter((share) => share.amountCents > 0);
  const firstPlan = shares[0]?.plan;
  if (!firstPlan) return null;
  return {
    year: firstPlan.year,
    quarter,
    dueDate: quarter ? getInstallment(firstPlan, quarter).dueDate : getReturnDueDate(firstPlan.year),
    amountCents: sumAmounts(shares),
    minimumCents: sumBy(shares, (share) => share.minimumCents),
    overdueCents: sumBy(shares, (share) => share.overdueCents),
    hasLateInstallment: plans.some((plan) => plan.installments.some(({ isLate }) => isLate)),
    shares,
  };
}

/** `plans` belong to one year. Returns null when nothing is left to pay. Only a balance can have a past date. */
export function findNextPayment(plans: readonly PaymentPlan[], today: IsoDate): NextPayment | null {
  const installmentPayment = QUARTERS.map((quarter) => createPayment(plans, quarter)).find(
    (payment) => payment && payment.dueDate >= today,
  );
  return installmentPayment ?? createPayment(plans, null);
}

/** Returns the payments on the earliest due date, across tax years: in April, a balance and an installment. */
export function listNextPayments(books: Books, today: IsoDate): NextPayment[] {
  const payments = [getYear(today) - 1, getYear(today)]
    .filter((year) => getReturnDueDate(year) >= today)
    .flatMap((year) => findNextPayment(listPlansForYear(books, year, today), today) ?? []);
  return payments.filter((payment) => payments.every((other) => payment.dueDate <= other.dueDate));
}
