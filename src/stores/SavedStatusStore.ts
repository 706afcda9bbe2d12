import { makeAutoObservable, reaction } from 'mobx';
import {
  beachLookupSchema,
  listBeachesInBatches,
  type BeachLookup,
} from '../api/listBeachesInBatches';
import type { ListedBeach } from '../domain/beach';
import type { SavedBeach } from '../domain/savedBeach';
import { logFailure } from '../services/logger';
import type { Snapshot } from '../services/ResponseCache';
import type { Unsubscribe } from '../services/Unsubscribe';
import type { BeachDetailStore } from './BeachDetailStore';
import type { CoreStores } from './CoreStores';
import { Resource } from './Resource';
import type { SavedListStore } from './SavedListStore';
import type { StoreRegistry } from './StoreRegistry';

export interface SavedRow {
  savedBeach: SavedBeach;
  /** Null when no response of the last 24 hours has the beach. */
  snapshot: Snapshot<ListedBeach> | null;
  isUnlisted: boolean;
}

/** The patrols, ratings and reports of the saved beaches. */
export class SavedStatusStore {
  readonly resource: Resource<BeachLookup>;

  constructor(
    private readonly core: CoreStores,
    private readonly list: SavedListStore,
    private readonly details: StoreRegistry<BeachDetailStore>,
  ) {
    this.resource = new Resource(
      core,
      core.cache.getEntry('saved', beachLookupSchema),
    );
    makeAutoObservable<this, 'core'>(this, { core: false });
  }

  get rows(): SavedRow[] {
    const unlistedIds = new Set(this.resource.data?.unlistedIds);
    return this.list.beaches.map((savedBeach) => {
      const isUnlisted = unlistedIds.has(savedBeach.beachId);
      const snapshot = isUnlisted ? null : this.getSnapshot(savedBeach.beachId);
      return { savedBeach, snapshot, isUnlisted };
    });
  }

  /** When the oldest status in `rows` was fetched, if any row has one. */
  get fetchedAtMs(): number | null {
    const timesMs = this.rows.flatMap((row) => row.snapshot?.fetchedAtMs ?? []);
    return timesMs.length > 0 ? Math.min(...timesMs) : null;
  }

  /** Loads now, and whenever a beach is added, until it is stopped. */
  start(): Unsubscribe {
    return reaction(
      () => this.list.beachIds,
      (ids, previousIds) => {
        const knownIds = new Set(previousIds);
        if (ids.some((id) => !knownIds.has(id))) {
          void this.load();
        }
      },
      { fireImmediately: true },
    );
  }

  async load(): Promise<void> {
    const { beachIds } = this.list;
    if (beachIds.length === 0) {
      return;
    }
    await this.resource.load(listBeachesInBatches(beachIds));
    if (this.isLatestLoadComplete) {
      await this.updateSavedBeaches().catch((error) =>
        logFailure('Updating the saved beaches', error),
      );
    }
  }

  private get isLatestLoadComplete(): boolean {
    return this.resource.failure === null && !this.resource.isLoading;
  }

  /** The listed beaches by id, and by each id that was merged into them. */
  private get snapshotsById(): Map<string, Snapshot<ListedBeach>> {
    const snapshots = new Map<string, Snapshot<ListedBeach>>();
    if (this.resource.snapshot === null) {
      return snapshots;
    }
    const { data, fetchedAtMs } = this.resource.snapshot;
    for (const beach of data.beaches) {
      const zonedBeach = this.core.clock.attachZone(beach, data.timezones);
      snapshots.set(beach.id, { data: zonedBeach, fetchedAtMs });
    }
    for (const [oldId, currentId] of Object.entries(data.mergedIds)) {
      const snapshot = snapshots.get(currentId);
      if (snapshot) {
        snapshots.set(oldId, snapshot);
      }
    }
    return snapshots;
  }

  /**
   * While the list cannot be refreshed, a newer detail of the beach replaces
   * it. Otherwise the list wins, even if the device's clock has moved back.
   */
  private getSnapshot(beachId: string): Snapshot<ListedBeach> | null {
    const listed = this.snapshotsById.get(beachId) ?? null;
    if (
      listed &&
      this.isLatestLoadComplete &&
      !this.core.connectivity.isOffline
    ) {
      return listed;
    }
    const { beach, resource } = this.details.getStore(beachId);
    const fetchedAtMs = resource.snapshot?.fetchedAtMs ?? 0;
    return beach && fetchedAtMs > (listed?.fetchedAtMs ?? 0)
      ? { data: beach, fetchedAtMs }
      : listed;
  }

  /** Carries merges and renames over to the saved list. */
  private async updateSavedBeaches(): Promise<void> {
    const { snapshotsById } = this;
    for (const { beachId, name, area } of this.list.beaches) {
      const beach = snapshotsById.get(beachId)?.data;
      if (
        beach &&
        (beach.id !== beachId || beach.name !== name || beach.area !== area)
      ) {
        await this.list.updateBeach(beachId, beach);
      }
    }
  }
}
