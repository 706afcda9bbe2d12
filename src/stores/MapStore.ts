import { computedStruct, makeAutoObservable, observableRef, when } from 'mobx';
import type { ApiFailure } from '../api/ApiError';
import {
  listBeachesById,
  listBeachPins,
  type BeachPins,
  type ListBeachesByIdResponse,
} from '../api/generated';
import type { BeachSummary } from '../domain/beach';
import type { Bounds, MapCamera } from '../domain/mapCamera';
import { buildMapPin, type MapPin } from '../domain/mapPins';
import { getDistanceKm } from '../domain/position';
import type { Unsubscribe } from '../services/Unsubscribe';
import type { CoreStores } from './CoreStores';
import { COUNTRY_CAMERA, MapCameraStore } from './MapCameraStore';
import { Resource } from './Resource';

const ZOOM_STEP = 1.5;
/** A wider view around the user would crop the country's coasts. */
const MIN_REGIONAL_ZOOM = 4;
/** Spreads a cluster's pins a little further than the zoom that divides it. */
const CLUSTER_ZOOM_MARGIN = 0.5;

export class MapStore {
  readonly camera = new MapCameraStore();
  private lastSelectedBeach: BeachSummary | null = null;
  private readonly beachesInView: Resource<BeachPins>;
  private readonly selectedBeachLookup: Resource<ListBeachesByIdResponse>;

  constructor(private readonly core: CoreStores) {
    this.beachesInView = new Resource(core);
    this.selectedBeachLookup = new Resource(core);
    makeAutoObservable<this, 'core' | 'lastSelectedBeach'>(
      this,
      { core: false, lastSelectedBeach: observableRef, pins: computedStruct },
      { autoBind: true },
    );
  }

  get isLoading(): boolean {
    return this.beachesInView.isLoading;
  }

  get failure(): ApiFailure | null {
    return this.beachesInView.failure;
  }

  get fetchedAtMs(): number | null {
    return this.beachesInView.snapshot?.fetchedAtMs ?? null;
  }

  /** The beaches in view, of which `beaches` has at most 200. */
  get totalCount(): number | null {
    return this.beachesInView.data?.totalCount ?? null;
  }

  get beaches(): BeachSummary[] {
    const { data } = this.beachesInView;
    return (
      data?.beaches.map((beach) =>
        this.core.clock.attachZone(beach, data.timezones),
      ) ?? []
    );
  }

  /** The beach on the pin card. It stays out of view, but expires with the pins. */
  get selectedBeach(): BeachSummary | null {
    return this.beachesInView.data && this.lastSelectedBeach;
  }

  /** Measures from the user, or without a fix from the centre of the view. */
  get beachesByDistance(): BeachSummary[] {
    const origin = this.core.location.fix ?? this.camera.current;
    return [...this.beaches].sort(
      (first, second) =>
        getDistanceKm(origin, first) - getDistanceKm(origin, second),
    );
  }

  get pins(): MapPin[] {
    const { beaches, selectedBeach } = this;
    const drawnBeaches =
      selectedBeach && !this.findBeach(selectedBeach.id)
        ? [...beaches, selectedBeach]
        : beaches;
    return drawnBeaches.map((beach) =>
      buildMapPin(beach, this.core.clock.nowMs),
    );
  }

  /** Centres on the first fix, unless the user has chosen a view by then. */
  centreOnFirstFix(): Unsubscribe {
    const { location } = this.core;
    return when(
      () => location.fix !== null,
      () => {
        if (location.fix && !this.camera.isUserControlled) {
          this.camera.centreOnUser(location.fix);
        }
      },
    );
  }

  /** Requests the beaches in `bounds`, and cancels the previous request. */
  async load(bounds: Bounds | null = this.camera.bounds): Promise<void> {
    if (bounds === null) {
      return;
    }
    await this.beachesInView.load((options) =>
      listBeachPins({ ...options, query: bounds }),
    );
    const isSuperseded = this.isLoading;
    if (!isSuperseded && this.failure === null) {
      this.widenEmptyOpeningView();
      await this.refreshSelectedBeach();
    }
  }

  selectBeach(beachId: string): void {
    this.camera.takeControl();
    this.lastSelectedBeach = this.findBeach(beachId) ?? this.selectedBeach;
  }

  clearSelection(): void {
    this.lastSelectedBeach = null;
  }

  expandCluster(expansionCamera: MapCamera): void {
    this.camera.takeControl();
    const zoom = expansionCamera.zoom + CLUSTER_ZOOM_MARGIN;
    this.camera.moveTo({ ...expansionCamera, zoom });
  }

  zoomIn(): void {
    this.camera.takeControl();
    this.camera.zoomBy(ZOOM_STEP);
  }

  zoomOut(): void {
    this.camera.takeControl();
    this.camera.zoomBy(-ZOOM_STEP);
  }

  /** Moves to the last fix at once, and again if a new fix differs. */
  async recentre(): Promise<void> {
    const { location } = this.core;
    this.camera.takeControl();
    if (location.fix) {
      this.camera.centreOnUser(location.fix);
    }
    const viewBeforeFix = this.camera.current;
    await location.locate();
    if (location.fix && this.camera.current === viewBeforeFix) {
      this.camera.centreOnUser(location.fix);
    }
  }

  private findBeach(beachId: string): BeachSummary | undefined {
    return this.beaches.find(({ id }) => id === beachId);
  }

  /**
   * Widens the opening view until it shows a beach, for a user who is inland.
   * In the interior or overseas, it ends on the whole country.
   */
  private widenEmptyOpeningView(): void {
    const { camera } = this;
    const hasBeach = this.beaches.some((beach) => camera.isWellInView(beach));
    if (hasBeach || camera.isUserControlled) {
      return;
    }
    if (camera.current.zoom - ZOOM_STEP >= MIN_REGIONAL_ZOOM) {
      camera.zoomBy(-ZOOM_STEP);
    } else {
      camera.moveTo(COUNTRY_CAMERA);
    }
  }

  /** Keeps the card current, so that it cannot miss a closure. */
  private async refreshSelectedBeach(): Promise<void> {
    const beachId = this.selectedBeach?.id;
    if (beachId === undefined) {
      return;
    }
    this.selectedBeachLookup.reset();
    const beach = this.findBeach(beachId) ?? (await this.fetchBeach(beachId));
    if (beach && this.selectedBeach?.id === beachId) {
      this.setSelectedBeach(beach);
    }
  }

  private async fetchBeach(beachId: string): Promise<BeachSummary | null> {
    await this.selectedBeachLookup.load((options) =>
      listBeachesById({ ...options, query: { ids: [beachId] } }),
    );
    const { data } = this.selectedBeachLookup;
    const beach = data?.beaches[0];
    return beach ? this.core.clock.attachZone(beach, data.timezones) : null;
  }

  private setSelectedBeach(beach: BeachSummary): void {
    this.lastSelectedBeach = beach;
  }
}
