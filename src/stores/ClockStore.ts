import { makeAutoObservable } from 'mobx';
import type { Timezones, Zoned } from '../domain/beach';
import { SECOND_MS } from '../domain/durations';
import { createDeviceZone, type Zone } from '../domain/localTime';
import type { Clock } from '../services/Clock';
import type { Unsubscribe } from '../services/Unsubscribe';
import type { LifecycleStore } from './LifecycleStore';
import { runWhile, startInterval } from './runWhile';

const TICK_INTERVAL_MS = 10 * SECOND_MS;

/** The one observable clock, which drives patrol badges and report expiry. */
export class ClockStore {
  nowMs: number;

  constructor(
    private readonly clock: Clock,
    private readonly lifecycle: LifecycleStore,
  ) {
    this.nowMs = clock.getNowMs();
    makeAutoObservable<this, 'clock' | 'lifecycle'>(this, {
      clock: false,
      lifecycle: false,
    });
  }

  start(): Unsubscribe {
    return runWhile(
      () => this.lifecycle.isForeground,
      () => {
        this.tick();
        return startInterval(() => this.tick(), TICK_INTERVAL_MS);
      },
    );
  }

  /** Brings `nowMs` up to date, and returns it. */
  tick(): number {
    this.nowMs = this.clock.getNowMs();
    return this.nowMs;
  }

  getDeviceZone(instantMs: number): Zone {
    return createDeviceZone(this.getDeviceOffsetMinutes, instantMs);
  }

  /** Adds the `zone` that `timezones`, from the same response, has for `beach`. */
  attachZone<Beach extends { timezone: string }>(
    beach: Beach,
    timezones: Timezones,
  ): Zoned<Beach> {
    const [firstPeriod, ...laterPeriods] = timezones[beach.timezone] ?? [];
    if (!firstPeriod) {
      throw new Error(`timezones has no periods for ${beach.timezone}`);
    }
    const zone: Zone = {
      periods: [firstPeriod, ...laterPeriods],
      getDeviceOffsetMinutes: this.getDeviceOffsetMinutes,
    };
    return { ...beach, zone };
  }

  private readonly getDeviceOffsetMinutes = (instantMs: number): number =>
    this.clock.getUtcOffsetMinutes(instantMs);
}
