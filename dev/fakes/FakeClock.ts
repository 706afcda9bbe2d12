import { systemClock, type Clock } from '../../src/services/Clock';

/** Runs at normal speed, `offsetMs` ahead of the system clock. */
export class FakeClock implements Clock {
  offsetMs = 0;
  /** Overrides the device's timezone when set. */
  utcOffsetMinutes: number | null = null;

  getNowMs(): number {
    return systemClock.getNowMs() + this.offsetMs;
  }

  getUtcOffsetMinutes(instantMs: number): number {
    return this.utcOffsetMinutes ?? systemClock.getUtcOffsetMinutes(instantMs);
  }
}
