// Recognizes the exports of payment processors, marketplaces and wallets.
import type { BankTable } from './bankTable';
import { hasRole } from './columnRoles';

/**
 * Each reports all of its sales on one Form 1099-K, so it is their payer. It is identified by any one of its
 * lists of column names.
 */
const PROCESSOR_COLUMN_NAMES: Record<string, string[][]> = {
  Square: [['total collected'], ['gross sales']],
  Shopify: [['payout status', 'checkout']],
  Stripe: [['reporting category']],
  Etsy: [['fees taxes', 'info']],
  Amazon: [['settlement id', 'selling fees']],
  eBay: [['buyer username']],
  Upwork: [['freelancer', 'team']],
  Airbnb: [['guest', 'listing']],
};

const STRIPE_ID = /^(txn|ch|py|pi)_\w+$/;

export function isProcessorName(name: string): boolean {
  return Object.keys(PROCESSOR_COLUMN_NAMES).includes(name);
}

function findNameByColumns(columnNames: readonly string[]): string | undefined {
  return Object.entries(PROCESSOR_COLUMN_NAMES).find(([, nameLists]) =>
    nameLists.some((names) => names.every((name) => columnNames.includes(name))),
  )?.[0];
}

/** Returns null for a wallet, whose rows name their own payers. */
export function findProcessorName({ columnNames, sampleRows }: BankTable): string | null {
  const hasStripeId = sampleRows.some((cells) => cells.some((cell) => STRIPE_ID.test(cell)));
  return findNameByColumns(columnNames) ?? (hasStripeId ? 'Stripe' : null);
}

/** True for the export of a processor or a wallet, in which a signed amount is positive for money in. */
export function isProcessorTable({ columnNames }: BankTable): boolean {
  return (
    (hasRole(columnNames, 'fee') && hasRole(columnNames, 'net', 'refunded')) ||
    (hasRole(columnNames, 'gross') && hasRole(columnNames, 'net')) ||
    (hasRole(columnNames, 'sender') && hasRole(columnNames, 'recipient')) ||
    (hasRole(columnNames, 'timeZone') && !hasRole(columnNames, 'debit')) ||
    findNameByColumns(columnNames) !== undefined
  );
}
