import { BillingError, type Billing } from '../billing';
import type { CloudBackend } from '../cloudBackend';

export function createDeviceBilling(_cloud: CloudBackend | null): Billing {
  const rejectAsUnavailable = (): Promise<never> => Promise.reject(new BillingError('unavailable'));
  return { getEntitlement: rejectAsUnavailable, purchase: rejectAsUnavailable, restore: rejectAsUnavailable };
}
