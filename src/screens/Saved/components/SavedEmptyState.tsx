import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { Button } from '../../../components/Button';
import { Skeleton, SkeletonRows } from '../../../components/Skeleton';
import { StateMessage } from '../../../components/StateMessage';
import { useStores } from '../../../hooks/useStores';

export const SavedEmptyState = observer(function SavedEmptyState() {
  const { list } = useStores().saved;
  const navigation = useNavigation();

  switch (list.status) {
    case 'restoring':
      return (
        <Skeleton label="Loading saved beaches">
          <SkeletonRows rowCount={3} />
        </Skeleton>
      );
    case 'failed':
      return (
        <StateMessage
          icon="alert-circle-outline"
          title="Couldn't open your saved beaches"
          text="Your phone's storage didn't respond."
        >
          <Button title="Retry" icon="refresh" onPress={() => list.restore()} />
        </StateMessage>
      );
    case 'ready':
      return (
        <StateMessage
          icon="star-outline"
          timeOfDay="day"
          title="No saved beaches yet"
          text="Tap the star on any beach to keep it here."
        >
          <Button
            title="See nearby beaches"
            icon="near-me"
            onPress={() => navigation.navigate('Tabs', { screen: 'Nearby' })}
          />
        </StateMessage>
      );
  }
});
