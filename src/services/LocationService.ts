export interface LocationFix {
  lat: number;
  lng: number;
  accuracyM: number;
  timestampMs: number;
}

export type LocationResult =
  | { status: 'located'; fix: LocationFix }
  | { status: 'denied' }
  | { status: 'unavailable' };

/** `best` is a new satellite fix, which takes longer and can fail indoors. */
export type FixAccuracy = 'standard' | 'best';

export interface LocationService {
  /**
   * Shows the system prompt if the system still allows it, and resolves once
   * it is answered. `getCurrentFix` reports the outcome.
   */
  requestPermission(): Promise<void>;
  /**
   * Reads the position without prompting, and never rejects. An approximate
   * grant counts as granted. `LocationStore` gives up after 20 seconds.
   */
  getCurrentFix(accuracy?: FixAccuracy): Promise<LocationResult>;
}
