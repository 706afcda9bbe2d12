import { z } from 'zod';
import type { GuideArticleVersion } from '../../api/generated';
import {
  zGuideArticle,
  zGuideArticleVersion,
} from '../../api/generated/zod.gen';
import type { IllustratedArticle } from '../../domain/guide';
import type { FileStorage } from '../FileStorage';
import type { KeyValueStorage } from '../KeyValueStorage';
import { logFailure } from '../logger';
import { StoredValue } from '../StoredValue';

const articleSchema = zGuideArticle.extend({
  svgsByName: z.record(z.string(), z.string()),
});

function getFilePath({ id, version }: GuideArticleVersion): string {
  return `guide/${id}.${version}.json`;
}

/**
 * Downloaded articles: one file for each version, with its images inside. The
 * index names a file only once it is written, so an interrupted save leaves
 * the previous version in use. Calls must not overlap.
 */
export class ArticleStorage {
  private readonly index: StoredValue<GuideArticleVersion[]>;

  constructor(
    storage: KeyValueStorage,
    private readonly files: FileStorage,
  ) {
    this.index = new StoredValue(
      storage,
      'guide/versions',
      z.array(zGuideArticleVersion),
    );
  }

  /** Never rejects: a missing or unreadable file is left out. */
  async readArticles(): Promise<IllustratedArticle[]> {
    const entries = (await this.index.read()) ?? [];
    const articles = await Promise.all(
      entries.map((entry) => this.readArticle(entry)),
    );
    return articles.filter((article) => article !== null);
  }

  async saveArticle(article: IllustratedArticle): Promise<void> {
    await this.files.writeText(getFilePath(article), JSON.stringify(article));
    await this.setVersion(article.id, article.version);
  }

  removeArticle(id: string): Promise<void> {
    return this.setVersion(id, null);
  }

  private async readArticle(
    entry: GuideArticleVersion,
  ): Promise<IllustratedArticle | null> {
    try {
      const text = await this.files.readText(getFilePath(entry));
      return text === null ? null : articleSchema.parse(JSON.parse(text));
    } catch (error) {
      logFailure(`Reading article id=${entry.id}`, error);
      return null;
    }
  }

  /** Updates the index, then removes the file that it named before. */
  private async setVersion(id: string, version: number | null): Promise<void> {
    const entries = (await this.index.read()) ?? [];
    const previous = entries.find((entry) => entry.id === id);
    const otherEntries = entries.filter((entry) => entry !== previous);
    await this.index.write(
      version === null ? otherEntries : [...otherEntries, { id, version }],
    );
    if (previous && previous.version !== version) {
      await this.files
        .remove(getFilePath(previous))
        .catch((error) => logFailure(`Removing article id=${id}`, error));
    }
  }
}
