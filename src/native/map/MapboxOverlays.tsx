import type { ShapeSource } from '@rnmapbox/maps';
import { useMemo, useRef, type ComponentProps, type JSX } from 'react';
import { logFailure } from '../../services/logger';
import type { MapboxProps } from './MapboxProps';
import type { MapColors } from './mapColors';
import {
  buildPinFeatures,
  buildUserFeatures,
  findPressTarget,
} from './overlayFeatures';
import {
  buildOverlayLayers,
  CLUSTER_MAX_ZOOM,
  CLUSTER_PROPERTIES,
  CLUSTER_RADIUS,
  PRESS_BOX_SIZE,
  type OverlayLayer,
} from './overlayLayers';

type SourceProps = ComponentProps<typeof ShapeSource>;

const HITBOX = { width: PRESS_BOX_SIZE, height: PRESS_BOX_SIZE };
const CLUSTERING = {
  cluster: true,
  clusterRadius: CLUSTER_RADIUS,
  clusterMaxZoomLevel: CLUSTER_MAX_ZOOM,
  clusterProperties: CLUSTER_PROPERTIES,
};

export function MapboxOverlays({
  mapbox,
  colors,
  pins,
  selectedPinId,
  userFix,
  onPinPress,
  onClusterPress,
}: MapboxProps & { colors: MapColors }): JSX.Element {
  const pinSourceRef = useRef<ShapeSource>(null);
  const layers = useMemo(() => buildOverlayLayers(colors), [colors]);
  const pinFeatures = useMemo(
    () => buildPinFeatures(pins, selectedPinId),
    [pins, selectedPinId],
  );

  const handlePress: SourceProps['onPress'] = ({ features, coordinates }) => {
    const { latitude: lat, longitude: lng } = coordinates;
    const target = findPressTarget(features, { lat, lng });
    if (target?.kind === 'pin') {
      onPinPress(target.pinId);
    } else if (target) {
      pinSourceRef.current?.getClusterExpansionZoom(target.feature).then(
        (zoom) => onClusterPress({ ...target.position, zoom }),
        // A reload can replace the cluster before the query runs.
        (error) => logFailure('Expanding a cluster', error),
      );
    }
  };

  const renderLayer = ({ id, filter, type, style }: OverlayLayer) =>
    type === 'circle' ? (
      <mapbox.CircleLayer key={id} id={id} filter={filter} style={style} />
    ) : (
      <mapbox.SymbolLayer key={id} id={id} filter={filter} style={style} />
    );

  return (
    <>
      <mapbox.ShapeSource id="user" shape={buildUserFeatures(userFix)}>
        {layers.user.map(renderLayer)}
      </mapbox.ShapeSource>
      <mapbox.ShapeSource
        {...CLUSTERING}
        id="pins"
        ref={pinSourceRef}
        shape={pinFeatures}
        hitbox={HITBOX}
        onPress={handlePress}
      >
        {layers.pins.map(renderLayer)}
      </mapbox.ShapeSource>
      <mapbox.ShapeSource {...CLUSTERING} id="labels" shape={pinFeatures}>
        {layers.labels.map(renderLayer)}
      </mapbox.ShapeSource>
    </>
  );
}
