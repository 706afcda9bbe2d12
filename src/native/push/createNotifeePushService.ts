import type notifeeModule from '@notifee/react-native';
import type {
  AndroidChannel,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  Event,
  EventType,
  Notification,
  NotificationSettings,
} from '@notifee/react-native';
import type { PlatformOSType } from 'react-native';
import type { KeyValueStorage } from '../../services/KeyValueStorage';
import { logFailure } from '../../services/logger';
import type {
  AlertNotification,
  PushPermission,
  PushService,
} from '../../services/PushService';
import { brandColors } from '../../theme';
import { NotificationTaps, type NotificationData } from './NotificationTaps';

// Importing Notifee's enums as values would load its native module. The
// annotations make the compiler check each number.
const PRESS_EVENT: EventType.PRESS = 1;
const NOT_DETERMINED: AuthorizationStatus.NOT_DETERMINED = -1;
const DENIED: AuthorizationStatus.DENIED = 0;
const HIGH_IMPORTANCE: AndroidImportance.HIGH = 4;
const BIG_TEXT_STYLE: AndroidStyle.BIGTEXT = 1;

const ALERT_CHANNEL: AndroidChannel = {
  id: 'beach-alerts',
  name: 'Closures and major hazards',
  importance: HIGH_IMPORTANCE,
  sound: 'default',
};

interface Dependencies {
  notifee: typeof notifeeModule;
  storage: KeyValueStorage;
  platform: PlatformOSType;
  getPushId(): Promise<string>;
}

function escapeHtml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;');
}

function buildNotification(
  { beachId, reportId, title, body }: AlertNotification,
  platform: PlatformOSType,
): Notification {
  // Notifee renders text as HTML on Android only.
  const encodeText = platform === 'android' ? escapeHtml : String;
  const displayId = `${reportId}/${Date.now()}`;
  const data: NotificationData = { beachId, reportId, displayId };
  return {
    id: reportId,
    title: encodeText(title),
    body: encodeText(body),
    data,
    android: {
      channelId: ALERT_CHANNEL.id,
      // Android 7 has no channels, and takes these two from the notification.
      importance: HIGH_IMPORTANCE,
      sound: 'default',
      smallIcon: 'ic_notification',
      color: brandColors.closure,
      showTimestamp: true,
      style: { type: BIG_TEXT_STYLE, text: encodeText(body) },
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default', threadId: beachId },
  };
}

/** Call this at start-up: Notifee needs its background handler before a tap. */
export function createNotifeePushService({
  notifee,
  storage,
  platform,
  getPushId,
}: Dependencies): PushService {
  const taps = new NotificationTaps(storage);

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === PRESS_EVENT) {
      await taps.report(detail.notification?.data);
    }
  }

  async function toPermission({
    authorizationStatus,
  }: NotificationSettings): Promise<PushPermission> {
    if (authorizationStatus === NOT_DETERMINED) {
      return 'unknown';
    }
    const isBlocked =
      authorizationStatus === DENIED ||
      (await notifee.isChannelBlocked(ALERT_CHANNEL.id));
    return isBlocked ? 'denied' : 'granted';
  }

  const getPermission = (): Promise<PushPermission> =>
    notifee.getNotificationSettings().then(toPermission);

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    getPushId,
    getPermission,
    async requestPermission() {
      // On Android a request can pause the activity, even if it shows no prompt.
      return (await getPermission()) === 'granted'
        ? 'granted'
        : notifee.requestPermission().then(toPermission);
    },
    async showNotification(notification) {
      await notifee.createChannel(ALERT_CHANNEL);
      await notifee.displayNotification(
        buildNotification(notification, platform),
      );
    },
    withdrawNotification: (reportId) => notifee.cancelNotification(reportId),
    onNotificationOpened(listener) {
      // Android reads this from the activity, which a headless start lacks.
      notifee
        .getInitialNotification()
        .then((initial) => taps.report(initial?.notification.data))
        .catch((error) =>
          logFailure('Reading the initial notification', error),
        );
      return taps.subscribe(listener);
    },
  };
}
