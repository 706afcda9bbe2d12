import { observer } from 'mobx-react-lite';
import { Notice } from '../../../components/Notice';
import { StaleDataNotice } from '../../../components/StaleDataNotice';
import { useStores } from '../../../hooks/useStores';

export const LoadFailureNotice = observer(function LoadFailureNotice() {
  const { map } = useStores();
  const { failure, fetchedAtMs } = map;
  const retry = (): Promise<void> => map.load();

  if (failure === null) {
    return null;
  }
  return fetchedAtMs === null ? (
    <Notice
      icon="cloud-alert-outline"
      title="Couldn't load beaches"
      text="Something went wrong at our end."
      action={{ title: 'Retry', icon: 'refresh', onPress: retry }}
    />
  ) : (
    <StaleDataNotice
      failure={failure}
      fetchedAtMs={fetchedAtMs}
      onRetry={retry}
    />
  );
});
