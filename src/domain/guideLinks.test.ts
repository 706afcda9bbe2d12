import { BUNDLED_ARTICLES } from '../assets/generated/bundledGuide';
import { GUIDE_LINKS } from './guideLinks';

test.each(Object.entries(GUIDE_LINKS))(
  'the bundled guide has the article and section for %s',
  (_name, { articleId, sectionTitle = 'Sources' }) => {
    const article = BUNDLED_ARTICLES.find(({ id }) => id === articleId);
    expect(article.body).toContain(`\n## ${sectionTitle}\n`);
  },
);
