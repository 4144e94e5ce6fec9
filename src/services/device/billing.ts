import { FREE_ENTITLEMENT, type Entitlement } from '@/domain/ledger/plans';

import { BillingError, type Billing } from '../billing';
import type { CloudBackend } from '../cloudBackend';

/** Reads the plan that the server wrote for the signed-in account. It can neither charge nor grant a plan. */
export function createDeviceBilling(cloud: CloudBackend | null): Billing {
  /** Resolves to null, without a request, when signed out. */
  async function readEntitlement(): Promise<Entitlement | null> {
    try {
      const account = await cloud?.getAccount();
      return cloud && account ? await cloud.getEntitlement(account.uid) : null;
    } catch {
      throw new BillingError('failed');
    }
  }
  const rejectAsUnavailable = (): Promise<never> => Promise.reject(new BillingError('unavailable'));
  return {
    getEntitlement: async () => (await readEntitlement()) ?? FREE_ENTITLEMENT,
    restore: async () => (await readEntitlement()) ?? rejectAsUnavailable(),
    purchase: rejectAsUnavailable,
  };
}
