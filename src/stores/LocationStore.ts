import { makeAutoObservable, observableRef } from 'mobx';
import { SECOND_MS } from '../domain/durations';
import { getDistanceKm, type Position } from '../domain/position';
import type {
  FixAccuracy,
  LocationFix,
  LocationResult,
  LocationService,
} from '../services/LocationService';
import { logFailure } from '../services/logger';

export const LOCATION_TIMEOUT_MS = 20 * SECOND_MS;
export const FIX_OVERDUE_MS = 3 * SECOND_MS;
const APPROXIMATE_ACCURACY_M = 5000;

export type LocationStatus =
  'idle' | 'prompting' | 'locating' | LocationResult['status'];

export class LocationStore {
  /** The outcome of the latest attempt, or the step that it has reached. */
  status: LocationStatus = 'idle';
  /** The last position. It outlives a timeout, but not a denial. */
  fix: LocationFix | null = null;
  /** True from when an attempt is slow or fails, until a fix or a denial. */
  isFixOverdue = false;
  private pendingAttempt: Promise<void> | null = null;

  constructor(private readonly location: LocationService) {
    makeAutoObservable<this, 'location' | 'pendingAttempt'>(this, {
      fix: observableRef,
      location: false,
      pendingAttempt: false,
    });
  }

  get isApproximate(): boolean {
    return this.fix !== null && this.fix.accuracyM > APPROXIMATE_ACCURACY_M;
  }

  getDistanceKm(position: Position): number | null {
    return this.fix && getDistanceKm(this.fix, position);
  }

  /** Updates `fix`. Only the first call of a launch asks for permission. */
  locate(): Promise<void> {
    this.pendingAttempt ??= this.runAttempt().finally(() => {
      this.pendingAttempt = null;
    });
    return this.pendingAttempt;
  }

  /** Replaces `fix` with a satellite fix, and resolves to whether one came. */
  async refineFix(): Promise<boolean> {
    const result = await this.getFixWithTimeout('best');
    if (result.status === 'located') {
      this.applyResult(result);
    }
    return result.status === 'located';
  }

  private async runAttempt(): Promise<void> {
    if (this.status === 'idle') {
      this.setStatus('prompting');
      await this.location
        .requestPermission()
        .catch((error) => logFailure('Requesting location permission', error));
    }
    this.setStatus('locating');
    const timeoutId = setTimeout(() => this.markFixOverdue(), FIX_OVERDUE_MS);
    this.applyResult(await this.getFixWithTimeout('standard'));
    clearTimeout(timeoutId);
  }

  private getFixWithTimeout(accuracy: FixAccuracy): Promise<LocationResult> {
    return new Promise((resolve) => {
      const timeoutId = setTimeout(
        () => resolve({ status: 'unavailable' }),
        LOCATION_TIMEOUT_MS,
      );
      this.location.getCurrentFix(accuracy).then((result) => {
        clearTimeout(timeoutId);
        resolve(result);
      });
    });
  }

  private setStatus(status: LocationStatus): void {
    this.status = status;
  }

  private markFixOverdue(): void {
    // `refineFix` can have delivered a fix in the meantime.
    this.isFixOverdue = this.status === 'locating';
  }

  private applyResult(result: LocationResult): void {
    this.status = result.status;
    this.isFixOverdue = result.status === 'unavailable';
    if (result.status === 'located') {
      this.fix = result.fix;
    } else if (result.status === 'denied') {
      this.fix = null;
    }
  }
}
