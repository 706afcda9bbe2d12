import BackgroundFetch from 'react-native-background-fetch';
import type { AppServices } from '../../services/AppServices';
import { checkAlertsInBackground } from '../../stores/checkAlertsInBackground';
import { createXhrFetch } from './createXhrFetch';
import { scheduleBackgroundFetch } from './scheduleBackgroundFetch';

export function registerBackgroundAlerts(services: AppServices): void {
  const fetch = createXhrFetch(() => new XMLHttpRequest());
  scheduleBackgroundFetch(BackgroundFetch, () =>
    checkAlertsInBackground({ ...services, fetch }),
  );
}
