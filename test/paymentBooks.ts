// Books with a known tax, for the tests of quarterly payments.
import { createBooks } from '@/domain/ledger/books';
import { createProfile } from '@/domain/ledger/profile';

import { buildIncome, buildPayment, DEFAULT_PAYER } from '../dev/sampleBooks/builders';

/** For a single filer in 2026: $42,736.78 of federal tax and exactly $10,000 of California tax. */
export const PROFIT_CENTS = 16_648_359;

const DUE_DATES = ['2026-04-15', '2026-06-15', '2026-09-15', '2027-01-15'];

/** The records of a Californian with `PROFIT_CENTS` of profit in 2026. Lists in `records` replace the defaults. */
export function buildPaymentRecords(profileValues = {}, records = {}) {
  return {
    profile: [createProfile(2026, { isCaliforniaResident: true, ...profileValues })],
    payers: [DEFAULT_PAYER],
    income: [buildIncome({ amountCents: PROFIT_CENTS })],
    ...records,
  };
}

export function buildPaymentBooks(profileValues = {}, records = {}) {
  return createBooks(buildPaymentRecords(profileValues, records));
}

/** The full estimate of each 2026 installment through `lastQuarter`, paid on its due date. */
export function buildTimelyPayments(lastQuarter) {
  const amounts = {
    federal: [1_068_420, 1_068_419, 1_068_420, 1_068_419],
    california: [300_000, 400_000, 0, 300_000],
  };
  return Object.entries(amounts)
    .flatMap(([jurisdiction, shares]) =>
      shares
        .slice(0, lastQuarter)
        .map((amountCents, index) =>
          buildPayment({ jurisdiction, amountCents, quarter: index + 1, date: DUE_DATES[index] }),
        ),
    )
    .filter((payment) => payment.amountCents > 0);
}
