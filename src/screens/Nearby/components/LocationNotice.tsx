import { observer } from 'mobx-react-lite';
import { Notice } from '../../../components/Notice';
import { formatDistance } from '../../../domain/position';
import { useCore } from '../../../hooks/useStores';

/** Says when distances rest on a poor or an old position. */
export const LocationNotice = observer(function LocationNotice() {
  const { fix, status, isApproximate } = useCore().location;

  if (status === 'unavailable') {
    return (
      <Notice
        icon="crosshairs-question"
        title="Couldn't update your location"
        text="Distances are from where you last were."
      />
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
