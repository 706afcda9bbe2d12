import BackgroundFetch from 'react-native-background-fetch';
import type { AppServices } from '../../services/AppServices';
import { checkAlertsInBackground } from '../../stores/checkAlertsInBackground';
import { scheduleBackgroundFetch } from './scheduleBackgroundFetch';

export function registerBackgroundAlerts(services: AppServices): void {
  scheduleBackgroundFetch(BackgroundFetch, () =>
    checkAlertsInBackground(services),
  );
}
