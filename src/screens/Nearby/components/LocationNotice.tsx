import { observer } from 'mobx-react-lite';
import { Notice } from '../../../components/Notice';
import { MINUTE_MS } from '../../../domain/durations';
import { formatDistance } from '../../../domain/position';
import { useClockValue } from '../../../hooks/useClockValue';
import { useStores } from '../../../hooks/useStores';

/** A slow update of a fix younger than this needs no notice. */
const RECENT_FIX_AGE_MS = 10 * MINUTE_MS;

/** Says when the list rests on an inaccurate, old or missing fix. */
export const LocationNotice = observer(function LocationNotice() {
  const { nearby, core } = useStores();
  const { fix, status, isApproximate, isFixOverdue } = core.location;
  const isFixRecent = useClockValue(
    (nowMs) => fix !== null && nowMs - fix.timestampMs < RECENT_FIX_AGE_MS,
  );
  const text = fix
    ? 'Distances are from where you last were.'
    : 'These beaches are near where you last were.';

  if (status === 'unavailable') {
    return (
      <Notice
        icon="crosshairs-question"
        title="Couldn't update your location"
        text={text}
        action={{
          title: 'Retry',
          icon: 'refresh',
          onPress: () => nearby.refresh(),
        }}
      />
    );
  }
  if (isFixOverdue && !isFixRecent) {
    return (
      <Notice icon="crosshairs" title="Finding your location" text={text} />
    );
  }
  if (fix && isApproximate) {
    return (
      <Notice
        icon="map-marker-radius-outline"
        title="Approximate location"
        text={`Distances may be out by ${formatDistance(fix.accuracyM / 1000)}.`}
      />
    );
  }
  return null;
});
