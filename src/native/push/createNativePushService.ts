import 'react-native-get-random-values';
import notifee, { AuthorizationStatus } from '@notifee/react-native';
import type { KeyValueStorage } from '../../services/KeyValueStorage';
import type { PushService } from '../../services/PushService';

const PUSH_ID_KEY = 'pushId';

declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array };

function generatePushId(): string {
  return Array.from(crypto.getRandomValues(new Uint8Array(16)), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
}

export function createNativePushService(storage: KeyValueStorage): PushService {
  return {
    async requestPermission() {
      const { authorizationStatus } = await notifee.requestPermission();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED
        ? 'granted'
        : 'denied';
    },
    async getPushId() {
      const pushId = (await storage.getItem(PUSH_ID_KEY)) ?? generatePushId();
      await storage.setItem(PUSH_ID_KEY, pushId);
      return pushId;
    },
    onNotificationOpened: () => () => {},
  };
}
