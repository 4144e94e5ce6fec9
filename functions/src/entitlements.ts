import { getEntitlementDocument } from './documents';

export const PLANS = ['free', 'monthly', 'yearly'] as const;

export interface Entitlement {
  plan: (typeof PLANS)[number];
  /** Milliseconds since the Unix epoch. Null never expires. */
  expiresAt: number | null;
}

export async function hasPaidPlan(uid: string, now: number): Promise<boolean> {
  const entitlement = (await getEntitlementDocument(uid).get()).data() as Entitlement | undefined;
  return (
    entitlement !== undefined && entitlement.plan !== 'free' && (entitlement.expiresAt ?? Infinity) > now
  );
}

export async function setEntitlement(uid: string, entitlement: Entitlement): Promise<void> {
  await getEntitlementDocument(uid).set({ ...entitlement, updatedAt: Date.now() });
}
