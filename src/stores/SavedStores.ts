import { reaction } from 'mobx';
import type { Unsubscribe } from '../services/Unsubscribe';
import { AlertStore } from './AlertStore';
import type { BeachDetailStore } from './BeachDetailStore';
import type { CoreStores } from './CoreStores';
import { FollowSyncStore } from './FollowSyncStore';
import { LiveUpdateStore } from './LiveUpdateStore';
import { runWhile } from './runWhile';
import { SavedBeachPrefetcher } from './SavedBeachPrefetcher';
import { SavedListStore } from './SavedListStore';
import { SavedStatusStore } from './SavedStatusStore';
import type { StoreRegistry } from './StoreRegistry';

/** The stores of saved beaches, follows, alerts and live updates. */
export class SavedStores {
  readonly list: SavedListStore;
  readonly statuses: SavedStatusStore;
  readonly alerts: AlertStore;
  readonly followSync: FollowSyncStore;
  readonly liveUpdates: LiveUpdateStore;
  private readonly prefetcher: SavedBeachPrefetcher;

  constructor(
    private readonly core: CoreStores,
    details: StoreRegistry<BeachDetailStore>,
    cacheBeach: (beachId: string) => Promise<unknown>,
  ) {
    const list = new SavedListStore(core.services);
    this.list = list;
    this.statuses = new SavedStatusStore(core, list, details);
    this.alerts = new AlertStore(core, list);
    // An alert can have been published before the server knew of the follow.
    this.followSync = new FollowSyncStore(core, list, () =>
      this.alerts.check(),
    );
    this.liveUpdates = new LiveUpdateStore(core, list, this.alerts);
    this.prefetcher = new SavedBeachPrefetcher(
      core,
      this.statuses,
      details,
      cacheBeach,
    );
  }

  /** Nothing runs in the background, where `checkAlertsInBackground` does. */
  start(): Unsubscribe {
    const { lifecycle, connectivity } = this.core;
    const isActive = (): boolean =>
      lifecycle.isForeground && this.list.status === 'ready';
    const isConnected = (): boolean =>
      lifecycle.isForeground && connectivity.isDeviceConnected;
    const canSync = (): boolean => isActive() && isConnected();

    const stopFunctions = [
      // iOS can launch the app in the background while its storage is locked.
      reaction(
        () => lifecycle.isForeground,
        () => this.list.restore().then(() => this.statuses.resource.restore()),
        { fireImmediately: true },
      ),
      runWhile(isActive, () => {
        void this.alerts.refreshState();
        return this.prefetcher.start();
      }),
      runWhile(canSync, () => {
        void this.alerts.check();
        return this.followSync.start();
      }),
      runWhile(canSync, () => this.statuses.start()),
      // The list that shows offline must not predate an alert.
      reaction(
        () => this.alerts.listedAlerts.map(({ key }) => key).join(),
        () => this.statuses.load(),
      ),
      runWhile(isConnected, () => this.liveUpdates.start()),
    ];
    return () => stopFunctions.forEach((stop) => stop());
  }
}
