import { toIsoDate } from '@/domain/dates';
import { formatDate, joinDetails } from '@/domain/format';
import { useIsPaid, usePreference } from '@/store/hooks';

import { PLAN_LABELS } from './plusOffer';

interface PlanDescription {
  name: string;
  /** The period and end date of an active or lapsed plan. Null if the user never had one. */
  term: string | null;
}

export function usePlanDescription(): PlanDescription {
  const { plan, expiresAt } = usePreference('entitlement');
  const isPaid = useIsPaid();
  if (plan === 'free') return { name: 'Free plan', term: null };
  const endDate = expiresAt !== null && formatDate(toIsoDate(expiresAt));
  return isPaid
    ? { name: 'Milepenny Plus', term: joinDetails(PLAN_LABELS[plan], endDate && `Paid through ${endDate}`) }
    : { name: 'Free plan', term: `Plus ended on ${endDate}` };
}
