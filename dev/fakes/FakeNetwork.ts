import type { OpenEventSocket } from '../../src/services/EventSocket';
import type { NetworkMonitor } from '../../src/services/NetworkMonitor';
import type { Unsubscribe } from '../../src/services/Unsubscribe';
import { Emitter } from './Emitter';

/** An airplane-mode switch, for the monitor and for the traffic it wraps. */
export class FakeNetwork implements NetworkMonitor {
  isConnected = true;
  private readonly changes = new Emitter<boolean>();

  subscribe(listener: (isConnected: boolean) => void): Unsubscribe {
    listener(this.isConnected);
    return this.changes.subscribe(listener);
  }

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.changes.emit(isConnected);
  }

  wrapFetch(sendRequest: typeof fetch): typeof fetch {
    return (...parameters) =>
      this.isConnected
        ? sendRequest(...parameters)
        : Promise.reject(new TypeError('Network request failed'));
  }

  wrapSocket(openSocket: OpenEventSocket): OpenEventSocket {
    return (url, listeners) => {
      if (!this.isConnected) {
        setTimeout(() => listeners.onClose(), 0);
        return { send: () => undefined, close: () => undefined };
      }
      const unsubscribe = this.changes.subscribe(
        (isConnected) => isConnected || socket.close(),
      );
      const socket = openSocket(url, {
        ...listeners,
        onClose: () => {
          unsubscribe();
          listeners.onClose();
        },
      });
      return socket;
    };
  }
}
