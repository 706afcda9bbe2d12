import type { AppLifecycle } from './AppLifecycle';
import type { Clock } from './Clock';
import type { OpenEventSocket } from './EventSocket';
import type { ExternalApps } from './ExternalApps';
import type { FileStorage } from './FileStorage';
import type { KeyValueStorage } from './KeyValueStorage';
import type { LocationService } from './LocationService';
import type { NetworkMonitor } from './NetworkMonitor';
import type { PushService } from './PushService';

/** Everything outside the app's own code. An entry point hands it to `App`. */
export interface AppServices {
  /** The server's base URL, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
  fetch: typeof fetch;
  openSocket: OpenEventSocket;
  clock: Clock;
  location: LocationService;
  storage: KeyValueStorage;
  files: FileStorage;
  network: NetworkMonitor;
  lifecycle: AppLifecycle;
  externalApps: ExternalApps;
  push: PushService;
}
