import type { Entitlement } from '@/domain/ledger/plans';
import { BillingError, type Billing } from '@/services/billing';
import type { Clock } from '@/services/clock';
import { addMonths } from 'date-fns/addMonths';

import { waitIfSlow } from './standInDelay';

export const BILLING_RESULTS = ['success', 'cancelled', 'failed', 'slow', 'unavailable'] as const;

export function createFakeBilling(
  getResult: () => (typeof BILLING_RESULTS)[number],
  clock: Clock,
  initialEntitlement: Entitlement,
): Billing {
  let entitlement = initialEntitlement;

  async function respond(getEntitlement: () => Entitlement): Promise<Entitlement> {
    const result = getResult();
    await waitIfSlow(result);
    if (result !== 'success' && result !== 'slow') throw new BillingError(result);
    entitlement = getEntitlement();
    return entitlement;
  }

  return {
    getEntitlement: () => respond(() => entitlement),
    restore: () => respond(() => entitlement),
    purchase: (plan) =>
      respond(() => ({ plan, expiresAt: addMonths(clock.getTime(), plan === 'yearly' ? 12 : 1).getTime() })),
  };
}
