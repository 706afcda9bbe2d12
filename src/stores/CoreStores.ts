import { ApiClient } from '../api/ApiClient';
import type { AppServices } from '../services/AppServices';
import { ResponseCache } from '../services/ResponseCache';
import { ClockStore } from './ClockStore';
import { ConnectivityStore } from './ConnectivityStore';
import { LifecycleStore } from './LifecycleStore';
import { LocationStore } from './LocationStore';

/** What every feature's store is built on. */
export interface CoreStores {
  services: AppServices;
  api: ApiClient;
  cache: ResponseCache;
  lifecycle: LifecycleStore;
  clock: ClockStore;
  connectivity: ConnectivityStore;
  location: LocationStore;
}

export function createCoreStores(services: AppServices): CoreStores {
  const lifecycle = new LifecycleStore(services.lifecycle);
  const connectivity = new ConnectivityStore(services.network);
  return {
    services,
    api: new ApiClient(services.apiUrl, services.fetch, (isReachable) =>
      connectivity.setServerReachable(isReachable),
    ),
    cache: new ResponseCache(services.storage),
    lifecycle,
    clock: new ClockStore(services.clock, lifecycle),
    connectivity,
    location: new LocationStore(services.location),
  };
}
