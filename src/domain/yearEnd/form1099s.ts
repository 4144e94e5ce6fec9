// Compares each payer's income in the books with the Form 1099 that the payer sent.
import * as yup from 'yup';

import { listEntriesInYear, type Books } from '../ledger/books';
import { createTextSchema, getOptionalAmountError } from '../ledger/fieldSchemas';
import { getForm1099, getPayerName } from '../ledger/payers';
import type { Form1099, Form1099Status, Income, Payer } from '../ledger/records';
import { convertDollarsToCents, sumBy, type Cents } from '../money';
import { getNearestRates } from '../tax/rates';
import type { Cited } from '../tax/rates/types';

/** A payer at or above this amount is listed until its form is received, whatever the year's threshold. */
export const LISTING_THRESHOLD_CENTS: Cents = 60_000;

export type FormGroup = 'expected' | 'optional' | 'received' | 'belowThreshold';

export const FORM_GROUP_LABELS: Record<FormGroup, string> = {
  expected: 'Form expected',
  optional: 'May not send one',
  received: 'Received',
  belowThreshold: 'No form due',
};

export interface PayerTotal {
  payer: Payer;
  payments: Income[];
  incomeCents: Cents;
  group: FormGroup;
  /** Null unless the form is received and its amount recorded. */
  formAmountCents: Cents | null;
  /** `formAmountCents` minus `incomeCents`. */
  differenceCents: Cents | null;
}

export interface Form1099Values {
  status: Form1099Status;
  amount: string;
}

export const form1099Schema = yup.object({
  amount: createTextSchema<Form1099Values>((text, { status }) =>
    status === 'received' ? getOptionalAmountError('Amount on the form', text) : null,
  ),
});

/** The reporting threshold, in dollars. */
export function getReportingThreshold(year: number): Cited<number> {
  return getNearestRates(year).federal.form1099Threshold;
}

function getGroup({ status }: Form1099, incomeCents: Cents, year: number): FormGroup {
  if (status !== 'notExpected') return status;
  if (incomeCents >= convertDollarsToCents(getReportingThreshold(year).value)) return 'expected';
  return incomeCents >= LISTING_THRESHOLD_CENTS ? 'optional' : 'belowThreshold';
}

function totalPayer(books: Books, payerId: string, payments: Income[], year: number): PayerTotal {
  const payer = books.payers.get(payerId) ?? {
    id: payerId,
    name: getPayerName(books.payers, payerId),
    forms: {},
  };
  const form = getForm1099(payer, year);
  const incomeCents = sumBy(payments, (payment) => payment.amountCents);
  const formAmountCents = form.status === 'received' ? form.amountCents : null;
  return {
    payer,
    payments,
    incomeCents,
    group: getGroup(form, incomeCents, year),
    formAmountCents,
    differenceCents: formAmountCents === null ? null : formAmountCents - incomeCents,
  };
}

export function getPayerTotal(books: Books, payerId: string, year: number): PayerTotal {
  const payments = listEntriesInYear(books.income, year).filter((payment) => payment.payerId === payerId);
  return totalPayer(books, payerId, payments, year);
}

/** Returns each payer with income or a recorded form amount in `year`, largest income first. */
export function listPayerTotals(books: Books, year: number): PayerTotal[] {
  const paymentsByPayerId = new Map<string, Income[]>([...books.payers.keys()].map((id) => [id, []]));
  for (const payment of listEntriesInYear(books.income, year)) {
    const payments = paymentsByPayerId.get(payment.payerId);
    if (payments) payments.push(payment);
    else paymentsByPayerId.set(payment.payerId, [payment]);
  }
  return [...paymentsByPayerId]
    .map(([payerId, payments]) => totalPayer(books, payerId, payments, year))
    .filter((total) => total.payments.length > 0 || total.formAmountCents !== null)
    .sort(
      (left, right) =>
        right.incomeCents - left.incomeCents || left.payer.name.localeCompare(right.payer.name),
    );
}

export function filterByGroup(totals: readonly PayerTotal[], group: FormGroup): PayerTotal[] {
  return totals.filter((total) => total.group === group);
}
