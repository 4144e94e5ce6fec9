import type { Connectivity } from '@/services/connectivity';

export const CONNECTIVITY_RESULTS = ['success'] as const;

export function createFakeConnectivity(
  _getResult: () => (typeof CONNECTIVITY_RESULTS)[number],
): Connectivity {
  return {};
}
