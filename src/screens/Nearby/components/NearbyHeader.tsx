import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { CardHeader } from '../../../components/Card';
import { ScreenTitle } from '../../../components/ScreenTitle';
import { StaleDataNotice } from '../../../components/StaleDataNotice';
import { Text } from '../../../components/Text';
import { Toggle } from '../../../components/Toggle';
import { formatArea } from '../../../domain/beach';
import { useStores } from '../../../hooks/useStores';
import {
  NEARBY_RADIUS_KM,
  type NearbyBeach,
} from '../../../stores/NearbyStore';
import { spacing } from '../../../theme';
import { LocationNotice } from './LocationNotice';
import { NearestPatrolCard } from './NearestPatrolCard';

/** Beyond this, the nearest beach's area no longer says where the user is. */
const LOCAL_AREA_RADIUS_KM = 5;

function describeSurroundings(nearestBeach: NearbyBeach | null): string {
  if (nearestBeach === null) {
    return 'Beaches from your last list';
  }
  return nearestBeach.distanceKm <= LOCAL_AREA_RADIUS_KM
    ? `Beaches around ${formatArea(nearestBeach)}`
    : `Beaches within ${NEARBY_RADIUS_KM} km of you`;
}

export const NearbyHeader = observer(function NearbyHeader() {
  const { nearby } = useStores();
  const { listedBeaches, nearestBeach, fetchedAtMs } = nearby;

  if (listedBeaches.length === 0 || fetchedAtMs === null) {
    return <ScreenTitle title="Nearby" />;
  }
  return (
    <View style={styles.header}>
      <ScreenTitle
        title="Nearby"
        subtitle={describeSurroundings(nearestBeach)}
      />
      <StaleDataNotice
        failure={nearby.failure}
        fetchedAtMs={fetchedAtMs}
        onRetry={() => nearby.refresh()}
      />
      <LocationNotice />
      <NearestPatrolCard />
      <View style={styles.filter}>
        <CardHeader title="Closest first">
          <Toggle
            label="Patrolled only"
            isOn={nearby.isPatrolledOnly}
            onChange={(isOn) => nearby.setPatrolledOnly(isOn)}
          >
            <Text variant="bodyStrong" style={styles.toggleLabel}>
              Patrolled only
            </Text>
          </Toggle>
        </CardHeader>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  filter: { marginVertical: -spacing.sm + 2 },
  toggleLabel: { flexShrink: 1 },
});
