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

  /** Today once the chosen date has passed. */
  get date(): LocalDate {
    const { chosenDate, firstDate } = this;
    return chosenDate !== null && chosenDate > firstDate
      ? chosenDate
      : firstDate;
  }

  get filter(): FuturePatrol | null {
    return this.isOn ? { date: this.date, time: this.time } : null;
  }

  /** The first use chooses tomorrow, so that midnight does not move the date. */
  setOn(isOn: boolean): void {
    this.isOn = isOn;
    this.chosenDate ??= addDays(this.firstDate, 1);
  }

  setDate(date: LocalDate): void {
    this.chosenDate = date;
  }

  setTime(time: ClockTime | null): void {
    this.time = time;
  }
}
