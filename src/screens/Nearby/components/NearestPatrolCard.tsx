import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { JSX, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { getBeachStatus } from '../../../domain/beachStatus';
import { formatDistance } from '../../../domain/position';
import { useClockValue } from '../../../hooks/useClockValue';
import { useExternalActions } from '../../../hooks/useExternalActions';
import { useNativeComponents } from '../../../hooks/useNativeComponents';
import { useOpenBeach } from '../../../hooks/useOpenBeach';
import { useStores } from '../../../hooks/useStores';
import {
  NEARBY_RADIUS_KM,
  type NearbyBeach,
} from '../../../stores/NearbyStore';
import { brandColors, radius, spacing } from '../../../theme';
import { PatrolCardArt } from './PatrolCardArt';

/** Larger text would put the card's button over its drawing. */
const BUTTON_FONT_SCALE = 1.3;

interface CardText {
  eyebrow: string;
  title: string;
  text: string;
}

/** Prevents a line break between "7:00" and "pm". */
function joinTimeSuffixes(text: string): string {
  return text.replace(/ (?=[ap]m\b)/g, '\u00A0');
}

function CardFrame({
  hasFlags,
  children,
}: PropsWithChildren<{ hasFlags: boolean }>): JSX.Element {
  const { Gradient } = useNativeComponents();
  return (
    <View testID="nearest-patrol-card" style={styles.card}>
      <Gradient colors={brandColors.headerGradient} direction="diagonal" />
      <PatrolCardArt hasFlags={hasFlags} />
      {children}
    </View>
  );
}

function CardLines({ eyebrow, title, text }: CardText): JSX.Element {
  return (
    <View style={styles.lines}>
      <Text
        variant="labelStrong"
        color={brandColors.headerEyebrow}
        style={styles.eyebrow}
      >
        {eyebrow}
      </Text>
      <Text variant="title" color={brandColors.onHeader} style={styles.title}>
        {title}
      </Text>
      <Text variant="caption" color={brandColors.onHeader} style={styles.text}>
        {joinTimeSuffixes(text)}
      </Text>
    </View>
  );
}

const BeachCard = observer(function BeachCard({
  beach,
}: {
  beach: NearbyBeach;
}) {
  const openBeach = useOpenBeach();
  const { openDirections } = useExternalActions();
  const status = useClockValue((nowMs) => getBeachStatus(beach, nowMs, 'full'));
  const lines: CardText = {
    eyebrow: status.hasFlags
      ? 'Nearest patrolled beach'
      : 'None patrolled now · next patrol',
    title: beach.name,
    text: `${formatDistance(beach.distanceKm)} · ${status.patrolText}`,
  };

  return (
    <CardFrame hasFlags={status.hasFlags}>
      <Touchable
        label={`${lines.eyebrow}: ${lines.title}. ${lines.text}`}
        onPress={() => openBeach(beach)}
      >
        <CardLines {...lines} />
      </Touchable>
      <Button
        title="Directions"
        label={`Directions to ${beach.name}`}
        icon="directions"
        maxFontSizeMultiplier={BUTTON_FONT_SCALE}
        variant="accent"
        onPress={() => openDirections(beach)}
        style={styles.button}
      />
    </CardFrame>
  );
});

function NoPatrolCard(): JSX.Element {
  const navigation = useNavigation();
  return (
    <CardFrame hasFlags={false}>
      <CardLines
        eyebrow="Nearest patrolled beach"
        title={`None within ${NEARBY_RADIUS_KM} km`}
        text="No open beach lists a patrol in the next 24 hours."
      />
      <Button
        title="Stay safe"
        label="Read about unpatrolled beaches"
        icon="lifebuoy"
        maxFontSizeMultiplier={BUTTON_FONT_SCALE}
        variant="accent"
        onPress={() =>
          navigation.navigate('Article', { articleId: 'unpatrolled-beaches' })
        }
        style={styles.button}
      />
    </CardFrame>
  );
}

export const NearestPatrolCard = observer(function NearestPatrolCard() {
  const { nearby, core } = useStores();
  const beach = nearby.nearestPatrolledBeach;
  if (beach) {
    return <BeachCard beach={beach} />;
  }
  // Only a current response for the current fix covers the whole radius.
  const isListComplete = core.location.fix !== null && nearby.failure === null;
  return isListComplete ? <NoPatrolCard /> : null;
});

const styles = StyleSheet.create({
  card: {
    borderRadius: radius.feature,
    overflow: 'hidden',
    backgroundColor: brandColors.headerGradient[1],
  },
  lines: { gap: 2, padding: spacing.lg, paddingBottom: spacing.md },
  eyebrow: { textTransform: 'uppercase', letterSpacing: 0.6 },
  title: { fontSize: 24, lineHeight: 30 },
  // The margin keeps the text clear of the flags.
  text: { marginRight: 76 },
  button: {
    alignSelf: 'flex-start',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.lg,
  },
});
