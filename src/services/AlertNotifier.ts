import { z } from 'zod';
import type { Alert } from '../api/generated';
import { describeAlert } from '../domain/alertText';
import { DAY_MS } from '../domain/durations';
import { isReportActive } from '../domain/hazardReports';
import type { AppServices } from './AppServices';
import { logFailure } from './logger';
import type { PushService } from './PushService';
import { StoredValue } from './StoredValue';
import { TaskQueue } from './TaskQueue';

/** How long a withdrawn alert stays silent if it is listed again. */
const RETENTION_MS = 30 * DAY_MS;

const recordSchema = z.object({
  reportId: z.string(),
  key: z.string(),
  withdrawnAtMs: z.number().nullable(),
});

const logSchema = z.object({
  checkedAtMs: z.number().nullable(),
  /** The latest notification of each report. */
  records: z.array(recordSchema),
});

type AlertRecord = z.infer<typeof recordSchema>;
type AlertLog = z.infer<typeof logSchema>;
/** Mutates `log`. */
type LogUpdate = (log: AlertLog) => Promise<void>;

/**
 * The app and the background task each have a notifier, in one JavaScript
 * runtime. With one queue between them, they cannot both show an alert.
 */
const sharedQueues = new WeakMap<PushService, TaskQueue>();

function getSharedQueue(push: PushService): TaskQueue {
  const queue = sharedQueues.get(push) ?? new TaskQueue();
  sharedQueues.set(push, queue);
  return queue;
}

/** Shows each alert once, and withdraws it when it no longer applies. */
export class AlertNotifier {
  private readonly entry: StoredValue<AlertLog>;
  /** Includes requests, so that a response cannot undo a newer message. */
  private readonly tasks = new TaskQueue();
  private readonly logUpdates: TaskQueue;
  /** Takes precedence over `entry` after a failed write. */
  private unwrittenLog: AlertLog | null = null;

  constructor(private readonly services: AppServices) {
    this.entry = new StoredValue(services.storage, 'alerts/log', logSchema);
    this.logUpdates = getSharedQueue(services.push);
  }

  async readCheckedAtMs(): Promise<number | null> {
    return (await this.readLog()).checkedAtMs;
  }

  show(alert: Alert): Promise<void> {
    return this.queueUpdate((log) => this.showIfNew(log, alert));
  }

  withdraw(key: string): Promise<void> {
    return this.queueUpdate((log) =>
      this.withdrawMatching(log, (record) => record.key === key),
    );
  }

  withdrawAll(): Promise<void> {
    return this.queueUpdate((log) => this.withdrawMatching(log, () => true));
  }

  /** Makes the notifications match the result of `fetchAlerts`. */
  reconcile(fetchAlerts: () => Promise<Alert[]>): Promise<void> {
    return this.tasks.run(async () => {
      const previousCheckMs = await this.readCheckedAtMs();
      const alerts = await fetchAlerts();
      await this.updateLog(async (log) => {
        // Android suspends the app's request in the background, so its response
        // can be hours older than one that the background task has applied.
        if (log.checkedAtMs === previousCheckMs) {
          await this.applyAlerts(log, alerts);
        }
      });
    });
  }

  private async applyAlerts(log: AlertLog, alerts: Alert[]): Promise<void> {
    const nowMs = this.services.clock.getNowMs();
    const keys = new Set(alerts.map(({ key }) => key));
    await this.withdrawMatching(log, ({ key }) => !keys.has(key));
    for (const alert of alerts) {
      await this.showIfNew(log, alert);
    }
    log.checkedAtMs = nowMs;
    log.records = log.records.filter(
      ({ key, withdrawnAtMs }) =>
        keys.has(key) || nowMs - (withdrawnAtMs ?? nowMs) < RETENTION_MS,
    );
  }

  private async showIfNew(log: AlertLog, alert: Alert): Promise<void> {
    const { push, clock } = this.services;
    const { key, reportId, beachId } = alert;
    if (
      log.records.some((record) => record.key === key) ||
      !isReportActive(alert, clock.getNowMs()) ||
      // Left unrecorded, the alert shows once notifications are allowed again.
      (await push.getPermission()) !== 'granted'
    ) {
      return;
    }
    await push.showNotification({ reportId, beachId, ...describeAlert(alert) });
    log.records = log.records
      .filter((record) => record.reportId !== reportId)
      .concat({ reportId, key, withdrawnAtMs: null });
  }

  private async withdrawMatching(
    log: AlertLog,
    isMatch: (record: AlertRecord) => boolean,
  ): Promise<void> {
    const { push, clock } = this.services;
    for (const record of log.records) {
      if (record.withdrawnAtMs === null && isMatch(record)) {
        await push.withdrawNotification(record.reportId);
        record.withdrawnAtMs = clock.getNowMs();
      }
    }
  }

  private queueUpdate(update: LogUpdate): Promise<void> {
    return this.tasks.run(() => this.updateLog(update));
  }

  /** Writes what `update` has changed, even if it then rejects. */
  private updateLog(update: LogUpdate): Promise<void> {
    return this.logUpdates.run(async () => {
      const log = await this.readLog();
      const previousText = JSON.stringify(log);
      try {
        await update(log);
      } finally {
        if (JSON.stringify(log) !== previousText) {
          await this.writeLog(log);
        }
      }
    });
  }

  private async readLog(): Promise<AlertLog> {
    const log = this.unwrittenLog ?? (await this.entry.read());
    return log ?? { checkedAtMs: null, records: [] };
  }

  private async writeLog(log: AlertLog): Promise<void> {
    try {
      await this.entry.write(log);
      this.unwrittenLog = null;
    } catch (error) {
      logFailure('Writing the alert log', error);
      this.unwrittenLog = log;
    }
  }
}
