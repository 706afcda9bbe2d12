import type { FakePushService } from '../fakes/FakePushService';

export function NotificationTray(_props: { push: FakePushService }): null {
  return null;
}
