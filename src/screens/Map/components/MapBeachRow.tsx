import { observer } from 'mobx-react-lite';
import { BeachRow } from '../../../components/BeachRow';
import {
  formatArea,
  formatDistanceAndArea,
  type BeachSummary,
} from '../../../domain/beach';
import { useCore } from '../../../hooks/useStores';

export const MapBeachRow = observer(function MapBeachRow({
  beach,
}: {
  beach: BeachSummary;
}) {
  const distanceKm = useCore().location.getDistanceKm(beach);
  const subtitle = formatDistanceAndArea(distanceKm, formatArea(beach));
  return <BeachRow beach={beach} subtitle={subtitle} />;
});
