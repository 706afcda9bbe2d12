import { useMemo, type JSX } from 'react';
import Markdown, { MarkdownIt } from 'react-native-markdown-display';
import type { IllustratedArticle } from '../../../domain/guide';
import { createMarkdownRules, type MarkdownOptions } from './markdownRules';

/** Any other markup, such as HTML or a table, is shown as the text it is. */
const MARKDOWN_PARSER = MarkdownIt('zero', { typographer: true }).enable([
  ...['heading', 'lheading', 'blockquote', 'list', 'reference'],
  ...['newline', 'escape', 'entity', 'emphasis', 'link', 'autolink', 'image'],
  'smartquotes',
]);

interface Props extends Pick<MarkdownOptions, 'onSectionLayout'> {
  article: IllustratedArticle;
}

export function ArticleBody({ article, onSectionLayout }: Props): JSX.Element {
  const { body, svgsByName } = article;
  const rules = useMemo(
    () => createMarkdownRules({ svgsByName, onSectionLayout }),
    [svgsByName, onSectionLayout],
  );
  return (
    <Markdown markdownit={MARKDOWN_PARSER} rules={rules}>
      {body}
    </Markdown>
  );
}
