import { computedStruct, makeAutoObservable, observableRef } from 'mobx';
import {
  clampZoom,
  getVisibleBounds,
  isSameView,
  type Bounds,
  type MapCamera,
  type ViewportSize,
} from '../domain/mapCamera';
import { roundPosition, type Position } from '../domain/position';

export const CAMERA_SETTLE_DELAY_MS = 250;
export const COUNTRY_CAMERA: MapCamera = { lat: -28, lng: 133.6, zoom: 2.25 };
export const LOCAL_ZOOM = 12;
/** Zooming in by this much keeps the middle 70% of the view. */
const EDGE_MARGIN_ZOOM = 0.5;

/** What the map shows, and where it has been told to go. */
export class MapCameraStore {
  /** The view at rest, or the end of the move in progress. */
  current = COUNTRY_CAMERA;
  /** The move that the map has yet to finish. */
  target: MapCamera | null = null;
  /** True once the user has chosen a view, which the app then leaves alone. */
  isUserControlled = false;
  private viewportSize: ViewportSize | null = null;
  private settleTimeoutId?: ReturnType<typeof setTimeout>;

  constructor() {
    makeAutoObservable<this, 'viewportSize' | 'settleTimeoutId'>(
      this,
      {
        current: observableRef,
        target: observableRef,
        viewportSize: observableRef,
        bounds: computedStruct,
        settleTimeoutId: false,
      },
      { autoBind: true },
    );
  }

  /** Null until the screen has been measured. */
  get bounds(): Bounds | null {
    return (
      this.viewportSize && getVisibleBounds(this.current, this.viewportSize)
    );
  }

  /** True if `position` is in view and clear of the controls at the edges. */
  isWellInView({ lat, lng }: Position): boolean {
    if (this.viewportSize === null) {
      return false;
    }
    const { south, west, north, east } = getVisibleBounds(
      { ...this.current, zoom: this.current.zoom + EDGE_MARGIN_ZOOM },
      this.viewportSize,
    );
    return south <= lat && lat <= north && west <= lng && lng <= east;
  }

  setViewportSize({ width, height }: ViewportSize): void {
    // A hidden tab can be laid out with no size.
    if (width > 0 && height > 0) {
      this.viewportSize = { width, height };
    }
  }

  /**
   * Takes `camera` as current once the changes stop. A map's idle event would
   * also wait for its tiles, and pins must load when those do not.
   */
  trackChange(camera: MapCamera, isGesture: boolean): void {
    // Android does not report a double tap's zoom as a gesture.
    const isUnrequestedZoom =
      this.target === null && camera.zoom > this.current.zoom + 0.5;
    this.isUserControlled ||= isGesture || isUnrequestedZoom;
    clearTimeout(this.settleTimeoutId);
    this.settleTimeoutId = setTimeout(
      () => this.settle(camera),
      CAMERA_SETTLE_DELAY_MS,
    );
  }

  takeControl(): void {
    this.isUserControlled = true;
  }

  moveTo(camera: MapCamera): void {
    clearTimeout(this.settleTimeoutId);
    this.current = { ...camera, zoom: clampZoom(camera.zoom) };
    this.target = this.current;
  }

  /** Rounds `position`, because the server can work it out from `bounds`. */
  centreOnUser(position: Position): void {
    this.moveTo({ ...roundPosition(position), zoom: LOCAL_ZOOM });
  }

  zoomBy(zoomDelta: number): void {
    this.moveTo({ ...this.current, zoom: this.current.zoom + zoomDelta });
  }

  private settle(camera: MapCamera): void {
    this.target = null;
    if (!isSameView(camera, this.current)) {
      this.current = camera;
    }
  }
}
