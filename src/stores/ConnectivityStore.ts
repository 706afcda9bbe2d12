import { makeAutoObservable } from 'mobx';
import type { NetworkMonitor } from '../services/NetworkMonitor';
import type { Unsubscribe } from '../services/Unsubscribe';

export class ConnectivityStore {
  isDeviceConnected = true;
  /** Whether the most recent request had a reply. */
  isServerReachable = true;

  constructor(private readonly network: NetworkMonitor) {
    makeAutoObservable<this, 'network'>(this, { network: false });
  }

  get isOffline(): boolean {
    return !this.isDeviceConnected || !this.isServerReachable;
  }

  start(): Unsubscribe {
    return this.network.subscribe((isConnected) =>
      this.setDeviceConnected(isConnected),
    );
  }

  setServerReachable(isReachable: boolean): void {
    this.isServerReachable = isReachable;
  }

  private setDeviceConnected(isConnected: boolean): void {
    if (isConnected && !this.isDeviceConnected) {
      // Requests that failed on the previous network say nothing of this one.
      this.isServerReachable = true;
    }
    this.isDeviceConnected = isConnected;
  }
}
