import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { GuideArticle } from '../../api/generated';
import { useIsNarrowerThan } from '../../hooks/useIsNarrowerThan';
import { useNativeComponents } from '../../hooks/useNativeComponents';
import { useOpenArticle } from '../../hooks/useOpenArticle';
import { brandColors, radius, spacing } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { getTopicStyle } from './topicStyles';

function TileWave(): JSX.Element {
  return (
    <View aria-hidden style={styles.wave}>
      <Svg width="100%" height="100%" viewBox="0 0 180 34" preserveAspectRatio="none">
        <Path
          d="M0 12Q22 2 45 12T90 12T135 10T180 6V34H0Z"
          fill={brandColors.onHeader}
          opacity={0.1}
        />
      </Svg>
    </View>
  );
}

interface TileProps {
  article: GuideArticle;
  isFullWidth: boolean;
}

function TopicTile({ article, isFullWidth }: TileProps): JSX.Element {
  const { Gradient } = useNativeComponents();
  const openArticle = useOpenArticle();
  const { icon, gradient } = getTopicStyle(article.topic);

  return (
    <Touchable
      label={article.title}
      accessibilityHint={article.summary}
      onPress={() => openArticle(article.id)}
      style={[
        styles.tile,
        isFullWidth && styles.fullWidth,
        { backgroundColor: gradient[1] },
      ]}
    >
      <Gradient colors={gradient} direction="diagonal" />
      <TileWave />
      <Icon name={icon} size={30} color={brandColors.onHeader} />
      <Text variant="heading" color={brandColors.onHeader}>
        {article.title}
      </Text>
    </Touchable>
  );
}

/** A tile for each article, which opens it. */
export function TopicGrid({ articles }: { articles: GuideArticle[] }): JSX.Element {
  const isFullWidth = useIsNarrowerThan('compact');
  return (
    <View style={styles.grid}>
      {articles.map((article) => (
        <TopicTile key={article.id} article={article} isFullWidth={isFullWidth} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: 104,
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  fullWidth: { flexBasis: '100%' },
  wave: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 34 },
});
