import { useQuery } from '@tanstack/react-query';

import type { Entitlement } from '@/domain/ledger/plans';
import { ENTITLEMENT_QUERY_KEY } from '@/services/billing';
import { useServices } from '@/services/services';
import type { AppStore } from '@/store/appStore';
import { useAppStore } from '@/store/hooks';
import { useForegroundEffect } from '@/store/useForegroundEffect';

export async function storeEntitlement(store: AppStore, { plan, expiresAt }: Entitlement): Promise<void> {
  const stored = store.getState().preferences.entitlement;
  if (plan === stored.plan && expiresAt === stored.expiresAt) return;
  await store.updatePreferences({ entitlement: { plan, expiresAt } });
}

/** Queries `Billing` at launch and on foreground. An error leaves the last known entitlement in place. */
export function useEntitlementRefresh(): void {
  const { billing } = useServices();
  const store = useAppStore();
  const { refetch } = useQuery({
    queryKey: ENTITLEMENT_QUERY_KEY,
    async queryFn({ signal }) {
      const entitlement = await billing.getEntitlement();
      // A purchase cancels this query, so that an older response cannot overwrite the new plan.
      if (!signal.aborted) await storeEntitlement(store, entitlement);
      return entitlement;
    },
  });
  useForegroundEffect(refetch);
}
