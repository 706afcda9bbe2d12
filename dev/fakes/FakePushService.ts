import type {
  OpenedNotification,
  PushPermission,
  PushService,
} from '../../src/services/PushService';
import type { Unsubscribe } from '../../src/services/Unsubscribe';
import { Emitter } from './Emitter';

export class FakePushService implements PushService {
  permission: PushPermission = 'granted';
  private readonly taps = new Emitter<OpenedNotification>();

  async requestPermission(): Promise<PushPermission> {
    return this.permission;
  }

  async getPushId(): Promise<string> {
    return '0123456789abcdef0123456789abcdef';
  }

  onNotificationOpened(
    listener: (notification: OpenedNotification) => void,
  ): Unsubscribe {
    return this.taps.subscribe(listener);
  }
}
