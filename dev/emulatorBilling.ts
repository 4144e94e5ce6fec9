import type { Entitlement } from '@/domain/ledger/plans';
import type { Billing } from '@/services/billing';
import type { CloudBackend } from '@/services/cloudBackend';
import { createDeviceBilling } from '@/services/device/billing';

import { EMULATOR_PORTS, EMULATOR_PROJECT_ID } from './emulatorProject';

/** The token "owner" is how the Firestore emulator recognizes an administrator. */
async function setEmulatorEntitlement(
  host: string,
  uid: string,
  { plan, expiresAt }: Entitlement,
): Promise<void> {
  const databaseUrl = `http://${host}:${EMULATOR_PORTS.firestore}/v1/projects/${EMULATOR_PROJECT_ID}/databases/(default)`;
  const fields = {
    plan: { stringValue: plan },
    expiresAt: expiresAt === null ? { nullValue: null } : { integerValue: String(expiresAt) },
  };
  const response = await fetch(`${databaseUrl}/documents/users/${uid}/entitlement/current`, {
    method: 'PATCH',
    headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
    body: JSON.stringify({ fields }),
  });
  if (!response.ok) throw new Error(`The Firestore emulator answered with status ${response.status}`);
}

/** Signed out, this is `fakeBilling`. Signed in, a purchase is written to the emulator and read back from it. */
export function createEmulatorBilling(host: string, cloud: CloudBackend, fakeBilling: Billing): Billing {
  const deviceBilling = createDeviceBilling(cloud);
  let unsavedPurchase: Entitlement | null = null;

  async function getEntitlement(): Promise<Entitlement> {
    const fakeEntitlement = await fakeBilling.getEntitlement();
    const account = await cloud.getAccount();
    if (!account) return fakeEntitlement;
    if (unsavedPurchase) await setEmulatorEntitlement(host, account.uid, unsavedPurchase);
    unsavedPurchase = null;
    return deviceBilling.getEntitlement();
  }

  return {
    getEntitlement,
    restore: getEntitlement,
    async purchase(plan) {
      unsavedPurchase = await fakeBilling.purchase(plan);
      return getEntitlement();
    },
  };
}
