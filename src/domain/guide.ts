import type { GuideArticle } from '../api/generated';

/** An article with the SVG source of each of its `images`. */
export interface IllustratedArticle extends GuideArticle {
  svgsByName: Record<string, string>;
}

const OPENABLE_URL_PATTERN = /^(https:\/\/\S+|tel:\+?\d+)$/;

/**
 * Returns the highest version of each article, sorted by `order`. Of two equal
 * versions, the earlier one in `articles` is kept.
 */
export function selectNewestArticles(
  articles: IllustratedArticle[],
): IllustratedArticle[] {
  const articlesById = new Map<string, IllustratedArticle>();
  for (const article of articles) {
    if (article.version > (articlesById.get(article.id)?.version ?? 0)) {
      articlesById.set(article.id, article);
    }
  }
  return [...articlesById.values()].sort(
    (first, second) => first.order - second.order,
  );
}

/** Returns the other articles whose title `article` mentions in bold. */
export function listMentionedArticles(
  article: IllustratedArticle,
  articles: IllustratedArticle[],
): IllustratedArticle[] {
  return articles.filter(
    ({ id, title }) =>
      id !== article.id && article.body.includes(`**${title}**`),
  );
}

export function isOpenableUrl(url: string): boolean {
  return OPENABLE_URL_PATTERN.test(url);
}
