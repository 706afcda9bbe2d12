import { makeAutoObservable, observableRef, runInAction } from 'mobx';
import { z } from 'zod';
import { ApiError } from '../api/ApiError';
import { FollowApi } from '../api/FollowApi';
import type { Alert, AlertWithdrawnMessage } from '../api/generated';
import {
  getAlertNotifier,
  type AlertNotifier,
} from '../services/AlertNotifier';
import { logFailure } from '../services/logger';
import type { PushPermission } from '../services/PushService';
import { StoredValue } from '../services/StoredValue';
import { TaskQueue } from '../services/TaskQueue';
import type { CoreStores } from './CoreStores';
import type { SavedListStore } from './SavedListStore';

/** The notification permission, and the alerts of the followed beaches. */
export class AlertStore {
  permission: PushPermission = 'unknown';
  /** When the server last listed the alerts, to the app or in the background. */
  checkedAtMs: number | null = null;
  /** The result of the latest successful check. */
  listedAlerts: Alert[] = [];
  private queuedCheck: Promise<void> | null = null;
  private readonly checks = new TaskQueue();
  private readonly notifier: AlertNotifier;
  private readonly followApi: FollowApi;
  private readonly hasFollowedEntry: StoredValue<boolean>;

  constructor(
    private readonly core: CoreStores,
    private readonly list: SavedListStore,
  ) {
    this.notifier = getAlertNotifier(core.services);
    this.followApi = new FollowApi(core.api);
    this.hasFollowedEntry = new StoredValue(
      core.services.storage,
      'alerts/hasFollowed',
      z.boolean(),
    );
    makeAutoObservable<this, 'core' | 'queuedCheck'>(this, {
      core: false,
      queuedCheck: false,
      listedAlerts: observableRef,
    });
  }

  /** Reads what can have changed while the app was in the background. */
  async refreshState(): Promise<void> {
    await this.readCheckedAtMs();
    try {
      this.setPermission(await this.core.services.push.getPermission());
    } catch (error) {
      logFailure('Reading the notification permission', error);
    }
  }

  async requestPermission(): Promise<PushPermission> {
    this.setPermission(await this.core.services.push.requestPermission());
    return this.permission;
  }

  /** Resolves to whether this is the first follow since installation. */
  async recordFollow(): Promise<boolean> {
    if (await this.hasFollowedEntry.read()) {
      return false;
    }
    await this.hasFollowedEntry
      .write(true)
      .catch((error) => logFailure('Recording the first follow', error));
    return true;
  }

  /**
   * Shows the active alerts that are new, and withdraws those that ended. Calls
   * during a check share one further check.
   */
  check(): Promise<void> {
    this.queuedCheck ??= this.checks.run(() => {
      this.queuedCheck = null;
      return this.runCheck();
    });
    return this.queuedCheck;
  }

  show(alert: Alert): void {
    if (!this.list.isUnfollowQueued(alert.beachId)) {
      this.notifier
        .show(alert)
        .catch((error) => logFailure('Showing an alert', error));
    }
  }

  withdraw(message: AlertWithdrawnMessage): void {
    this.notifier
      .withdraw(message)
      .catch((error) => logFailure('Withdrawing an alert', error));
  }

  private async runCheck(): Promise<void> {
    if (this.list.status !== 'ready') {
      return;
    }
    try {
      if (this.list.hasFollows) {
        const alerts = await this.notifier.reconcile(() => this.fetchAlerts());
        runInAction(() => (this.listedAlerts = alerts));
      } else {
        await this.notifier.withdrawAll();
      }
    } catch (error) {
      // A failed request is routine, and shows as an old `checkedAtMs`.
      if (!(error instanceof ApiError)) {
        logFailure('Checking for alerts', error);
      }
    }
    await this.readCheckedAtMs();
  }

  /**
   * Drops only the alerts of beaches known to be unfollowed: after a merge, an
   * alert names a beach by an id that the saved list does not have yet.
   */
  private async fetchAlerts(): Promise<Alert[]> {
    const pushId = await this.core.services.push.getPushId();
    const alerts = await this.followApi.listAlerts(pushId);
    return alerts.filter(({ beachId }) => !this.list.isUnfollowQueued(beachId));
  }

  private async readCheckedAtMs(): Promise<void> {
    const checkedAtMs = await this.notifier.readCheckedAtMs();
    runInAction(() => (this.checkedAtMs = checkedAtMs));
  }

  private setPermission(permission: PushPermission): void {
    this.permission = permission;
  }
}
