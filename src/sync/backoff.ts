const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 5 * 60 * 1000;

export interface Backoff {
  /** Schedules a retry, after twice the previous delay. */
  schedule(): void;
  /** Cancels the scheduled retry and returns to the initial delay. */
  reset(): void;
  isScheduled(): boolean;
}

export function createBackoff(retry: () => void): Backoff {
  let delayMs = INITIAL_DELAY_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function cancelTimer(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  return {
    schedule() {
      cancelTimer();
      timer = setTimeout(() => {
        cancelTimer();
        retry();
      }, delayMs);
      delayMs = Math.min(MAX_DELAY_MS, delayMs * 2);
    },
    reset() {
      cancelTimer();
      delayMs = INITIAL_DELAY_MS;
    },
    isScheduled: () => timer !== undefined,
  };
}
