import { z } from 'zod';
import type { KeyValueStorage } from '../../services/KeyValueStorage';
import { logFailure } from '../../services/logger';
import type { OpenedNotification } from '../../services/PushService';
import { StoredValue } from '../../services/StoredValue';
import { TaskQueue } from '../../services/TaskQueue';
import type { Unsubscribe } from '../../services/Unsubscribe';

const MAX_HANDLED_ID_COUNT = 100;

const dataSchema = z.object({
  beachId: z.string(),
  reportId: z.string(),
  /** Differs each time that a notification is shown, as on an escalation. */
  displayId: z.string(),
});

export type NotificationData = z.infer<typeof dataSchema>;

type TapListener = (notification: OpenedNotification) => void;

/**
 * Delivers each tap once. Notifee can report a tap both as an event and as the
 * initial notification, and Android repeats the latter on later launches.
 */
export class NotificationTaps {
  private readonly handledIdsEntry: StoredValue<string[]>;
  private readonly tasks = new TaskQueue();
  private handledIds: string[] | null = null;
  private listener: TapListener | null = null;
  private pendingTap: OpenedNotification | null = null;

  constructor(storage: KeyValueStorage) {
    this.handledIdsEntry = new StoredValue(
      storage,
      'alerts/handledTaps',
      z.array(z.string()),
    );
  }

  /** `data` is that of the tapped notification. Never rejects. */
  async report(data: unknown): Promise<void> {
    const result = dataSchema.safeParse(data);
    if (result.success) {
      await this.tasks
        .run(() => this.acceptIfNew(result.data))
        .catch((error) => logFailure('Handling a notification tap', error));
    }
  }

  /** The latest tap that had no listener is delivered at once. */
  subscribe(listener: TapListener): Unsubscribe {
    this.listener = listener;
    this.deliverPendingTap();
    return () => {
      if (this.listener === listener) {
        this.listener = null;
      }
    };
  }

  private async acceptIfNew({
    displayId,
    ...tap
  }: NotificationData): Promise<void> {
    this.handledIds ??= (await this.handledIdsEntry.read()) ?? [];
    if (this.handledIds.includes(displayId)) {
      return;
    }
    this.handledIds = [...this.handledIds, displayId].slice(
      -MAX_HANDLED_ID_COUNT,
    );
    this.pendingTap = tap;
    this.deliverPendingTap();
    await this.handledIdsEntry.write(this.handledIds);
  }

  private deliverPendingTap(): void {
    const { listener, pendingTap } = this;
    if (listener && pendingTap) {
      this.pendingTap = null;
      listener(pendingTap);
    }
  }
}
