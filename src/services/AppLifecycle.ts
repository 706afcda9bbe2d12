import type { Unsubscribe } from './Unsubscribe';

export interface AppLifecycle {
  /** Calls `listener` when the app enters or leaves the background. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}
