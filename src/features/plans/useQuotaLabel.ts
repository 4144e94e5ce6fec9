import { formatCount } from '@/domain/format';
import type { Quota } from '@/domain/ledger/plans';
import { useRemainingQuota } from '@/store/hooks';

const QUOTA_NOUNS: Record<Quota, string> = {
  expensesConfirmed: 'free expense',
  voiceCaptures: 'free voice capture',
};

/** Undefined on a paid plan. */
export function useQuotaLabel(quota: Quota): string | undefined {
  const remainingCount = useRemainingQuota(quota);
  return Number.isFinite(remainingCount)
    ? `${formatCount(remainingCount, QUOTA_NOUNS[quota])} left this month`
    : undefined;
}
