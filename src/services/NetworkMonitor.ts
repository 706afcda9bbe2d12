import type { Unsubscribe } from './Unsubscribe';

export interface NetworkMonitor {
  /** Calls `listener` with the current state, then on every change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}
