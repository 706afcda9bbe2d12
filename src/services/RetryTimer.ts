import { SECOND_MS } from '../domain/durations';

const FIRST_RETRY_DELAY_MS = SECOND_MS;
export const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;

/** Schedules retries with exponential backoff and jitter. */
export class RetryTimer {
  private failureCount = 0;
  private timeoutId: ReturnType<typeof setTimeout> | undefined;

  schedule(retry: () => void): void {
    const limitMs = Math.min(
      FIRST_RETRY_DELAY_MS * 2 ** this.failureCount,
      MAX_RETRY_DELAY_MS,
    );
    this.failureCount += 1;
    clearTimeout(this.timeoutId);
    this.timeoutId = setTimeout(retry, (limitMs * (1 + Math.random())) / 2);
  }

  /** Cancels a scheduled retry, and returns to the shortest delay. */
  reset(): void {
    clearTimeout(this.timeoutId);
    this.failureCount = 0;
  }
}
