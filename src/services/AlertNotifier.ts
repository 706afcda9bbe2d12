import { z } from 'zod';
import type { Alert, AlertWithdrawnMessage } from '../api/generated';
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
  /** The alerts that were shown, or that the server withdrew before that. */
  records: z.array(recordSchema),
});

type AlertRecord = z.infer<typeof recordSchema>;
type AlertLog = z.infer<typeof logSchema>;

function hasRecord(log: AlertLog, key: string): boolean {
  return log.records.some((record) => record.key === key);
}

/** Shows each alert once, and withdraws it when it no longer applies. */
export class AlertNotifier {
  private readonly entry: StoredValue<AlertLog>;
  private readonly logUpdates = new TaskQueue();
  /** Takes precedence over `entry` after a failed write. */
  private unwrittenLog: AlertLog | null = null;

  constructor(private readonly services: AppServices) {
    this.entry = new StoredValue(services.storage, 'alerts/log', logSchema);
  }

  async readCheckedAtMs(): Promise<number | null> {
    return (await this.readLog()).checkedAtMs;
  }

  show(alert: Alert): Promise<void> {
    return this.updateLog((log) => this.showIfNew(log, alert));
  }

  /** Also keeps `key` silent if its alert is delivered afterwards. */
  withdraw({ key, reportId }: AlertWithdrawnMessage): Promise<void> {
    return this.updateLog(async (log) => {
      await this.withdrawMatching(log, (record) => record.key === key);
      if (!hasRecord(log, key)) {
        const withdrawnAtMs = this.services.clock.getNowMs();
        log.records.push({ reportId, key, withdrawnAtMs });
      }
    });
  }

  withdrawAll(): Promise<void> {
    return this.updateLog((log) => this.withdrawMatching(log, () => true));
  }

  /**
   * Makes the notifications match the result of `fetchAlerts`. If the log
   * changes during the request, the response can be older, and is fetched again.
   */
  async reconcile(fetchAlerts: () => Promise<Alert[]>): Promise<Alert[]> {
    const previousText = JSON.stringify(await this.readLog());
    const alerts = await fetchAlerts();
    const isApplied = await this.updateLog(async (log) => {
      const isCurrent = JSON.stringify(log) === previousText;
      if (isCurrent) {
        await this.applyAlerts(log, alerts);
      }
      return isCurrent;
    });
    return isApplied ? alerts : this.reconcile(fetchAlerts);
  }

  private async applyAlerts(log: AlertLog, alerts: Alert[]): Promise<void> {
    const nowMs = this.services.clock.getNowMs();
    const keys = new Set(alerts.map(({ key }) => key));
    for (const alert of alerts) {
      await this.showIfNew(log, alert);
    }
    await this.withdrawMatching(log, ({ key }) => !keys.has(key));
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
      hasRecord(log, key) ||
      !isReportActive(alert, clock.getNowMs()) ||
      // Left unrecorded, the alert shows once notifications are allowed again.
      (await push.getPermission()) !== 'granted'
    ) {
      return;
    }
    await push.showNotification({ reportId, beachId, ...describeAlert(alert) });
    // The notification has replaced any earlier one of the same report.
    log.records
      .filter((record) => record.reportId === reportId)
      .forEach((record) => (record.withdrawnAtMs ??= clock.getNowMs()));
    log.records.push({ reportId, key, withdrawnAtMs: null });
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

  /** Writes what `update` has changed in `log`, even if it then rejects. */
  private updateLog<Result>(
    update: (log: AlertLog) => Promise<Result>,
  ): Promise<Result> {
    return this.logUpdates.run(async () => {
      const log = await this.readLog();
      const previousText = JSON.stringify(log);
      try {
        return await update(log);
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

const notifiers = new WeakMap<PushService, AlertNotifier>();

/**
 * Returns the device's one notifier. The app and the background task run in one
 * JavaScript runtime, and with two they could both show an alert.
 */
export function getAlertNotifier(services: AppServices): AlertNotifier {
  const notifier = notifiers.get(services.push) ?? new AlertNotifier(services);
  notifiers.set(services.push, notifier);
  return notifier;
}
