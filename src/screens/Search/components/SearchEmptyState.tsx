import { observer } from 'mobx-react-lite';
import { Button } from '../../../components/Button';
import { FailureMessage } from '../../../components/FailureMessage';
import { Notice } from '../../../components/Notice';
import { SavedBeachList } from '../../../components/SavedBeachList';
import { Skeleton, SkeletonRows } from '../../../components/Skeleton';
import { StateMessage } from '../../../components/StateMessage';
import { useStores } from '../../../hooks/useStores';
import { describeUnpublishedRosters } from '../describeResults';
import { RegionSuggestions } from './RegionSuggestions';

/** What the list shows when it has no beach rows. */
export const SearchEmptyState = observer(function SearchEmptyState({
  onRetry,
}: {
  onRetry(): void;
}) {
  const { search, core } = useStores();
  const { criteria, response, resource, futurePatrol } = search;

  if (core.connectivity.isOffline) {
    return (
      <>
        <Notice
          icon="cloud-off-outline"
          title="You're offline"
          text="Search resumes when you reconnect."
        />
        <SavedBeachList />
      </>
    );
  }
  if (criteria === null) {
    return <RegionSuggestions />;
  }
  if (response === null) {
    return resource.failure === null || resource.isLoading ? (
      <Skeleton label="Searching">
        <SkeletonRows rowCount={3} />
      </Skeleton>
    ) : (
      <FailureMessage
        isCompact
        failure={resource.failure}
        subject="results"
        onRetry={onRetry}
      />
    );
  }
  // A town is itself an answer, unless Future patrol has emptied the list.
  if (
    'places' in response &&
    response.places.length > 0 &&
    !futurePatrol.isOn
  ) {
    return null;
  }
  return (
    <StateMessage
      isCompact
      icon="magnify"
      timeOfDay="dawn"
      title={'No beaches match.\nTry a nearby town.'}
      text={describeUnpublishedRosters(response)}
    >
      {futurePatrol.isOn ? (
        <Button
          title="Turn off Future patrol"
          variant="outline"
          onPress={() => futurePatrol.setOn(false)}
        />
      ) : (
        <Button
          title="Browse regions"
          variant="outline"
          onPress={() => search.clear()}
        />
      )}
    </StateMessage>
  );
});
