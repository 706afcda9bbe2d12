import { observer } from 'mobx-react-lite';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { formatArea } from '../../../domain/beach';
import {
  canNameBeach,
  formatFixAccuracy,
  formatFixAge,
  isFixFresh,
} from '../../../domain/emergencyLocation';
import {
  formatDistance,
  formatLatitude,
  formatLongitude,
} from '../../../domain/position';
import { useExternalActions } from '../../../hooks/useExternalActions';
import { useStores } from '../../../hooks/useStores';
import type { LocationFix } from '../../../services/LocationService';
import type { NearbyBeach } from '../../../stores/NearbyStore';
import { spacing, useTheme } from '../../../theme';

function Coordinate({
  name,
  value,
}: {
  name: string;
  value: string;
}): JSX.Element {
  return (
    <View accessible style={styles.coordinate}>
      <Text variant="captionStrong" color="textSecondary">
        {name}
      </Text>
      <Text
        variant="display"
        selectable
        maxFontSizeMultiplier={1.3}
        style={styles.digits}
      >
        {value}
      </Text>
    </View>
  );
}

function BeachName({ beach }: { beach: NearbyBeach }): JSX.Element {
  const borderTopColor = useTheme().colors.border;
  return (
    <View accessible style={[styles.beach, { borderTopColor }]}>
      <Text variant="title">Near {beach.name}</Text>
      <Text color="textSecondary">
        {formatArea(beach)} · {formatDistance(beach.distanceKm)} away
      </Text>
    </View>
  );
}

export const FixReadout = observer(function FixReadout({
  fix,
}: {
  fix: LocationFix;
}) {
  const { nearby, core } = useStores();
  const { openSettings } = useExternalActions();
  const { nowMs } = core.clock;
  const beach = nearby.nearestBeach;

  return (
    <>
      {!isFixFresh(fix, nowMs) && (
        <Notice
          icon="clock-alert-outline"
          title="This is an old position"
          text="If you have moved, give the beach and the nearest road instead. Flagside is looking for a new position."
        />
      )}
      <View style={styles.coordinates}>
        <Coordinate name="Latitude" value={formatLatitude(fix.lat)} />
        <Coordinate name="Longitude" value={formatLongitude(fix.lng)} />
      </View>
      <Text variant="caption" color="textSecondary">
        Found {formatFixAge(fix, nowMs)} · accurate to about{' '}
        {formatFixAccuracy(fix)}
      </Text>
      {core.location.isApproximate && (
        <Notice
          icon="map-marker-question-outline"
          title="Approximate location"
          text="Give the beach and the nearest road as well."
          action={{ title: 'Turn on precise location', onPress: openSettings }}
        />
      )}
      {beach && canNameBeach(fix, beach.distanceKm, nowMs) && (
        <BeachName beach={beach} />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  coordinates: { gap: spacing.xs },
  coordinate: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  digits: { flexShrink: 1, fontSize: 34, lineHeight: 42 },
  beach: { borderTopWidth: 1, paddingTop: spacing.md },
});
