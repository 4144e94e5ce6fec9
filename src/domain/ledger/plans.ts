import { getIsoMonth, toIsoDate, type Timestamp } from '../dates';
import type { Books } from './books';
import { putRecord, type Change } from './changes';
import type { UsageCounter } from './records';

export type PaidPlan = 'monthly' | 'yearly';

export interface Entitlement {
  plan: 'free' | PaidPlan;
  /** Null never expires. */
  expiresAt: Timestamp | null;
}

export const FREE_ENTITLEMENT: Entitlement = { plan: 'free', expiresAt: null };

export const FREE_MONTHLY_LIMITS = { expensesConfirmed: 10, voiceCaptures: 5 } as const;

export type Quota = keyof typeof FREE_MONTHLY_LIMITS;

export function isPaid(entitlement: Entitlement, now: Timestamp): boolean {
  return entitlement.plan !== 'free' && (entitlement.expiresAt === null || entitlement.expiresAt > now);
}

function getCounter(books: Pick<Books, 'counters'>, now: Timestamp): UsageCounter {
  const id = getIsoMonth(toIsoDate(now));
  return books.counters.get(id) ?? { id, expensesConfirmed: 0, voiceCaptures: 0 };
}

/** The one check of the free limits. Returns `Infinity` on a paid plan. */
export function getRemainingQuota(
  books: Pick<Books, 'counters'>,
  entitlement: Entitlement,
  quota: Quota,
  now: Timestamp,
): number {
  if (isPaid(entitlement, now)) return Infinity;
  return Math.max(0, FREE_MONTHLY_LIMITS[quota] - getCounter(books, now)[quota]);
}

export function planQuotaUse(
  books: Pick<Books, 'counters'>,
  quota: Quota,
  count: number,
  now: Timestamp,
): Change {
  const counter = getCounter(books, now);
  return putRecord('counters', { ...counter, [quota]: counter[quota] + count });
}
