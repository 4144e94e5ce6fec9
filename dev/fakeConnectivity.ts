import type { Connectivity } from '@/services/connectivity';

export const CONNECTIVITY_RESULTS = ['online', 'offline'] as const;

const POLL_INTERVAL_MS = 200;

/** A result is a plain property with no change event, so this polls it. */
export function createFakeConnectivity(getResult: () => (typeof CONNECTIVITY_RESULTS)[number]): Connectivity {
  return {
    subscribe(onChange) {
      const reportState = (): void => onChange(getResult() === 'online');
      const timer = setInterval(reportState, POLL_INTERVAL_MS);
      reportState();
      return () => clearInterval(timer);
    },
  };
}
