import { StackActions, useNavigation } from '@react-navigation/native';

/** Pushes the article, so that Back returns to an article that linked to it. */
export function useOpenArticle(): (articleId: string) => void {
  const navigation = useNavigation();
  return (articleId) =>
    navigation.dispatch(StackActions.push('Article', { articleId }));
}
