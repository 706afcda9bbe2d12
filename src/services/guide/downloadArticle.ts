import type { ApiClient } from '../../api/ApiClient';
import { ApiError } from '../../api/ApiError';
import { getGuideArticle, getGuideImage } from '../../api/generated';
import type { IllustratedArticle } from '../../domain/guide';
import { isSvgSupported } from './svgRules';

async function downloadSvg(api: ApiClient, name: string): Promise<string> {
  // The generated type is Blob, but `parseAs` makes the body a string.
  const svg: unknown = await api.request((options) =>
    getGuideImage({ ...options, path: { name }, parseAs: 'text' }),
  );
  if (typeof svg !== 'string' || !isSvgSupported(svg)) {
    throw new ApiError('server');
  }
  return svg;
}

/** Rejects unless the article and every one of its images arrive intact. */
export async function downloadArticle(
  api: ApiClient,
  articleId: string,
): Promise<IllustratedArticle> {
  const article = await api.request((options) =>
    getGuideArticle({ ...options, path: { articleId } }),
  );
  const svgEntries = await Promise.all(
    article.images.map(async (name) => [name, await downloadSvg(api, name)]),
  );
  return { ...article, svgsByName: Object.fromEntries(svgEntries) };
}
