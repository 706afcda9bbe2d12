import 'react-native-get-random-values';
import notifee from '@notifee/react-native';
import { Platform } from 'react-native';
import type { KeyValueStorage } from '../../services/KeyValueStorage';
import type { PushService } from '../../services/PushService';
import { createNotifeePushService } from './createNotifeePushService';
import { createPushIdSource } from './createPushIdSource';

declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array };

export function createNativePushService(storage: KeyValueStorage): PushService {
  return createNotifeePushService({
    notifee,
    storage,
    platform: Platform.OS,
    getPushId: createPushIdSource(storage, (bytes) =>
      crypto.getRandomValues(bytes),
    ),
  });
}
