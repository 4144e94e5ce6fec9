import type { Billing } from '@/services/billing';
import type { CloudBackend } from '@/services/cloudBackend';

/** Returns null unless the launcher started the emulators. `billing` also sets each purchase in the emulator. */
export function connectToEmulators(_fakeBilling: Billing): { cloud: CloudBackend; billing: Billing } | null {
  return null;
}
