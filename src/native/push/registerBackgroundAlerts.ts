import notifee from '@notifee/react-native';
import type { AppServices } from '../../services/AppServices';

export function registerBackgroundAlerts(_services: AppServices): void {
  notifee.onBackgroundEvent(async () => {});
}
