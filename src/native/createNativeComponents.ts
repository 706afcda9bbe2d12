import Mapbox from '@rnmapbox/maps';
import type { NativeComponents } from '../services/NativeComponents';
import type { BuildSettings } from './buildSettings';
import { DateTimePicker } from './DateTimePicker';
import { Gradient } from './Gradient';
import { createBeachMap } from './map/createBeachMap';
import { ScrubArea } from './ScrubArea';
import { GestureRoot, SwipeRow } from './SwipeRow';

export function createNativeComponents({
  mapboxAccessToken,
}: BuildSettings): NativeComponents {
  return {
    Gradient,
    GestureRoot,
    SwipeRow,
    ScrubArea,
    DateTimePicker,
    BeachMap:
      mapboxAccessToken === null
        ? null
        : createBeachMap(Mapbox, mapboxAccessToken),
  };
}
