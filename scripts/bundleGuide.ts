/** Writes the articles and images of guide/ into a module that the app bundles. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { zGuideArticle } from '../src/api/generated/zod.gen';
import type { IllustratedArticle } from '../src/domain/guide';

const ARTICLE_DIRECTORY = 'guide/articles';
const IMAGE_DIRECTORY = 'guide/images';
const OUTPUT_PATH = 'src/assets/generated/bundledGuide.ts';
const FILE_PATTERN = /^---\n(.*?)\n---\n(.*)$/s;
const FIELD_PATTERN = /^(\w+):(.*)$/gm;
const IMAGE_PATTERN = /^!\[.*\]\((.+)\)$/gm;

function readText(directory: string, fileName: string): string {
  const text = readFileSync(path.join(directory, fileName), 'utf8');
  return text.replaceAll('\r\n', '\n');
}

function readArticle(fileName: string): IllustratedArticle {
  const [, frontMatter = '', body = ''] =
    FILE_PATTERN.exec(readText(ARTICLE_DIRECTORY, fileName)) ?? [];
  const fields = Object.fromEntries(
    Array.from(frontMatter.matchAll(FIELD_PATTERN), ([, key, value]) => [
      key,
      value?.trim(),
    ]),
  );
  const images = Array.from(body.matchAll(IMAGE_PATTERN), ([, name]) => name);
  const { data: article, error } = zGuideArticle.safeParse({
    ...fields,
    id: path.basename(fileName, '.md'),
    order: Number(fields.order),
    version: Number(fields.version),
    body: body.trim(),
    images: [...new Set(images)],
  });
  if (error) {
    throw new Error(`${ARTICLE_DIRECTORY}/${fileName}: ${error.message}`);
  }
  const svgsByName = Object.fromEntries(
    article.images.map((name) => [name, readText(IMAGE_DIRECTORY, name)]),
  );
  return { ...article, svgsByName };
}

const articles = readdirSync(ARTICLE_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.md'))
  .sort()
  .map(readArticle);

writeFileSync(
  OUTPUT_PATH,
  `// Generated from guide/ by scripts/bundleGuide.ts. Do not edit.
import type { IllustratedArticle } from '../../domain/guide';

export const BUNDLED_ARTICLES: IllustratedArticle[] = ${JSON.stringify(articles, null, 2)};
`,
);
console.log(`Wrote ${articles.length} articles to ${OUTPUT_PATH}`);
