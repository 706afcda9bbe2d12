import type { AppServices } from '../../src/services/AppServices';
import type { KeyValueStorage } from '../../src/services/KeyValueStorage';
import { FakeClock } from './FakeClock';
import { FakeExternalApps } from './FakeExternalApps';
import { FakeFileStorage } from './FakeFileStorage';
import { FakeLifecycle } from './FakeLifecycle';
import { FakeLocationService } from './FakeLocationService';
import { FakeNetwork } from './FakeNetwork';
import { FakePushService } from './FakePushService';
import { MemoryStorage } from './MemoryStorage';

export type ServerConnection = Pick<
  AppServices,
  'apiUrl' | 'fetch' | 'openSocket'
>;

/** A whole phone made of stand-ins, for the preview and for tests. */
export class FakeDevice {
  readonly clock = new FakeClock();
  readonly location = new FakeLocationService(this.clock);
  readonly network = new FakeNetwork();
  readonly lifecycle = new FakeLifecycle();
  readonly externalApps = new FakeExternalApps();
  readonly push = new FakePushService();
  readonly files: FakeFileStorage;

  constructor(readonly storage: KeyValueStorage = new MemoryStorage()) {
    this.files = new FakeFileStorage(storage);
  }

  createServices(server: ServerConnection): AppServices {
    return {
      apiUrl: server.apiUrl,
      appVersion: '1.0.0-dev',
      fetch: this.network.wrapFetch(server.fetch),
      openSocket: this.network.wrapSocket(server.openSocket),
      clock: this.clock,
      location: this.location,
      storage: this.storage,
      files: this.files,
      network: this.network,
      lifecycle: this.lifecycle,
      externalApps: this.externalApps,
      push: this.push,
    };
  }
}
