import type { CloudBackend } from '@/services/cloudBackend';

export const CLOUD_RESULTS = ['success'] as const;

/** An in-memory cloud, for screen tests, screenshots and sample books. */
export function createFakeCloudBackend(
  _getResult: () => (typeof CLOUD_RESULTS)[number],
  _clock: { getTime(): number },
): CloudBackend {
  return {};
}
