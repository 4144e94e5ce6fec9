import { FieldValue, getFirestore, Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

export const HOUR_MS = 60 * 60 * 1000;
export const DAY_MS = 24 * HOUR_MS;

/** At most `maxCount` requests in any `windowMs`. */
interface Window {
  maxCount: number;
  windowMs: number;
}

export interface RateLimit {
  /** Holds the times of recent requests. */
  document: DocumentReference;
  windows: readonly Window[];
}

/** Records a request at `now` under every limit, or under none: it throws when any is exhausted. */
export async function consumeRateLimits(limits: readonly RateLimit[], now: number): Promise<void> {
  await getFirestore().runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(...limits.map((limit) => limit.document));
    limits.forEach(({ document, windows }, index) => {
      const storedTimes: number[] = snapshots[index]?.get('requestTimes') ?? [];
      const listTimesWithin = (windowMs: number): number[] =>
        storedTimes.filter((time) => time > now - windowMs);
      if (windows.some(({ maxCount, windowMs }) => listTimesWithin(windowMs).length >= maxCount)) {
        throw new HttpsError('resource-exhausted', 'Rate limit exceeded', { reason: 'rateLimited' });
      }
      const longestWindowMs = Math.max(...windows.map((window) => window.windowMs));
      transaction.set(document, {
        requestTimes: [...listTimesWithin(longestWindowMs), now],
        expiresAt: Timestamp.fromMillis(now + longestWindowMs),
      });
    });
  });
}

export async function refundRateLimit({ document }: RateLimit, requestTime: number): Promise<void> {
  await document.update({ requestTimes: FieldValue.arrayRemove(requestTime) });
}
