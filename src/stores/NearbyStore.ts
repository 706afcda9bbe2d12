import { compareShallow, computed, makeAutoObservable } from 'mobx';
import type { ApiFailure } from '../api/ApiError';
import { listNearbyBeaches, type NearbyBeaches } from '../api/generated';
import { zNearbyBeaches } from '../api/generated/zod.gen';
import type { ListedBeach } from '../domain/beach';
import { getBeachStatus, isPatrolledToday } from '../domain/beachStatus';
import { isAlertRank } from '../domain/hazardReports';
import { getDistanceKm, roundPosition } from '../domain/position';
import type { Snapshot } from '../services/ResponseCache';
import type { CoreStores } from './CoreStores';
import { Resource } from './Resource';

export const NEARBY_RADIUS_KM = 100;

export interface NearbyBeach extends ListedBeach {
  distanceKm: number;
}

export class NearbyStore {
  isPatrolledOnly = false;
  private readonly fullList: Resource<NearbyBeaches>;
  private readonly patrolledList: Resource<NearbyBeaches>;

  constructor(private readonly core: CoreStores) {
    this.fullList = new Resource(
      core,
      core.cache.getEntry('nearby', zNearbyBeaches),
    );
    this.patrolledList = new Resource(core);
    makeAutoObservable<this, 'core'>(this, {
      core: false,
      beaches: computed({ equals: compareShallow }),
    });
  }

  /** True during a request, and until the first one has finished. */
  get isPending(): boolean {
    const { isLoading, data, failure } = this.activeList;
    return isLoading || (data === null && failure === null);
  }

  get failure(): ApiFailure | null {
    return this.activeList.failure;
  }

  /** "Patrolled only" filters the full list when that is the newer one. */
  get snapshot(): Snapshot<NearbyBeaches> | null {
    const full = this.fullList.snapshot;
    const patrolled = this.isPatrolledOnly ? this.patrolledList.snapshot : null;
    return patrolled && patrolled.fetchedAtMs >= (full?.fetchedAtMs ?? 0)
      ? patrolled
      : full;
  }

  /** The listed beaches in range of the current fix, nearest first. */
  get beachesInRange(): NearbyBeach[] {
    return this.locateBeaches(this.snapshot?.data ?? null);
  }

  /** The nearest known beach, whether or not the filter hides it. */
  get nearestBeach(): NearbyBeach | null {
    const [nearestOfAll] = this.locateBeaches(this.fullList.data);
    return nearestOfAll ?? this.beachesInRange[0] ?? null;
  }

  get beaches(): NearbyBeach[] {
    if (!this.isPatrolledOnly) {
      return this.beachesInRange;
    }
    return this.beachesInRange.filter((beach) =>
      isPatrolledToday(getBeachStatus(beach, this.core.clock.nowMs)),
    );
  }

  /**
   * The server's choice, unless its patrol is not on now and a listed beach's
   * is. That happens when the list is old and cannot be refreshed.
   */
  get nearestPatrolledBeach(): NearbyBeach | null {
    const candidates = [this.suggestedBeach, ...this.beachesInRange];
    const patrolledBeach = candidates.find((beach) => {
      const status = beach && getBeachStatus(beach, this.core.clock.nowMs);
      return status?.hasFlags && !isAlertRank(status.reportRank);
    });
    return patrolledBeach ?? this.suggestedBeach;
  }

  async refresh(): Promise<void> {
    await this.core.location.locate();
    await this.load();
  }

  /** Requests the list for the current fix, without locating again. */
  async load(): Promise<void> {
    const { fix } = this.core.location;
    if (fix === null) {
      return;
    }
    const query = {
      ...roundPosition(fix),
      patrolledOnly: this.isPatrolledOnly,
    };
    await this.activeList.load((options) =>
      listNearbyBeaches({ ...options, query }),
    );
  }

  setPatrolledOnly(isPatrolledOnly: boolean): void {
    this.isPatrolledOnly = isPatrolledOnly;
    this.load();
  }

  private get activeList(): Resource<NearbyBeaches> {
    return this.isPatrolledOnly ? this.patrolledList : this.fullList;
  }

  private get suggestedBeach(): NearbyBeach | null {
    const data = this.snapshot?.data;
    if (!data?.nearestPatrolledBeach) {
      return null;
    }
    const beaches = [data.nearestPatrolledBeach];
    return this.locateBeaches({ ...data, beaches })[0] ?? null;
  }

  /** Measures from the current fix, because a cached list can be from afar. */
  private locateBeaches(data: NearbyBeaches | null): NearbyBeach[] {
    const { fix } = this.core.location;
    if (fix === null || data === null) {
      return [];
    }
    return data.beaches
      .map((beach) => ({
        ...this.core.clock.attachZone(beach, data.timezones),
        distanceKm: getDistanceKm(fix, beach),
      }))
      .filter(({ distanceKm }) => distanceKm <= NEARBY_RADIUS_KM)
      .sort((first, second) => first.distanceKm - second.distanceKm);
  }
}
