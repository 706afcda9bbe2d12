import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { Button } from '../../../components/Button';
import { FailureMessage } from '../../../components/FailureMessage';
import {
  Skeleton,
  SkeletonBlock,
  SkeletonRows,
} from '../../../components/Skeleton';
import { StateMessage } from '../../../components/StateMessage';
import { useStores } from '../../../hooks/useStores';
import { NEARBY_RADIUS_KM } from '../../../stores/NearbyStore';
import { radius } from '../../../theme';
import { MissingLocationState } from './MissingLocationState';

/** Whatever stands in for the list: a wait, a failure or an empty result. */
export const NearbyEmptyState = observer(function NearbyEmptyState() {
  const { nearby, core } = useStores();
  const navigation = useNavigation();
  const { status, fix } = core.location;
  const isLocating = status === 'idle' || status === 'locating';
  const hasBeaches = nearby.listedBeaches.length > 0;

  if (fix === null && !hasBeaches && !isLocating) {
    return <MissingLocationState />;
  }
  if (nearby.isPending) {
    return (
      <Skeleton label="Loading beaches">
        {!hasBeaches && (
          <SkeletonBlock height={156} borderRadius={radius.feature} />
        )}
        <SkeletonRows rowCount={5} />
      </Skeleton>
    );
  }
  if (nearby.failure !== null && !hasBeaches) {
    return (
      <FailureMessage
        failure={nearby.failure}
        subject="beaches"
        onRetry={() => nearby.refresh()}
      >
        <Button
          title="Safety guide"
          variant="outline"
          onPress={() => navigation.navigate('Tabs', { screen: 'Safety' })}
        />
      </FailureMessage>
    );
  }
  if (hasBeaches) {
    return (
      <StateMessage
        isCompact
        icon="flag-off-outline"
        title={
          nearby.failure === null && fix !== null
            ? `No open beach within ${NEARBY_RADIUS_KM} km lists a patrol for the rest of today`
            : 'None of your last list is patrolled today'
        }
        text="No flags means no one is watching the water."
      >
        <Button
          title="Show all beaches"
          variant="outline"
          onPress={() => nearby.setPatrolledOnly(false)}
        />
      </StateMessage>
    );
  }
  return (
    <StateMessage
      icon="map-search-outline"
      timeOfDay="day"
      title={`No beaches within ${NEARBY_RADIUS_KM} km`}
      text="Browse the coast on the map to plan a trip."
    >
      <Button
        title="Map"
        label="Open the map"
        icon="map-outline"
        onPress={() => navigation.navigate('Tabs', { screen: 'Map' })}
      />
    </StateMessage>
  );
});
