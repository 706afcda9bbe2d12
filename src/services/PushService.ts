import type { Unsubscribe } from './Unsubscribe';

export type PushPermission = 'unknown' | 'granted' | 'denied';

export interface OpenedNotification {
  beachId: string;
  reportId: string;
}

export interface AlertNotification extends OpenedNotification {
  title: string;
  body: string;
}

/** The device's side of alerts. `FollowApi` has the server's side. */
export interface PushService {
  /** Reads the permission without prompting. */
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** The secret that identifies this installation to the server. */
  getPushId(): Promise<string>;
  /** Replaces any notification with the same `reportId`. */
  showNotification(notification: AlertNotification): Promise<void>;
  withdrawNotification(reportId: string): Promise<void>;
  /** Delivers each tap once, including one that preceded the subscription. */
  onNotificationOpened(
    listener: (notification: OpenedNotification) => void,
  ): Unsubscribe;
}
