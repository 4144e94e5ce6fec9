import type { Entitlement, PaidPlan } from '@/domain/ledger/plans';

/** The React Query key of `getEntitlement`. */
export const ENTITLEMENT_QUERY_KEY = ['entitlement'];

export type BillingErrorCode = 'cancelled' | 'unavailable' | 'failed';

export class BillingError extends Error {
  constructor(readonly code: BillingErrorCode) {
    super(`Billing request ended with code "${code}"`);
  }
}

/** Each method rejects with a `BillingError`. The caller then keeps the last known entitlement. */
export interface Billing {
  getEntitlement(): Promise<Entitlement>;
  purchase(plan: PaidPlan): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
}
