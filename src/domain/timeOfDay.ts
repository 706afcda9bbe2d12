export type TimeOfDay = 'dawn' | 'day' | 'dusk' | 'night';

/** Chooses the light of a drawn scene for `localHour`, from 0 up to 24. */
export function getTimeOfDay(localHour: number): TimeOfDay {
  if (localHour < 5 || localHour >= 20) {
    return 'night';
  }
  if (localHour < 7) {
    return 'dawn';
  }
  return localHour < 18 ? 'day' : 'dusk';
}
