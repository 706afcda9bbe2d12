import { observer } from 'mobx-react-lite';
import { useEffect, useState, type JSX } from 'react';
import type { ApiFailure } from '../api/ApiError';
import { SECOND_MS } from '../domain/durations';
import { AUTO_REFRESH_INTERVAL_MS } from '../hooks/useAutoRefresh';
import { useClockValue } from '../hooks/useClockValue';
import { useDeviceTimeLabel } from '../hooks/useDeviceTimeLabel';
import { useCore } from '../hooks/useStores';
import { Notice } from './Notice';

/** Data of this age has missed an automatic refresh. */
const STALE_AGE_MS = 2 * AUTO_REFRESH_INTERVAL_MS;
/** A reply within this time replaces stale data without moving the layout. */
export const PENDING_NOTICE_DELAY_MS = SECOND_MS;

function PendingRefreshNotice({ text }: { text: string }): JSX.Element | null {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(
      () => setIsVisible(true),
      PENDING_NOTICE_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, []);
  return isVisible ? (
    <Notice icon="timer-sand" title="Checking for updates" text={text} />
  ) : null;
}

interface Props {
  failure: ApiFailure | null;
  /** When the data on screen was fetched. */
  fetchedAtMs: number;
  onRetry(): void;
}

/** Says how old the data on screen is, if its refresh has failed or is slow. */
export const StaleDataNotice = observer(function StaleDataNotice({
  failure,
  fetchedAtMs,
  onRetry,
}: Props) {
  const { connectivity } = useCore();
  const updateTime = useDeviceTimeLabel(fetchedAtMs);
  const isStale = useClockValue((nowMs) => nowMs - fetchedAtMs >= STALE_AGE_MS);
  const text = `Updated at ${updateTime}. Hazards and closures could not be checked.`;

  if (failure === 'offline' || !connectivity.isDeviceConnected) {
    return (
      <Notice icon="cloud-off-outline" title="You're offline" text={text} />
    );
  }
  if (failure === null) {
    return isStale ? (
      <PendingRefreshNotice
        text={`Updated at ${updateTime}. Hazards and closures may have changed.`}
      />
    ) : null;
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
