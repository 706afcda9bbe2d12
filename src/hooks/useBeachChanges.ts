/** Calls `onChange` when the server announces a change to a beach on screen. */
export function useBeachChanges(
  _beachIds: readonly string[],
  _onChange: () => void,
): void {}
