export interface Clock {
  getNowMs(): number;
  /** The device's offset east of UTC at `instantMs`. */
  getUtcOffsetMinutes(instantMs: number): number;
}

export const systemClock: Clock = {
  getNowMs: () => Date.now(),
  getUtcOffsetMinutes: (instantMs) => -new Date(instantMs).getTimezoneOffset(),
};
