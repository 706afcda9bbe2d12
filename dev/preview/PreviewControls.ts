import { makeAutoObservable } from 'mobx';
import { putJson } from '../devServer';
import type { FakeDevice } from '../fakes/FakeDevice';
import {
  LOCATION_MODES,
  type LocationMode,
} from '../fakes/FakeLocationService';
import { POSITIONS, type PositionName } from '../fakes/positions';

export const PROVIDER_MODES = ['ok', 'slow', 'failing', 'empty'] as const;

export type ProviderMode = (typeof PROVIDER_MODES)[number];

export const POSITION_NAMES = Object.keys(POSITIONS) as PositionName[];

/** Changes the fake device and the dev server, then makes the app look again. */
export class PreviewControls {
  positionName: PositionName = 'Bondi';
  locationMode: LocationMode = 'granted';
  isOnline = true;
  providerMode: ProviderMode = 'ok';

  constructor(
    readonly device: FakeDevice,
    readonly apiUrl: string,
    readonly forecastProviderUrl: string,
  ) {
    makeAutoObservable(this, { device: false }, { autoBind: true });
  }

  /** Applies `?position=Darwin&location=denied&network=offline`. */
  applyQuery(query: URLSearchParams): void {
    this.setPosition(
      POSITION_NAMES.find((name) => name === query.get('position')) ?? 'Bondi',
    );
    this.setLocationMode(
      LOCATION_MODES.find((mode) => mode === query.get('location')) ??
        'granted',
    );
    this.setOnline(query.get('network') !== 'offline');
  }

  setPosition(positionName: PositionName): void {
    this.positionName = positionName;
    this.device.location.position = POSITIONS[positionName];
    this.refreshApp();
  }

  setLocationMode(mode: LocationMode): void {
    this.locationMode = mode;
    this.device.location.setMode(mode);
    this.refreshApp();
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.device.network.setConnected(isOnline);
  }

  async setClockOffset(offsetMs: number): Promise<void> {
    await putJson(`${this.apiUrl}/dev/clock`, { offsetMs });
    this.device.clock.offsetMs = offsetMs;
    this.refreshApp();
  }

  async setProviderMode(mode: ProviderMode): Promise<void> {
    this.providerMode = mode;
    await putJson(`${this.forecastProviderUrl}/dev/mode`, { mode });
    this.refreshApp();
  }

  /** Deferred, because inside an action MobX merges the two events into none. */
  private refreshApp(): void {
    queueMicrotask(() => this.device.lifecycle.leaveAndReturn());
  }
}
