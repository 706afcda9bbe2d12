/**
 * Logs a failure that the app recovers from. Only the error's name is written,
 * because a message can hold a position or the push ID.
 */
export function logFailure(operation: string, error: unknown): void {
  const errorName = error instanceof Error ? error.name : typeof error;
  // eslint-disable-next-line no-console
  console.warn(`${operation} failed with ${errorName}`);
}
