import { makeAutoObservable, observableRef } from 'mobx';
import type { ApiClient, Operation } from '../api/ApiClient';
import { getApiFailure, type ApiFailure } from '../api/ApiError';
import { logFailure } from '../services/logger';
import { isSnapshotExpired, type Snapshot } from '../services/ResponseCache';
import type { StoredValue } from '../services/StoredValue';
import type { ClockStore } from './ClockStore';

export interface ResourceContext {
  api: ApiClient;
  clock: ClockStore;
}

/**
 * The latest response to one kind of request. A new load cancels the previous
 * one and leaves the old data in place, until that is 24 hours old.
 */
export class Resource<Data> {
  isLoading = false;
  /** Why the latest finished load failed, or null if it succeeded. */
  failure: ApiFailure | null = null;
  private lastSnapshot: Snapshot<Data> | null = null;
  private controller: AbortController | null = null;

  /** With `cacheEntry`, the data also survives a restart. */
  constructor(
    private readonly context: ResourceContext,
    private readonly cacheEntry?: StoredValue<Snapshot<Data>>,
  ) {
    makeAutoObservable<
      this,
      'lastSnapshot' | 'controller' | 'context' | 'cacheEntry'
    >(this, {
      lastSnapshot: observableRef,
      controller: false,
      context: false,
      cacheEntry: false,
    });
  }

  get snapshot(): Snapshot<Data> | null {
    const { lastSnapshot } = this;
    return lastSnapshot &&
      !isSnapshotExpired(lastSnapshot, this.context.clock.nowMs)
      ? lastSnapshot
      : null;
  }

  get data(): Data | null {
    return this.snapshot?.data ?? null;
  }

  /** Never rejects: the outcome is in `data` and `failure`. */
  async load(operation: Operation<Data>): Promise<void> {
    this.cancel();
    const controller = new AbortController();
    this.controller = controller;
    this.isLoading = true;
    // The stored copy shows while the request is in flight.
    const restoration = this.restore();
    try {
      const data = await this.context.api.request(operation, controller.signal);
      if (!controller.signal.aborted) {
        this.acceptData(data);
      }
    } catch (error) {
      await restoration;
      if (!controller.signal.aborted) {
        this.acceptFailure(getApiFailure(error));
      }
    }
  }

  /** Reads the stored copy, unless there is data already. */
  async restore(): Promise<void> {
    if (this.lastSnapshot === null && this.cacheEntry) {
      this.acceptStoredSnapshot(await this.cacheEntry.read());
    }
  }

  cancel(): void {
    this.controller?.abort();
    this.isLoading = false;
  }

  /** Forgets the data in memory, as when the question itself has changed. */
  reset(): void {
    this.cancel();
    this.lastSnapshot = null;
    this.failure = null;
  }

  private acceptStoredSnapshot(snapshot: Snapshot<Data> | null): void {
    this.lastSnapshot ??= snapshot;
  }

  private acceptData(data: Data): void {
    this.lastSnapshot = { data, fetchedAtMs: this.context.clock.tick() };
    this.failure = null;
    this.isLoading = false;
    this.cacheEntry
      ?.write(this.lastSnapshot)
      .catch((error) => logFailure('Caching a response', error));
  }

  private acceptFailure(failure: ApiFailure): void {
    this.context.clock.tick();
    this.failure = failure;
    this.isLoading = false;
  }
}
