import { observer } from 'mobx-react-lite';
import { Button } from '../../../components/Button';
import { Card, CardHeader } from '../../../components/Card';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { useExternalActions } from '../../../hooks/useExternalActions';
import { useCore } from '../../../hooks/useStores';
import { FixReadout } from './FixReadout';

const DESCRIBE_PLACE_TEXT =
  'Tell the operator the state, the beach, and the nearest road or beach marker.';

const MissingFix = observer(function MissingFix() {
  const { location } = useCore();
  const { openSettings } = useExternalActions();

  switch (location.status) {
    case 'denied':
      return (
        <>
          <Text variant="bodyStrong">Location is off</Text>
          <Text>{DESCRIBE_PLACE_TEXT}</Text>
          <Button
            title="Turn on in Settings"
            variant="outline"
            onPress={openSettings}
          />
        </>
      );
    case 'unavailable':
      return (
        <>
          <Text variant="bodyStrong">Couldn't find your location</Text>
          <Text>{DESCRIBE_PLACE_TEXT}</Text>
          <Button
            title="Retry"
            icon="refresh"
            variant="outline"
            onPress={() => location.locate()}
          />
        </>
      );
    default:
      return (
        <>
          <Skeleton label="Finding your location">
            <SkeletonBlock width="70%" height={34} />
            <SkeletonBlock width="78%" height={34} />
          </Skeleton>
          <Text variant="bodyStrong">
            Finding your location. Don't wait to call.
          </Text>
          <Text>{DESCRIBE_PLACE_TEXT}</Text>
        </>
      );
  }
});

export const LocationCard = observer(function LocationCard() {
  const { fix } = useCore().location;
  return (
    <Card>
      <CardHeader title={fix ? 'Read out your location' : 'Your location'} />
      {fix ? <FixReadout fix={fix} /> : <MissingFix />}
    </Card>
  );
});
