import { useCallback, useRef, useState, type JSX } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';
import { TopicGrid } from '../../../components/guide/TopicGrid';
import { HeaderBar } from '../../../components/HeaderBar';
import { HeaderButton } from '../../../components/IconButton';
import { ScrollScreen } from '../../../components/ScrollScreen';
import { Text } from '../../../components/Text';
import type { IllustratedArticle } from '../../../domain/guide';
import { spacing } from '../../../theme';
import { ArticleBody } from './ArticleBody';
import type { Section } from './markdownRules';
import { SectionSheet } from './SectionSheet';

interface Props {
  article: IllustratedArticle;
  /** The section to open at. One that the article lacks is ignored. */
  initialSectionTitle?: string;
  mentionedArticles: IllustratedArticle[];
}

export function ArticlePage({
  article,
  initialSectionTitle,
  mentionedArticles,
}: Props): JSX.Element {
  const scrollRef = useRef<ScrollView>(null);
  const sectionsByIndex = useRef<Record<number, Section>>({});
  const [isSheetOpen, setSheetOpen] = useState(false);

  const scrollToSection = useCallback(({ offsetY }: Section) => {
    setSheetOpen(false);
    scrollRef.current?.scrollTo({ y: offsetY, animated: false });
  }, []);

  const recordSection = useCallback(
    (index: number, section: Section) => {
      const isFirstLayout = !(index in sectionsByIndex.current);
      sectionsByIndex.current[index] = section;
      if (isFirstLayout && section.title === initialSectionTitle) {
        scrollToSection(section);
      }
    },
    [initialSectionTitle, scrollToSection],
  );

  const header = (
    <HeaderBar title={article.title}>
      <HeaderButton
        icon="format-list-bulleted"
        label="Jump to a section"
        onPress={() => setSheetOpen(true)}
      />
    </HeaderBar>
  );

  return (
    <>
      <ScrollScreen header={header} scrollRef={scrollRef}>
        <ArticleBody article={article} onSectionLayout={recordSection} />
        {mentionedArticles.length > 0 && (
          <>
            <Text variant="title" role="heading" style={styles.heading}>
              See also
            </Text>
            <TopicGrid articles={mentionedArticles} />
          </>
        )}
      </ScrollScreen>
      {isSheetOpen && (
        <SectionSheet
          sections={Object.values(sectionsByIndex.current)}
          onSelect={scrollToSection}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: spacing.sm } });
