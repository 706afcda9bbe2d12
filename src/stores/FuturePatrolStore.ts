import { computedStruct, makeAutoObservable } from 'mobx';
import {
  MAX_FUTURE_DAYS,
  type ClockTime,
  type FuturePatrol,
} from '../domain/futurePatrol';
import { addDays, getLocalDate, type LocalDate } from '../domain/localTime';
import type { ClockStore } from './ClockStore';

/** The Future patrol control of Search. */
export class FuturePatrolStore {
  isOn = false;
  time: ClockTime | null = null;
  private chosenDate: LocalDate | null = null;

  constructor(private readonly clock: ClockStore) {
    makeAutoObservable<this, 'clock'>(this, {
      clock: false,
      filter: computedStruct,
    });
  }

  /** The device's today. */
  get firstDate(): LocalDate {
    const { nowMs } = this.clock;
    return getLocalDate(this.clock.getDeviceZone(nowMs), nowMs);
  }

  get lastDate(): LocalDate {
    return addDays(this.firstDate, MAX_FUTURE_DAYS);
  }

  /** Tomorrow until a date is chosen; today once the chosen date has passed. */
  get date(): LocalDate {
    const date = this.chosenDate ?? addDays(this.firstDate, 1);
    return date < this.firstDate ? this.firstDate : date;
  }

  get filter(): FuturePatrol | null {
    return this.isOn ? { date: this.date, time: this.time } : null;
  }

  setOn(isOn: boolean): void {
    this.isOn = isOn;
  }

  setDate(date: LocalDate): void {
    this.chosenDate = date;
  }

  setTime(time: ClockTime | null): void {
    this.time = time;
  }
}
