import type { Unsubscribe } from './Unsubscribe';

export type PushPermission = 'unknown' | 'granted' | 'denied';

export interface OpenedNotification {
  beachId: string;
  reportId: string;
}

export interface PushService {
  requestPermission(): Promise<PushPermission>;
  getPushId(): Promise<string>;
  onNotificationOpened(
    listener: (notification: OpenedNotification) => void,
  ): Unsubscribe;
}
