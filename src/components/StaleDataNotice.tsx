import { observer } from 'mobx-react-lite';
import type { ApiFailure } from '../api/ApiError';
import { formatTimeAndDay } from '../domain/timeLabels';
import { useClockValue } from '../hooks/useClockValue';
import { useCore } from '../hooks/useStores';
import { Notice } from './Notice';

interface Props {
  failure: ApiFailure | null;
  /** When the data on screen was fetched. */
  fetchedAtMs: number;
  onRetry(): void;
}

/** Says how old the data on screen is, if it cannot be refreshed. */
export const StaleDataNotice = observer(function StaleDataNotice({
  failure,
  fetchedAtMs,
  onRetry,
}: Props) {
  const { clock, connectivity } = useCore();
  const updateTime = useClockValue((nowMs) =>
    formatTimeAndDay(clock.getDeviceZone(fetchedAtMs), fetchedAtMs, nowMs),
  );
  const text = `Updated at ${updateTime}. Hazards and closures could not be checked.`;

  if (failure === 'offline' || !connectivity.isDeviceConnected) {
    return (
      <Notice icon="cloud-off-outline" title="You're offline" text={text} />
    );
  }
  if (failure === null) {
    return null;
  }
  return (
    <Notice
      icon="cloud-alert-outline"
      title="Couldn't refresh"
      text={text}
      action={{ title: 'Retry', icon: 'refresh', onPress: onRetry }}
    />
  );
});
