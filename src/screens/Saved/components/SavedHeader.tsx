import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../../components/Notice';
import { ScreenTitle } from '../../../components/ScreenTitle';
import { StaleDataNotice } from '../../../components/StaleDataNotice';
import { describeSavedCounts } from '../../../domain/savedBeach';
import { useExternalActions } from '../../../hooks/useExternalActions';
import { useStores } from '../../../hooks/useStores';
import { spacing } from '../../../theme';

/** Says why the statuses are old or missing, if they are. */
const StatusNotice = observer(function StatusNotice() {
  const { core, saved } = useStores();
  const { fetchedAtMs, resource } = saved.statuses;
  const { failure } = resource;
  const reload = () => saved.statuses.load();
  const text = 'Patrols, hazards and closures could not be checked.';

  if (fetchedAtMs !== null) {
    return (
      <StaleDataNotice
        failure={failure}
        fetchedAtMs={fetchedAtMs}
        onRetry={reload}
      />
    );
  }
  if (failure === 'offline' || !core.connectivity.isDeviceConnected) {
    return (
      <Notice icon="cloud-off-outline" title="You're offline" text={text} />
    );
  }
  return failure === null ? null : (
    <Notice
      icon="cloud-alert-outline"
      title="Couldn't refresh"
      text={text}
      action={{ title: 'Retry', icon: 'refresh', onPress: reload }}
    />
  );
});

export const SavedHeader = observer(function SavedHeader() {
  const { list, alerts } = useStores().saved;
  const { openSettings } = useExternalActions();
  const savedCount = list.beaches.length;
  const isBlocked = list.hasFollows && alerts.permission === 'denied';
  const alertingCount = isBlocked ? 0 : list.followedBeaches.length;

  if (savedCount === 0) {
    return <ScreenTitle title="Saved" />;
  }
  return (
    <View style={styles.header}>
      <ScreenTitle
        title="Saved"
        subtitle={describeSavedCounts(savedCount, alertingCount)}
      />
      <StatusNotice />
      {isBlocked && (
        <Notice
          icon="bell-off-outline"
          title="Notifications are off"
          text="You won't get alerts for the beaches you follow."
          action={{ title: 'Turn on in Settings', onPress: openSettings }}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ header: { gap: spacing.md } });
