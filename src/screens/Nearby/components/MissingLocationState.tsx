import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { Button } from '../../../components/Button';
import { StateMessage } from '../../../components/StateMessage';
import { useExternalActions } from '../../../hooks/useExternalActions';
import { useStores } from '../../../hooks/useStores';

export const MissingLocationState = observer(function MissingLocationState() {
  const { nearby, core } = useStores();
  const navigation = useNavigation();
  const { openSettings } = useExternalActions();
  const searchButtonProps = {
    title: 'Search',
    icon: 'magnify',
    onPress: () => navigation.navigate('Tabs', { screen: 'Search' }),
  } as const;

  switch (core.location.status) {
    case 'prompting':
      return (
        <StateMessage
          icon="map-marker-outline"
          timeOfDay="day"
          title="Find the nearest patrolled beach"
          text="Flagside uses your location to list the beaches around you. It is never stored."
        />
      );
    case 'denied':
      return (
        <StateMessage
          icon="map-marker-off-outline"
          title={'Location is off.\nSearch for a place instead'}
        >
          <Button {...searchButtonProps} />
          <Button title="Settings" variant="outline" onPress={openSettings} />
        </StateMessage>
      );
    default:
      return (
        <StateMessage
          icon="crosshairs-question"
          timeOfDay="dawn"
          title="Couldn't find your location"
          text="Check that location services are on, or move into the open."
        >
          <Button
            title="Retry"
            icon="refresh"
            onPress={() => nearby.refresh()}
          />
          <Button {...searchButtonProps} variant="outline" />
        </StateMessage>
      );
  }
});
