import { useNavigation } from '@react-navigation/native';
import type { JSX } from 'react';
import { ScrollView } from 'react-native';
import type { ApiFailure } from '../../../api/ApiError';
import { Button } from '../../../components/Button';
import { HeaderBar } from '../../../components/HeaderBar';
import { Screen, screenContentStyle } from '../../../components/Screen';
import { StateMessage } from '../../../components/StateMessage';
import { DetailPlaceholder } from './DetailPlaceholder';

interface Props {
  failure: ApiFailure | null;
  onRetry(): void;
}

/** Beach Detail when not even the name is known, as after a notification. */
export function UnknownBeachPage({ failure, onRetry }: Props): JSX.Element {
  const navigation = useNavigation();
  return (
    <Screen statusBarBackdrop="header">
      <HeaderBar title="Beach" />
      <ScrollView contentContainerStyle={screenContentStyle}>
        {failure === 'notFound' ? (
          <StateMessage
            icon="map-marker-question-outline"
            title="This beach is no longer listed"
            text="It may have been renamed."
          >
            <Button
              title="Search"
              icon="magnify"
              onPress={() =>
                navigation.navigate('Tabs', { screen: 'Search' }, { pop: true })
              }
            />
          </StateMessage>
        ) : (
          <DetailPlaceholder failure={failure} onRetry={onRetry} />
        )}
      </ScrollView>
    </Screen>
  );
}
