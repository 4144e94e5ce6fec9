import { useQuery } from '@tanstack/react-query';

import { isBuiltInCategoryId } from '@/domain/ledger/categories';
import { MAX_NAME_LENGTH } from '@/domain/ledger/limits';
import type { Cents } from '@/domain/money';
import { applyTimeout, type Suggestion } from '@/services/cloudBackend';
import { useServices } from '@/services/services';
import { useIsPaid, usePreference } from '@/store/hooks';
import { useAccountState, useIsSignedIn } from '@/sync/hooks';

const SUGGESTION_TIMEOUT_MS = 8000;

/** The setting is on, and the plan and the sign-in allow it. */
export function useAreSuggestionsActive(): boolean {
  const isEnabled = usePreference('areSuggestionsEnabled');
  const isPaid = useIsPaid();
  const isSignedIn = useIsSignedIn();
  return isEnabled && isPaid && isSignedIn;
}

/** Null while loading, and after a timeout, a failure or a refusal. */
export function useSuggestion(description: string, amountCents: Cents | null): Suggestion | null {
  const { cloud } = useServices();
  const uid = useAccountState((state) => state.account?.uid);
  const purchase = {
    description: description.trim().slice(0, MAX_NAME_LENGTH),
    amountCents: amountCents ?? 0,
  };
  const isEnabled = useAreSuggestionsActive() && purchase.description !== '' && amountCents !== null;
  const { data } = useQuery({
    queryKey: ['suggestion', purchase],
    queryFn: () =>
      cloud && uid ? applyTimeout(cloud.suggestCategory(uid, purchase), SUGGESTION_TIMEOUT_MS) : null,
    enabled: isEnabled,
    // Reopening a draft must not use the daily limit again.
    staleTime: Infinity,
    gcTime: Infinity,
  });
  return isEnabled && data && isBuiltInCategoryId(data.categoryId) ? data : null;
}
