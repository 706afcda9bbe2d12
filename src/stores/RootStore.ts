import { checkHealth } from '../api/generated';
import { SECOND_MS } from '../domain/durations';
import type { AppServices } from '../services/AppServices';
import { logFailure } from '../services/logger';
import type { Unsubscribe } from '../services/Unsubscribe';
import { BeachDetailStore } from './BeachDetailStore';
import { ConditionsStore } from './ConditionsStore';
import { createCoreStores, type CoreStores } from './CoreStores';
import { GuideStore } from './GuideStore';
import { MapStore } from './MapStore';
import { NearbyStore } from './NearbyStore';
import { runWhile, startInterval } from './runWhile';
import { SavedStores } from './SavedStores';
import { SearchStore } from './SearchStore';
import { StoreRegistry } from './StoreRegistry';

export const SERVER_PROBE_INTERVAL_MS = 20 * SECOND_MS;

/** Owns every store. Nothing runs until `start`. */
export class RootStore {
  readonly core: CoreStores;
  readonly nearby: NearbyStore;
  readonly details: StoreRegistry<BeachDetailStore>;
  readonly conditions: StoreRegistry<ConditionsStore>;
  readonly search: SearchStore;
  readonly map: MapStore;
  readonly saved: SavedStores;
  readonly guide: GuideStore;

  constructor(services: AppServices) {
    const core = createCoreStores(services);
    this.core = core;
    this.details = new StoreRegistry(
      (id) => new BeachDetailStore(core, this.details, id),
    );
    this.nearby = new NearbyStore(core, this.details);
    this.conditions = new StoreRegistry((id) => new ConditionsStore(core, id));
    this.search = new SearchStore(core);
    this.map = new MapStore(core);
    this.saved = new SavedStores(core, this.details, (id) =>
      this.cacheBeach(id),
    );
    this.guide = new GuideStore(core);
  }

  /** Starts the timers and subscriptions, and returns what stops them. */
  start(): Unsubscribe {
    const { lifecycle, clock, connectivity, cache } = this.core;
    const stopFunctions = [
      lifecycle.start(),
      clock.start(),
      connectivity.start(),
      this.startServerProbe(),
      this.saved.start(),
      this.guide.start(),
    ];
    cache
      .removeExpiredEntries(clock.nowMs)
      .catch((error) => logFailure('Removing expired responses', error));
    return () => stopFunctions.forEach((stop) => stop());
  }

  /** Fetches what Beach Detail needs to open offline. */
  private cacheBeach(beachId: string): Promise<unknown> {
    return Promise.all([
      this.details.getStore(beachId).load(),
      this.conditions.getStore(beachId).load(),
    ]);
  }

  /** Polls an unreachable server, since no network event marks its return. */
  private startServerProbe(): Unsubscribe {
    const { api, lifecycle, connectivity } = this.core;
    const probeServer = (): void => {
      // The client reports reachability, which is the only result needed.
      api.request(checkHealth).catch(() => undefined);
    };
    return runWhile(
      () =>
        lifecycle.isForeground &&
        connectivity.isDeviceConnected &&
        !connectivity.isServerReachable,
      () => startInterval(probeServer, SERVER_PROBE_INTERVAL_MS),
    );
  }
}
