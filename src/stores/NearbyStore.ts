import { compareShallow, computed, makeAutoObservable, when } from 'mobx';
import type { ApiFailure } from '../api/ApiError';
import {
  listNearbyBeaches,
  type BeachListItem,
  type NearbyBeaches,
} from '../api/generated';
import { zNearbyBeaches } from '../api/generated/zod.gen';
import type { ListedBeach } from '../domain/beach';
import {
  findPatrolledBeach,
  getBeachStatus,
  isPatrolledToday,
} from '../domain/beachStatus';
import {
  getDistanceKm,
  roundPosition,
  type Position,
} from '../domain/position';
import type { Snapshot } from '../services/ResponseCache';
import type { BeachDetailStore } from './BeachDetailStore';
import type { CoreStores } from './CoreStores';
import { Resource } from './Resource';
import type { StoreRegistry } from './StoreRegistry';

export const NEARBY_RADIUS_KM = 100;
const MAX_ROW_COUNT = 20;

export interface NearbyBeach extends ListedBeach {
  distanceKm: number;
}

export class NearbyStore {
  isPatrolledOnly = false;
  private readonly fullList: Resource<NearbyBeaches>;
  /** Adds the patrolled beaches that lie beyond the end of `fullList`. */
  private readonly patrolledList: Resource<NearbyBeaches>;

  constructor(
    private readonly core: CoreStores,
    private readonly details: StoreRegistry<BeachDetailStore>,
  ) {
    this.fullList = new Resource(
      core,
      core.cache.getEntry('nearby', zNearbyBeaches),
    );
    this.patrolledList = new Resource(core);
    makeAutoObservable<this, 'core' | 'details'>(this, {
      core: false,
      details: false,
      beaches: computed({ equals: compareShallow }),
      nearestPatrolledBeach: computed({ equals: compareShallow }),
    });
  }

  /** True while a fix or a response is awaited, and before the first one. */
  get isPending(): boolean {
    const { status } = this.core.location;
    return (
      status === 'idle' ||
      status === 'locating' ||
      this.activeLists.some(
        ({ isLoading, data, failure }) =>
          isLoading || (data === null && failure === null),
      )
    );
  }

  get failure(): ApiFailure | null {
    return this.activeLists.find((list) => list.failure)?.failure ?? null;
  }

  /** When the oldest response in use was fetched. */
  get fetchedAtMs(): number | null {
    const timesMs = this.snapshots.map((snapshot) => snapshot.fetchedAtMs);
    return timesMs.length > 0 ? Math.min(...timesMs) : null;
  }

  /** The rows, nearest first. */
  get beaches(): ListedBeach[] {
    const { clock } = this.core;
    return this.listedBeaches
      .filter(
        (beach) =>
          !this.isPatrolledOnly ||
          isPatrolledToday(getBeachStatus(beach, clock.nowMs)),
      )
      .slice(0, MAX_ROW_COUNT);
  }

  /** The listed beaches in range, whether or not the filter hides them. */
  get listedBeaches(): ListedBeach[] {
    return this.collectBeaches((data) => data.beaches);
  }

  /** `listedBeaches`, and the server's choice of nearest patrolled beach. */
  get knownBeaches(): ListedBeach[] {
    return this.collectBeaches((data) =>
      data.beaches.concat(data.nearestPatrolledBeach ?? []),
    );
  }

  /** Null without a fix. */
  get nearestBeach(): NearbyBeach | null {
    return this.attachDistance(this.listedBeaches[0]);
  }

  /** Derived here, because the server's choice ages. Null without a fix. */
  get nearestPatrolledBeach(): NearbyBeach | null {
    return this.attachDistance(
      findPatrolledBeach(this.knownBeaches, this.core.clock.nowMs),
    );
  }

  /** Locates, then loads. A slow fix does not delay the check for closures. */
  async refresh(): Promise<void> {
    const { location } = this.core;
    await this.fullList.restore();
    const cancelEarlyLoad = when(
      () => location.isFixOverdue,
      () => this.load(),
    );
    await location.locate();
    cancelEarlyLoad();
    await this.load();
  }

  /** Requests the list for `origin`, without locating again. */
  async load(): Promise<void> {
    const { origin } = this;
    if (origin === null) {
      return;
    }
    await Promise.all(
      this.activeLists.map((list) => {
        const patrolledOnly = list === this.patrolledList;
        const query = { ...roundPosition(origin), patrolledOnly };
        return list.load((options) => listNearbyBeaches({ ...options, query }));
      }),
    );
    if (this.failure !== null) {
      await this.restoreDetails();
    }
  }

  setPatrolledOnly(isPatrolledOnly: boolean): void {
    this.isPatrolledOnly = isPatrolledOnly;
    this.patrolledList.reset();
    void this.load();
  }

  private get activeLists(): Resource<NearbyBeaches>[] {
    return this.isPatrolledOnly
      ? [this.fullList, this.patrolledList]
      : [this.fullList];
  }

  private get snapshots(): Snapshot<NearbyBeaches>[] {
    return this.activeLists.flatMap((list) => list.snapshot ?? []);
  }

  /** The fix or, when the first fix is overdue, the last list's first beach. */
  private get origin(): Position | null {
    const { fix, isFixOverdue } = this.core.location;
    const fallback = isFixOverdue ? this.fullList.data?.beaches[0] : null;
    return fix ?? fallback ?? null;
  }

  /** Filters and sorts by `origin`, because a cached list can be from afar. */
  private collectBeaches(
    selectItems: (data: NearbyBeaches) => BeachListItem[],
  ): ListedBeach[] {
    const { origin } = this;
    if (origin === null) {
      return [];
    }
    const beaches = this.snapshots.flatMap(({ data, fetchedAtMs }) =>
      selectItems(data).map((item) =>
        this.details
          .getStore(item.id)
          .selectNewer(
            this.core.clock.attachZone(item, data.timezones),
            fetchedAtMs,
          ),
      ),
    );
    return beaches
      .filter(
        (beach, index) =>
          index === beaches.findIndex(({ id }) => id === beach.id) &&
          getDistanceKm(origin, beach) <= NEARBY_RADIUS_KM,
      )
      .sort(
        (first, second) =>
          getDistanceKm(origin, first) - getDistanceKm(origin, second),
      );
  }

  private attachDistance(beach: ListedBeach | undefined): NearbyBeach | null {
    const { fix } = this.core.location;
    return beach && fix
      ? { ...beach, distanceKm: getDistanceKm(fix, beach) }
      : null;
  }

  /** A stored detail can hold a closure that the last list predates. */
  private async restoreDetails(): Promise<void> {
    await Promise.all(
      this.knownBeaches.map(({ id }) =>
        this.details.getStore(id).resource.restore(),
      ),
    );
  }
}
