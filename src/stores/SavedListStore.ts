import { makeAutoObservable, runInAction } from 'mobx';
import { z } from 'zod';
import {
  createSavedBeach,
  savedBeachSchema,
  type NamedBeach,
  type SavedBeach,
} from '../domain/savedBeach';
import type { AppServices } from '../services/AppServices';
import { logFailure } from '../services/logger';
import { TaskQueue } from '../services/TaskQueue';
import { StoredCollection } from './StoredCollection';

export type FollowChange = Pick<SavedBeach, 'beachId' | 'followed'>;

/**
 * The saved beaches, and the queue of beaches whose follow the server has yet
 * to acknowledge. A change rejects, and has no effect, if it cannot be stored.
 */
export class SavedListStore {
  status: 'restoring' | 'ready' | 'failed' = 'restoring';
  private readonly savedBeaches: StoredCollection<SavedBeach>;
  /** Holds only beach ids: what to send is read from `savedBeaches`. */
  private readonly followQueue: StoredCollection<string>;
  private readonly tasks = new TaskQueue();

  constructor(private readonly services: AppServices) {
    const { storage } = services;
    this.savedBeaches = new StoredCollection(
      storage,
      'saved/',
      savedBeachSchema,
    );
    this.followQueue = new StoredCollection(
      storage,
      'followQueue/',
      z.string(),
    );
    makeAutoObservable<this, 'services'>(this, { services: false });
  }

  /** The oldest first, so that a new beach does not move the others. */
  get beaches(): SavedBeach[] {
    return this.savedBeaches
      .listItems()
      .sort(
        (first, second) =>
          Date.parse(first.savedAt) - Date.parse(second.savedAt),
      );
  }

  get beachIds(): string[] {
    return this.beaches.map(({ beachId }) => beachId);
  }

  get followedBeaches(): SavedBeach[] {
    return this.beaches.filter(({ followed }) => followed);
  }

  get hasFollows(): boolean {
    return this.followedBeaches.length > 0;
  }

  get queuedIds(): string[] {
    return this.followQueue.listItems();
  }

  getBeach(beachId: string): SavedBeach | undefined {
    return this.savedBeaches.getItem(beachId);
  }

  isFollowed(beachId: string): boolean {
    return this.getBeach(beachId)?.followed ?? false;
  }

  isUnfollowQueued(beachId: string): boolean {
    return this.queuedIds.includes(beachId) && !this.isFollowed(beachId);
  }

  /** Never rejects: the outcome is in `status`. */
  restore(): Promise<void> {
    return this.tasks
      .run(() => this.restoreOnce())
      .catch((error) => logFailure('Restoring the saved beaches', error));
  }

  save(beach: NamedBeach): Promise<void> {
    return this.runChange(() => this.writeBeach(this.getOrCreateBeach(beach)));
  }

  /** Also saves `beach`. */
  setFollowed(beach: NamedBeach, followed: boolean): Promise<void> {
    return this.runChange(() =>
      this.writeBeach({ ...this.getOrCreateBeach(beach), followed }),
    );
  }

  /** Also unfollows the beach. */
  remove(beachId: string): Promise<void> {
    return this.runChange(async () => {
      await this.queueFollowChange(beachId, false);
      await this.savedBeaches.removeItem(beachId);
    });
  }

  /** Puts a removed beach back in its position, followed if it was before. */
  undoRemoval(savedBeach: SavedBeach): Promise<void> {
    return this.runChange(() =>
      this.writeBeach({ ...savedBeach, lastSyncedFollow: false }),
    );
  }

  /** Resolves to the oldest queued change, once earlier writes have ended. */
  getNextFollowChange(): Promise<FollowChange | null> {
    return this.tasks.run(async () => {
      const beachId = this.queuedIds.at(0);
      return beachId === undefined
        ? null
        : { beachId, followed: this.isFollowed(beachId) };
    });
  }

  /** Records that the server has accepted `followed` for the beach. */
  acknowledgeFollow({ beachId, followed }: FollowChange): Promise<void> {
    return this.runChange(async () => {
      const savedBeach = this.getBeach(beachId);
      if (savedBeach && savedBeach.lastSyncedFollow !== followed) {
        await this.writeBeach({ ...savedBeach, lastSyncedFollow: followed });
      }
      // The user can have toggled again while the request was in flight.
      if (this.isFollowed(beachId) === followed) {
        await this.followQueue.removeItem(beachId);
      }
    });
  }

  /**
   * Updates the beach saved as `savedId` from the server's `beach`, which has
   * another id after a merge. A follow of either id carries over.
   */
  updateBeach(savedId: string, beach: NamedBeach): Promise<void> {
    return this.runChange(async () => {
      const savedBeach = this.getBeach(savedId);
      if (!savedBeach) {
        return;
      }
      const { id: beachId, name, area, state } = beach;
      const followed = savedBeach.followed || this.isFollowed(beachId);
      const changes = { beachId, name, area, state, followed };
      await this.writeBeach({ ...savedBeach, ...changes });
      if (beachId !== savedId) {
        await this.transferQueuedChange(savedId, beachId);
        await this.savedBeaches.removeItem(savedId);
      }
    });
  }

  private runChange(change: () => Promise<void>): Promise<void> {
    return this.tasks.run(async () => {
      await this.restoreOnce();
      await change();
    });
  }

  private async restoreOnce(): Promise<void> {
    if (this.status === 'ready') {
      return;
    }
    try {
      await this.savedBeaches.restore();
      await this.followQueue.restore();
      runInAction(() => (this.status = 'ready'));
    } catch (error) {
      runInAction(() => (this.status = 'failed'));
      throw error;
    }
  }

  private getOrCreateBeach(beach: NamedBeach): SavedBeach {
    const nowMs = this.services.clock.getNowMs();
    return this.getBeach(beach.id) ?? createSavedBeach(beach, nowMs);
  }

  private async writeBeach(savedBeach: SavedBeach): Promise<void> {
    await this.queueFollowChange(savedBeach.beachId, savedBeach.followed);
    await this.savedBeaches.setItem(savedBeach.beachId, savedBeach);
  }

  /** Precedes the write of the change, so that a crash cannot lose its sync. */
  private async queueFollowChange(
    beachId: string,
    followed: boolean,
  ): Promise<void> {
    if (followed !== this.isFollowed(beachId)) {
      await this.followQueue.setItem(beachId, beachId);
    }
  }

  /** Left in the queue, `oldId` would unfollow the merged beach. */
  private async transferQueuedChange(
    oldId: string,
    newId: string,
  ): Promise<void> {
    if (this.queuedIds.includes(oldId)) {
      await this.followQueue.setItem(newId, newId);
      await this.followQueue.removeItem(oldId);
    }
  }
}
