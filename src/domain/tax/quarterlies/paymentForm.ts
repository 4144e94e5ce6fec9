// The text values of the payment forms, their defaults, their validation, and the conversion to records.
import * as yup from 'yup';

import { getInstallment, listPlansForYear, QUARTERS, type PaymentPlan } from './installments';
import { findNextPayment } from './nextPayment';
import { getMonthIndex, getYear, type IsoDate } from '../../dates';
import type { Books } from '../../ledger/books';
import {
  createAmountSchema,
  createOptionalAmountSchema,
  createTextSchema,
  toAmountText,
} from '../../ledger/fieldSchemas';
import type { EstimatedPayment, Quarter } from '../../ledger/records';
import { parseAmount } from '../../money';
import { hasRates } from '../rates';

export type PaymentPeriod = Pick<EstimatedPayment, 'taxYear' | 'jurisdiction' | 'quarter'>;

export interface PaymentFormValues extends Omit<EstimatedPayment, 'amountCents'> {
  amount: string;
}

export const paymentFormSchema = yup.object({
  amount: createAmountSchema('Amount'),
  date: createTextSchema<PaymentFormValues>((date, { taxYear }) =>
    getYear(date) < taxYear ? `A payment for ${taxYear} can’t be dated before that year began.` : null,
  ),
});

export function toPaymentFormValues({ amountCents, ...fields }: EstimatedPayment): PaymentFormValues {
  return { ...fields, amount: toAmountText(amountCents || null) };
}

export function toPayment({ amount, ...fields }: PaymentFormValues): EstimatedPayment {
  return { ...fields, amountCents: parseAmount(amount) ?? 0 };
}

function isYearPaid(plans: readonly PaymentPlan[]): boolean {
  return (
    plans.some((plan) => plan.paidCents > 0) &&
    plans.every((plan) => getInstallment(plan, 4).outstandingCents === 0)
  );
}

/** In January a payment is for the previous year until that is paid, whichever of the two years is shown. */
function getDefaultYear(books: Books, displayedYear: number, today: IsoDate): number {
  const currentYear = getYear(today);
  const previousYear = currentYear - 1;
  if (getMonthIndex(today) > 0 || ![previousYear, currentYear].includes(displayedYear)) return displayedYear;
  const previousPlans = listPlansForYear(books, previousYear, today);
  const isPreviousYearClosed = previousPlans.length === 0 || isYearPaid(previousPlans);
  return isPreviousYearClosed && hasRates(currentYear) ? currentYear : previousYear;
}

export function getDefaultPaymentPeriod(books: Books, displayedYear: number, today: IsoDate): PaymentPeriod {
  const taxYear = getDefaultYear(books, displayedYear, today);
  const plans = listPlansForYear(books, taxYear, today);
  const nextPayment = findNextPayment(plans, today);
  const isUpcoming = (quarter: Quarter): boolean =>
    plans.some((plan) => getInstallment(plan, quarter).dueDate >= today);
  return {
    taxYear,
    jurisdiction: nextPayment?.shares[0]?.plan.jurisdiction ?? 'federal',
    quarter: nextPayment?.quarter ?? QUARTERS.find(isUpcoming) ?? 4,
  };
}

/** An installment whose due date has passed, with the name of its field in the earlier payments form. */
export interface PastInstallment extends PaymentPeriod {
  fieldName: string;
  dueDate: IsoDate;
}

export function listPastInstallments(plan: PaymentPlan, today: IsoDate): PastInstallment[] {
  const { year: taxYear, jurisdiction } = plan;
  return plan.installments
    .filter(({ dueDate, sharePercent }) => dueDate < today && sharePercent > 0)
    .map(({ quarter, dueDate }) => ({
      taxYear,
      jurisdiction,
      quarter,
      dueDate,
      fieldName: `${jurisdiction}Quarter${quarter}`,
    }));
}

/** Someone who starts in the middle of a year looks overdue until they say what they already paid. */
export function needsEarlierPayments(plans: readonly PaymentPlan[]): boolean {
  return (
    plans.every((plan) => plan.payments.length === 0) &&
    plans.some((plan) => plan.installments.some(({ status }) => status === 'overdue'))
  );
}

export function createEarlierPaymentsSchema(installments: readonly PastInstallment[]): yup.AnyObjectSchema {
  return yup.object(
    Object.fromEntries(
      installments.map(({ fieldName }) => [fieldName, createOptionalAmountSchema('Amount')]),
    ),
  );
}

/** Each amount becomes a payment dated on its due date. Blank and zero amounts are skipped. */
export function toEarlierPayments(
  installments: readonly PastInstallment[],
  amountsByFieldName: Record<string, string>,
  createId: () => string,
): EstimatedPayment[] {
  return installments.flatMap(({ fieldName, dueDate, ...period }) => {
    const amountCents = parseAmount(amountsByFieldName[fieldName] ?? '');
    return amountCents ? [{ ...period, id: createId(), date: dueDate, amountCents }] : [];
  });
}
