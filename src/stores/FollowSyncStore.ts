import { makeAutoObservable, observableRef, reaction, runInAction } from 'mobx';
import { getApiFailure } from '../api/ApiError';
import { FollowApi } from '../api/FollowApi';
import { RetryTimer } from '../services/RetryTimer';
import type { Unsubscribe } from '../services/Unsubscribe';
import type { CoreStores } from './CoreStores';
import type { FollowChange, SavedListStore } from './SavedListStore';

export interface FollowRefusal {
  beachName: string;
  /** `refused` is the server's limit of follows for one device. */
  failure: 'notFound' | 'refused';
}

/** Sends follow changes one at a time, so that the last choice arrives last. */
export class FollowSyncStore {
  /** The latest new follow that the server refused, and that was turned off. */
  lastRefusal: FollowRefusal | null = null;
  /** Whether changes are waiting because the latest attempt failed. */
  hasFailed = false;
  private isStarted = false;
  private isSyncing = false;
  /** The follows that this launch has registered, in case the server lost one. */
  private readonly registeredIds = new Set<string>();
  private readonly followApi: FollowApi;
  private readonly retryTimer = new RetryTimer();

  constructor(
    private readonly core: CoreStores,
    private readonly list: SavedListStore,
    private readonly onSynced?: () => void,
  ) {
    this.followApi = new FollowApi(core.api);
    makeAutoObservable<this, 'core' | 'onSynced'>(this, {
      core: false,
      onSynced: false,
      lastRefusal: observableRef,
    });
  }

  /** Syncs now and after each change, with retries, until it is stopped. */
  start(): Unsubscribe {
    this.isStarted = true;
    const stopReaction = reaction(
      () => this.list.queuedIds,
      () => this.sync(),
      { fireImmediately: true },
    );
    return () => {
      runInAction(() => (this.isStarted = false));
      stopReaction();
      this.retryTimer.reset();
    };
  }

  /** Makes one request, and leaves the queue as it is. */
  async sendChange({ beachId, followed }: FollowChange): Promise<void> {
    const pushId = await this.core.services.push.getPushId();
    if (followed) {
      await this.followApi.register(pushId, beachId);
    } else {
      await this.followApi.unregister(pushId, beachId);
    }
  }

  private async sync(): Promise<void> {
    if (this.isSyncing) {
      return;
    }
    this.isSyncing = true;
    try {
      await this.syncAllChanges();
      this.finishSync(false);
    } catch {
      this.finishSync(true);
    }
  }

  private finishSync(hasFailed: boolean): void {
    this.isSyncing = false;
    this.hasFailed = hasFailed;
    if (!this.isStarted) {
      return;
    }
    if (hasFailed) {
      this.retryTimer.schedule(() => this.sync());
    } else if (this.list.queuedIds.length > 0) {
      void this.sync();
    } else {
      this.retryTimer.reset();
      this.onSynced?.();
    }
  }

  private async syncAllChanges(): Promise<void> {
    let change = await this.getNextChange();
    while (change !== null && this.isStarted) {
      await this.syncChange(change);
      change = await this.getNextChange();
    }
  }

  private async getNextChange(): Promise<FollowChange | null> {
    return (
      (await this.list.getNextFollowChange()) ??
      this.list.followedBeaches.find(
        ({ beachId }) => !this.registeredIds.has(beachId),
      ) ??
      null
    );
  }

  private async syncChange(change: FollowChange): Promise<void> {
    try {
      await this.sendChange(change);
    } catch (error) {
      const failure = getApiFailure(error);
      const isPermanent = failure === 'notFound' || failure === 'refused';
      if (!change.followed || !isPermanent) {
        throw error;
      }
      if (await this.revertNewFollow(change.beachId, failure)) {
        return;
      }
    }
    await this.list.acknowledgeFollow(change);
    runInAction(() => this.registeredIds.add(change.beachId));
  }

  /**
   * Turns off a follow that the server never accepted, and resolves to whether
   * it did. An established one stays, since its beach can be listed again.
   */
  private async revertNewFollow(
    beachId: string,
    failure: FollowRefusal['failure'],
  ): Promise<boolean> {
    const savedBeach = this.list.getBeach(beachId);
    if (savedBeach?.lastSyncedFollow) {
      return false;
    }
    if (savedBeach?.followed) {
      await this.list.setFollowed({ ...savedBeach, id: beachId }, false);
      const refusal = { beachName: savedBeach.name, failure };
      runInAction(() => (this.lastRefusal = refusal));
    }
    return true;
  }
}
