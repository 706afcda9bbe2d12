import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { useDeviceTimeLabel } from '../hooks/useDeviceTimeLabel';
import { useStores } from '../hooks/useStores';
import { spacing } from '../theme';
import { SavedBeachRow } from './SavedBeachRow';
import { Text } from './Text';

/** The saved beaches as last fetched, for a screen that is offline. */
export const SavedBeachList = observer(function SavedBeachList() {
  const { rows, fetchedAtMs } = useStores().saved.statuses;
  const updateTime = useDeviceTimeLabel(fetchedAtMs);

  if (rows.length === 0) {
    return (
      <Text variant="caption" color="textSecondary" style={styles.emptyText}>
        Beaches that you save are listed here when you're offline.
      </Text>
    );
  }
  return (
    <View style={styles.list}>
      <View>
        <Text variant="heading" role="heading">
          Your saved beaches
        </Text>
        <Text variant="caption" color="textSecondary">
          {updateTime !== null && `Updated at ${updateTime}. `}
          Hazards and closures could not be checked.
        </Text>
      </View>
      {rows.map((row) => (
        <SavedBeachRow key={row.savedBeach.beachId} row={row} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  emptyText: { textAlign: 'center' },
});
