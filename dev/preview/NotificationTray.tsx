import { observer } from 'mobx-react-lite';
import type { FakePushService } from '../fakes/FakePushService';
import './notificationTray.css';

/** Shows the fake's notifications over the phone frame, as the system would. */
export const NotificationTray = observer(function NotificationTray({
  push,
}: {
  push: FakePushService;
}) {
  return (
    <div className="notification-tray" role="log" aria-label="Notifications">
      {push.visibleNotifications.map((notification) => (
        <div key={notification.reportId} className="notification">
          <button onClick={() => push.tapNotification(notification)}>
            <strong>{notification.title}</strong> {notification.body}
          </button>
          <button
            aria-label="Dismiss notification"
            onClick={() => push.dismissNotification(notification.reportId)}
          >
            ×
          </button>
        </div>
      ))}
    </div>
  );
});
