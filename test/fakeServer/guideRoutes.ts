import type { IllustratedArticle } from '../../src/domain/guide';
import { buildErrorResponse, type FakeServer } from './FakeServer';

export function buildSvg(content = '<circle cx="9" cy="9" r="9"/>'): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 360 180">${content}</svg>`;
}

/** A version of Rip currents above the bundled one, with two images. */
export function buildArticle(
  overrides: Partial<IllustratedArticle> = {},
): IllustratedArticle {
  const svgsByName = overrides.svgsByName ?? {
    'first.svg': buildSvg(),
    'second.svg': buildSvg(),
  };
  return {
    id: 'rip-currents',
    topic: 'rip-currents',
    title: 'Rip currents',
    summary: 'How to spot a rip',
    body: '![First picture](first.svg)\n\nRevised advice\n\n![Second picture](second.svg)',
    images: Object.keys(svgsByName),
    order: 1,
    version: 1000,
    svgsByName,
    ...overrides,
  };
}

/** Serves `articles`, in place of any that were served before. */
export function serveGuide(
  server: FakeServer,
  articles: IllustratedArticle[],
): void {
  server.addRoute('GET', /^\/guide\/articles$/, () => ({
    articles: articles.map(({ id, version }) => ({ id, version })),
  }));
  server.addRoute('GET', /^\/guide\/articles\/(.+)$/, ({ pathParameters }) => {
    const article = articles.find(({ id }) => id === pathParameters[0]);
    return article
      ? { ...article, svgsByName: undefined }
      : buildErrorResponse(404, 'article_not_found');
  });
  server.addRoute('GET', /^\/guide\/images\/(.+)$/, ({ pathParameters }) => {
    const svg = articles
      .map(({ svgsByName }) => svgsByName[pathParameters[0]])
      .find(Boolean);
    return svg ? new Response(svg) : buildErrorResponse(404, 'image_not_found');
  });
}
