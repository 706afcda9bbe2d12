import { makeAutoObservable, observableRef } from 'mobx';
import { ApiError, getApiFailure } from '../api/ApiError';
import { listGuideArticles, type GuideArticleVersion } from '../api/generated';
import { BUNDLED_ARTICLES } from '../assets/generated/bundledGuide';
import { HOUR_MS, SECOND_MS } from '../domain/durations';
import { selectNewestArticles, type IllustratedArticle } from '../domain/guide';
import { ArticleStorage } from '../services/guide/ArticleStorage';
import { downloadArticle } from '../services/guide/downloadArticle';
import { logFailure } from '../services/logger';
import type { Unsubscribe } from '../services/Unsubscribe';
import type { CoreStores } from './CoreStores';
import { runWhile } from './runWhile';

/** Keeps the first update clear of the launch and its requests. */
export const UPDATE_DELAY_MS = 30 * SECOND_MS;
export const UPDATE_INTERVAL_MS = 6 * HOUR_MS;

/** A failed request is routine at a beach, and the next update repeats it. */
function logUnexpectedFailure(error: unknown): void {
  if (!(error instanceof ApiError)) {
    logFailure('Updating the guide', error);
  }
}

/** The safety articles: those in the bundle, and newer ones from the server. */
export class GuideStore {
  private downloads: IllustratedArticle[] = [];
  private restoration: Promise<void> | null = null;
  private pendingUpdate: Promise<void> | null = null;
  private nextUpdateAtMs = 0;
  private readonly storage: ArticleStorage;

  constructor(private readonly core: CoreStores) {
    const { storage, files } = core.services;
    this.storage = new ArticleStorage(storage, files);
    makeAutoObservable<
      this,
      | 'core'
      | 'storage'
      | 'downloads'
      | 'restoration'
      | 'pendingUpdate'
      | 'nextUpdateAtMs'
    >(this, {
      core: false,
      storage: false,
      downloads: observableRef,
      restoration: false,
      pendingUpdate: false,
      nextUpdateAtMs: false,
    });
  }

  get articles(): IllustratedArticle[] {
    return selectNewestArticles([...BUNDLED_ARTICLES, ...this.downloads]);
  }

  getArticle(id: string): IllustratedArticle | null {
    return this.articles.find((article) => article.id === id) ?? null;
  }

  /** Updates the guide also for someone who never opens it while online. */
  start(): Unsubscribe {
    const { lifecycle, connectivity } = this.core;
    return runWhile(
      () => lifecycle.isForeground && !connectivity.isOffline,
      () => {
        const timeoutId = setTimeout(() => this.update(), UPDATE_DELAY_MS);
        return () => clearTimeout(timeoutId);
      },
    );
  }

  /**
   * Reads the stored downloads, then fetches newer articles unless that
   * succeeded within `UPDATE_INTERVAL_MS`. Never rejects.
   */
  update(): Promise<void> {
    this.pendingUpdate ??= this.runUpdate()
      .catch(logUnexpectedFailure)
      .finally(() => {
        this.pendingUpdate = null;
      });
    return this.pendingUpdate;
  }

  private async readDownloads(): Promise<void> {
    this.setDownloads(await this.storage.readArticles());
  }

  private async runUpdate(): Promise<void> {
    const { api, clock, connectivity } = this.core;
    this.restoration ??= this.readDownloads();
    await this.restoration;
    if (connectivity.isOffline || clock.nowMs < this.nextUpdateAtMs) {
      return;
    }
    await this.removeSupersededDownloads();
    const { articles } = await api.request(listGuideArticles);
    let isComplete = true;
    for (const { id } of articles.filter((entry) => this.isNewer(entry))) {
      isComplete = (await this.updateArticle(id)) && isComplete;
    }
    if (isComplete) {
      this.nextUpdateAtMs = clock.nowMs + UPDATE_INTERVAL_MS;
    }
  }

  /** Resolves to false if this article failed, and rejects when offline. */
  private async updateArticle(id: string): Promise<boolean> {
    try {
      const article = await downloadArticle(this.core.api, id);
      if (this.isNewer(article)) {
        await this.storage.saveArticle(article);
        this.setDownloads(selectNewestArticles([...this.downloads, article]));
      }
      return true;
    } catch (error) {
      if (getApiFailure(error) === 'offline') {
        throw error;
      }
      logUnexpectedFailure(error);
      return false;
    }
  }

  /** An app update can bundle a version at least as high as a download's. */
  private async removeSupersededDownloads(): Promise<void> {
    const { articles } = this;
    for (const download of this.downloads) {
      if (!articles.includes(download)) {
        await this.storage.removeArticle(download.id);
      }
    }
  }

  private isNewer({ id, version }: GuideArticleVersion): boolean {
    return version > (this.getArticle(id)?.version ?? 0);
  }

  private setDownloads(downloads: IllustratedArticle[]): void {
    this.downloads = downloads;
  }
}
