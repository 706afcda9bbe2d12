import { useMemo, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { Card } from '../../../components/Card';
import { ErrorBoundary } from '../../../components/ErrorBoundary';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { isSvgSupported } from '../../../services/guide/svgRules';
import { radius, useTheme } from '../../../theme';

const VIEW_BOX_PATTERN = /viewBox\s*=\s*["']0 0 (\d+) (\d+)/;
const SVG_PROPS = { width: '100%', height: '100%', 'aria-hidden': true };

interface Props {
  /** Undefined when the article lacks the image. */
  svg: string | undefined;
  altText: string;
}

/** Returns null unless `svg` can be drawn. */
function getAspectRatio(svg: string): number | null {
  const match = isSvgSupported(svg) ? VIEW_BOX_PATTERN.exec(svg) : null;
  return match && Number(match[1]) / Number(match[2]);
}

/** Draws `svg`, or shows `altText` in its place if it cannot be drawn. */
export function Illustration({ svg = '', altText }: Props): JSX.Element {
  const { cardShadow } = useTheme();
  const aspectRatio = useMemo(() => getAspectRatio(svg), [svg]);
  const fallback = (
    <Card style={styles.fallback}>
      <Icon name="image-off-outline" size={22} color="textSecondary" />
      <Text color="textSecondary" style={styles.altText}>
        {altText}
      </Text>
    </Card>
  );

  if (aspectRatio === null) {
    return fallback;
  }
  return (
    <ErrorBoundary fallback={fallback}>
      <View
        accessible
        role="img"
        aria-label={altText}
        style={[styles.frame, cardShadow, { aspectRatio }]}
      >
        <SvgXml xml={svg} override={SVG_PROPS} />
      </View>
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', borderRadius: radius.card, overflow: 'hidden' },
  fallback: { flexDirection: 'row' },
  altText: { flex: 1 },
});
