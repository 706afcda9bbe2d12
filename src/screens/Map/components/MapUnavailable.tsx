import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { ScrollView } from 'react-native';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { SavedBeachList } from '../../../components/SavedBeachList';
import { Screen, screenContentStyle } from '../../../components/Screen';
import { ScreenTitle } from '../../../components/ScreenTitle';
import { StateMessage } from '../../../components/StateMessage';
import { useCore } from '../../../hooks/useStores';

/** The tab in a build that has no Mapbox token. */
export const MapUnavailable = observer(function MapUnavailable() {
  const navigation = useNavigation();
  const { isOffline } = useCore().connectivity;

  return (
    <Screen>
      <ScrollView contentContainerStyle={screenContentStyle}>
        <ScreenTitle title="Map" />
        {isOffline && (
          <>
            <Notice icon="cloud-off-outline" title="You're offline" />
            <SavedBeachList />
          </>
        )}
        <StateMessage
          icon="map-outline"
          timeOfDay="dawn"
          title="The map isn't available"
          text="This version of Flagside has no map. Every beach is still in Search and Nearby."
        >
          <Button
            title="Search"
            icon="magnify"
            onPress={() => navigation.navigate('Tabs', { screen: 'Search' })}
          />
          <Button
            title="Beaches near me"
            variant="outline"
            onPress={() => navigation.navigate('Tabs', { screen: 'Nearby' })}
          />
        </StateMessage>
      </ScrollView>
    </Screen>
  );
});
