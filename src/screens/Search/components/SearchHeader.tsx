import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { ScreenTitle } from '../../../components/ScreenTitle';
import { StaleDataNotice } from '../../../components/StaleDataNotice';
import { useIsWindowShort } from '../../../hooks/useIsWindowShort';
import { useStores } from '../../../hooks/useStores';
import { spacing } from '../../../theme';
import { FuturePatrolCard } from './FuturePatrolCard';
import { PlaceList } from './PlaceList';
import { ResultsHeading } from './ResultsHeading';
import { SearchField } from './SearchField';

/** The controls, and everything that comes before the beach rows. */
export const SearchHeader = observer(function SearchHeader({
  onRetry,
}: {
  onRetry(): void;
}) {
  const { search, core } = useStores();
  const { response, criteria, resource } = search;
  // On a small phone, the title would leave no result above the keyboard.
  const isTitleHidden = useIsWindowShort() && criteria !== null;

  return (
    <View style={styles.header}>
      {!isTitleHidden && <ScreenTitle title="Search" />}
      <SearchField />
      <FuturePatrolCard />
      {response &&
        criteria &&
        resource.snapshot &&
        !core.connectivity.isOffline && (
          <>
            <StaleDataNotice
              failure={resource.failure}
              fetchedAtMs={resource.snapshot.fetchedAtMs}
              onRetry={onRetry}
            />
            {'places' in response && response.places.length > 0 && (
              <PlaceList places={response.places} />
            )}
            <ResultsHeading
              response={response}
              futurePatrol={criteria.futurePatrol}
            />
          </>
        )}
    </View>
  );
});

const styles = StyleSheet.create({ header: { gap: spacing.md } });
