import { formatCount } from '@/domain/format';
import { useRemainingQuota } from '@/store/hooks';

/** Undefined on a paid plan. */
export function useQuotaLabel(): string | undefined {
  const remainingCount = useRemainingQuota('voiceCaptures');
  return Number.isFinite(remainingCount)
    ? `${formatCount(remainingCount, 'free voice capture')} left this month`
    : undefined;
}
