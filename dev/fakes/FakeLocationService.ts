import type { Position } from '../../src/domain/position';
import type { Clock } from '../../src/services/Clock';
import type {
  LocationResult,
  LocationService,
} from '../../src/services/LocationService';
import { POSITIONS } from './positions';

/** `unanswered` leaves the prompt open; `noFix` never reports a position. */
export const LOCATION_MODES = [
  'granted',
  'approximate',
  'denied',
  'noFix',
  'unanswered',
] as const;

export type LocationMode = (typeof LOCATION_MODES)[number];

const PRECISE_ACCURACY_M = 12;
const APPROXIMATE_ACCURACY_M = 6000;

export class FakeLocationService implements LocationService {
  position: Position = POSITIONS.Bondi;
  accuracyM = PRECISE_ACCURACY_M;
  mode: LocationMode = 'granted';
  promptCount = 0;
  private closePrompt: (() => void) | null = null;

  constructor(private readonly clock: Clock) {}

  setMode(mode: LocationMode): void {
    this.mode = mode;
    this.accuracyM =
      mode === 'approximate' ? APPROXIMATE_ACCURACY_M : PRECISE_ACCURACY_M;
    if (mode !== 'unanswered') {
      this.closePrompt?.();
    }
  }

  async requestPermission(): Promise<void> {
    this.promptCount += 1;
    if (this.mode === 'unanswered') {
      await new Promise<void>((resolve) => {
        this.closePrompt = resolve;
      });
    }
  }

  async getCurrentFix(): Promise<LocationResult> {
    if (this.mode === 'noFix') {
      return new Promise(() => undefined);
    }
    if (this.mode === 'denied' || this.mode === 'unanswered') {
      return { status: 'denied' };
    }
    const { position, accuracyM } = this;
    const timestampMs = this.clock.getNowMs();
    return { status: 'located', fix: { ...position, accuracyM, timestampMs } };
  }
}
