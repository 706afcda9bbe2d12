import { observer } from 'mobx-react-lite';
import { Button } from '../../components/Button';
import { HeaderBar } from '../../components/HeaderBar';
import { ScrollScreen } from '../../components/ScrollScreen';
import { StateMessage } from '../../components/StateMessage';
import { listMentionedArticles } from '../../domain/guide';
import { useGuide } from '../../hooks/useGuide';
import type { RootScreenProps } from '../../navigation/routes';
import { ArticlePage } from './components/ArticlePage';

export const ArticleScreen = observer(function ArticleScreen({
  route,
  navigation,
}: RootScreenProps<'Article'>) {
  const guide = useGuide();
  const article = guide.getArticle(route.params.articleId);

  if (article === null) {
    return (
      <ScrollScreen header={<HeaderBar title="Safety guide" />}>
        <StateMessage
          icon="book-open-variant"
          title="This article isn't on your phone"
          text="The rest of the guide is here, and works without signal."
        >
          <Button
            title="See all topics"
            onPress={() => navigation.popTo('Tabs', { screen: 'Safety' })}
          />
        </StateMessage>
      </ScrollScreen>
    );
  }
  return (
    <ArticlePage
      key={`${article.id}.${article.version}`}
      article={article}
      initialSectionTitle={route.params.sectionTitle}
      mentionedArticles={listMentionedArticles(article, guide.articles)}
    />
  );
});
