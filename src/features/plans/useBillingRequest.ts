import { useMutation, useQueryClient } from '@tanstack/react-query';

import { isPaid, type Entitlement, type PaidPlan } from '@/domain/ledger/plans';
import { BillingError, ENTITLEMENT_QUERY_KEY, type BillingErrorCode } from '@/services/billing';
import { useServices } from '@/services/services';
import { useAppStore } from '@/store/hooks';

import { storeEntitlement } from './useEntitlementRefresh';

const BILLING_MUTATION_KEY = ['billing'];

type BillingRequest = { type: 'purchase'; plan: PaidPlan } | { type: 'restore' };

/** `noPlan` is a response without a paid plan. `notSaved` is a response that storage rejected. */
export type BillingOutcome = 'active' | 'noPlan' | 'notSaved' | BillingErrorCode;

export interface BillingResult {
  type: BillingRequest['type'];
  outcome: BillingOutcome;
}

interface BillingRequestState {
  /** Ignored while another request is pending. */
  sendRequest: (request: BillingRequest) => void;
  pendingType: BillingRequest['type'] | null;
  result: BillingResult | undefined;
}

/** Purchases or restores, and stores the entitlement even if the calling screen has closed. */
export function useBillingRequest(): BillingRequestState {
  const { billing, clock } = useServices();
  const store = useAppStore();
  const queryClient = useQueryClient();

  async function applyEntitlement(entitlement: Entitlement): Promise<BillingOutcome> {
    await queryClient.cancelQueries({ queryKey: ENTITLEMENT_QUERY_KEY });
    try {
      await storeEntitlement(store, entitlement);
    } catch {
      return 'notSaved';
    }
    return isPaid(entitlement, clock.getTime()) ? 'active' : 'noPlan';
  }

  async function runRequest(request: BillingRequest): Promise<BillingResult> {
    const response = request.type === 'purchase' ? billing.purchase(request.plan) : billing.restore();
    const outcome = await response.then(applyEntitlement, (error: unknown) =>
      error instanceof BillingError ? error.code : 'failed',
    );
    return { type: request.type, outcome };
  }

  const mutation = useMutation({ mutationKey: BILLING_MUTATION_KEY, mutationFn: runRequest });
  return {
    sendRequest(request) {
      // The cache counts a request at once; `mutation.isPending` waits for the next render.
      if (queryClient.isMutating({ mutationKey: BILLING_MUTATION_KEY }) === 0) mutation.mutate(request);
    },
    pendingType: mutation.isPending ? mutation.variables.type : null,
    result: mutation.data,
  };
}
