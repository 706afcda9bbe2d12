import type Mapbox from '@rnmapbox/maps';
import type { BeachMapProps } from '../../services/components/BeachMapProps';

export interface MapboxProps extends BeachMapProps {
  mapbox: typeof Mapbox;
}
