import { reaction } from 'mobx';
import type { Unsubscribe } from '../services/Unsubscribe';

/**
 * Calls `start` whenever the observable `condition` becomes true, and calls
 * the function that it returned when `condition` becomes false.
 */
export function runWhile(
  condition: () => boolean,
  start: () => Unsubscribe,
): Unsubscribe {
  let stop: Unsubscribe | undefined;
  const disposeReaction = reaction(
    condition,
    (isMet) => {
      stop?.();
      stop = isMet ? start() : undefined;
    },
    { fireImmediately: true },
  );
  return () => {
    disposeReaction();
    stop?.();
  };
}

export function startInterval(
  callback: () => void,
  intervalMs: number,
): Unsubscribe {
  const intervalId = setInterval(callback, intervalMs);
  return () => clearInterval(intervalId);
}
