import { makeAutoObservable } from 'mobx';
import type {
  AlertNotification,
  OpenedNotification,
  PushPermission,
  PushService,
} from '../../src/services/PushService';
import type { Unsubscribe } from '../../src/services/Unsubscribe';

export const FAKE_PUSH_ID = '0123456789abcdef0123456789abcdef';

type TapListener = (notification: OpenedNotification) => void;

/** A notification centre whose permission is set on demand. */
export class FakePushService implements PushService {
  permission: PushPermission = 'granted';
  /** The notifications in the tray, the newest first. */
  visibleNotifications: AlertNotification[] = [];
  /** Every notification that was shown, the oldest first. */
  shownNotifications: AlertNotification[] = [];
  private listener: TapListener | null = null;
  private pendingTap: OpenedNotification | null = null;

  constructor() {
    makeAutoObservable(this, {}, { deep: false });
  }

  setPermission(permission: PushPermission): void {
    this.permission = permission;
  }

  async getPermission(): Promise<PushPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<PushPermission> {
    return this.permission;
  }

  async getPushId(): Promise<string> {
    return FAKE_PUSH_ID;
  }

  async showNotification(notification: AlertNotification): Promise<void> {
    this.dismissNotification(notification.reportId);
    this.visibleNotifications = [notification, ...this.visibleNotifications];
    this.shownNotifications = [...this.shownNotifications, notification];
  }

  async withdrawNotification(reportId: string): Promise<void> {
    this.dismissNotification(reportId);
  }

  onNotificationOpened(listener: TapListener): Unsubscribe {
    this.listener = listener;
    this.deliverPendingTap();
    return () => this.removeListener();
  }

  dismissNotification(reportId: string): void {
    this.visibleNotifications = this.visibleNotifications.filter(
      (notification) => notification.reportId !== reportId,
    );
  }

  /** A tap while the app is not running is delivered at its next launch. */
  tapNotification({ beachId, reportId }: OpenedNotification): void {
    this.dismissNotification(reportId);
    this.pendingTap = { beachId, reportId };
    this.deliverPendingTap();
  }

  private removeListener(): void {
    this.listener = null;
  }

  private deliverPendingTap(): void {
    const { listener, pendingTap } = this;
    if (listener && pendingTap) {
      this.pendingTap = null;
      listener(pendingTap);
    }
  }
}
