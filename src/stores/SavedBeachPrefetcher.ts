import { reaction } from 'mobx';
import { HOUR_MS } from '../domain/durations';
import { TaskQueue } from '../services/TaskQueue';
import type { Unsubscribe } from '../services/Unsubscribe';
import type { BeachDetailStore } from './BeachDetailStore';
import type { CoreStores } from './CoreStores';
import type { SavedStatusStore } from './SavedStatusStore';
import type { StoreRegistry } from './StoreRegistry';

/** A cached detail is fetched again at this age, well before it expires. */
export const PREFETCH_AGE_MS = 6 * HOUR_MS;

/** Keeps each saved beach cached for offline use, one beach at a time. */
export class SavedBeachPrefetcher {
  private readonly tasks = new TaskQueue();

  constructor(
    private readonly core: CoreStores,
    private readonly statuses: SavedStatusStore,
    private readonly details: StoreRegistry<BeachDetailStore>,
    private readonly cacheBeach: (beachId: string) => Promise<unknown>,
  ) {}

  /** Runs now and after each refresh of the statuses, until it is stopped. */
  start(): Unsubscribe {
    const controller = new AbortController();
    const stopReaction = reaction(
      () => this.statuses.resource.snapshot,
      () => this.tasks.run(() => this.prefetchAll(controller.signal)),
      { fireImmediately: true },
    );
    return () => {
      stopReaction();
      controller.abort();
    };
  }

  private async prefetchAll(signal: AbortSignal): Promise<void> {
    const details = this.statuses.rows
      .filter(({ isUnlisted }) => !isUnlisted)
      .map(({ savedBeach }) => this.details.getStore(savedBeach.beachId));
    await Promise.all(details.map(({ resource }) => resource.restore()));
    for (const { beachId, resource } of details) {
      if (signal.aborted || !this.core.connectivity.isDeviceConnected) {
        return;
      }
      const ageMs =
        this.core.clock.nowMs - (resource.snapshot?.fetchedAtMs ?? 0);
      if (ageMs >= PREFETCH_AGE_MS && !resource.isLoading) {
        await this.cacheBeach(beachId);
        if (resource.failure === 'offline' || resource.failure === 'server') {
          return;
        }
      }
    }
  }
}
