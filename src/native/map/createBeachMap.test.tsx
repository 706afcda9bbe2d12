import { act, render, screen } from '@testing-library/react-native';
import { Component } from 'react';
import { PIN_IMAGES } from '../../assets/mapPins';
import { createBeachMap } from './createBeachMap';
import { buildPinFeatures } from './overlayFeatures';

const BONDI = { lat: -33.8915, lng: 151.2767 };
const BRONTE = { lat: -33.9036, lng: 151.2683 };
const PINS = [
  { ...BONDI, id: 'bondi', name: 'Bondi', kind: 'now', hasAlert: false },
  { ...BRONTE, id: 'bronte', name: 'Bronte', kind: 'closed', hasAlert: true },
];
const CLUSTER = {
  type: 'Feature',
  geometry: { type: 'Point', coordinates: [BONDI.lng, BONDI.lat] },
  properties: { cluster: true, cluster_id: 7, point_count: 2 },
};

/** Has the part of @rnmapbox/maps that the adapter uses, and draws nothing. */
function createFakeMapbox() {
  const methods = {
    setCamera: jest.fn(),
    getClusterExpansionZoom: jest.fn(async () => 14),
  };
  const createComponent = () =>
    class extends Component {
      setCamera = methods.setCamera;
      getClusterExpansionZoom = methods.getClusterExpansionZoom;
      render() {
        return this.props.children ?? null;
      }
    };
  return {
    ...methods,
    setAccessToken: jest.fn(async (token) => token),
    setTelemetryEnabled: jest.fn(),
    MapView: createComponent(),
    Camera: createComponent(),
    Images: createComponent(),
    ShapeSource: createComponent(),
    CircleLayer: createComponent(),
    SymbolLayer: createComponent(),
  };
}

async function renderAdapter(overrides = {}, mapbox = createFakeMapbox()) {
  const BeachMap = createBeachMap(mapbox, 'pk.test');
  const props = {
    isDark: false,
    initialCamera: { ...BONDI, zoom: 12 },
    targetCamera: null,
    moveDurationMs: 500,
    pins: PINS,
    selectedPinId: null,
    userFix: null,
    bottomInset: 100,
    onCameraChange: jest.fn(),
    onPinPress: jest.fn(),
    onClusterPress: jest.fn(),
    onBackgroundPress: jest.fn(),
    ...overrides,
  };
  render(<BeachMap {...props} />);
  await act(async () => {});
  const update = (changes) =>
    screen.rerender(<BeachMap {...props} {...changes} />);
  return { mapbox, props, update };
}

function getProps(component) {
  return screen.UNSAFE_getByType(component).props;
}

async function pressPinSource(mapbox, features, { lat, lng }) {
  const source = screen
    .UNSAFE_getAllByType(mapbox.ShapeSource)
    .find(({ props }) => props.id === 'pins');
  const coordinates = { latitude: lat, longitude: lng };
  await act(async () => source.props.onPress({ features, coordinates }));
}

test('no map is mounted until the token is set', async () => {
  const mapbox = createFakeMapbox();
  mapbox.setAccessToken.mockReturnValue(new Promise(() => {}));

  await renderAdapter({}, mapbox);

  expect(screen.UNSAFE_queryByType(mapbox.MapView)).toBeNull();
  expect(mapbox.setTelemetryEnabled).not.toHaveBeenCalled();
});

test('telemetry is turned off', async () => {
  const { mapbox } = await renderAdapter();

  expect(mapbox.setAccessToken).toHaveBeenCalledWith('pk.test');
  expect(mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test('the logo and attribution stay above the footer', async () => {
  const { mapbox } = await renderAdapter({ bottomInset: 100 });

  expect(getProps(mapbox.MapView)).toMatchObject({
    logoEnabled: true,
    logoPosition: { bottom: 108 },
    attributionEnabled: true,
    attributionPosition: { bottom: 108 },
  });
});

test('each kind of pin has an image', async () => {
  const { mapbox } = await renderAdapter();

  expect(getProps(mapbox.Images).images).toBe(PIN_IMAGES);
  expect(Object.keys(PIN_IMAGES)).toEqual(
    expect.arrayContaining(['now', 'laterToday', 'none', 'closed']),
  );
});

test('a camera change is reported from the centre and zoom', async () => {
  const { mapbox, props } = await renderAdapter();

  getProps(mapbox.MapView).onCameraChanged({
    properties: { center: [170, -28], zoom: 3 },
    gestures: { isGestureActive: true },
  });

  expect(props.onCameraChange).toHaveBeenCalledWith(
    { lat: -28, lng: 170, zoom: 3 },
    true,
  );
});

test('the camera moves once for each targetCamera object', async () => {
  const targetCamera = { ...BRONTE, zoom: 14 };
  const { mapbox, update } = await renderAdapter({ targetCamera });

  update({ selectedPinId: 'bondi' });
  update({ targetCamera: { ...targetCamera } });

  expect(mapbox.setCamera).toHaveBeenCalledTimes(2);
  expect(mapbox.setCamera).toHaveBeenLastCalledWith({
    centerCoordinate: [BRONTE.lng, BRONTE.lat],
    zoomLevel: 14,
    animationMode: 'easeTo',
    animationDuration: 500,
  });
});

test('a press that touches two pins picks the nearer one', async () => {
  const { mapbox, props } = await renderAdapter();

  await pressPinSource(mapbox, buildPinFeatures(PINS, null).features, BRONTE);

  expect(props.onPinPress.mock.calls).toEqual([['bronte']]);
});

test('a cluster press reports its position and expansion zoom', async () => {
  const { mapbox, props } = await renderAdapter();

  await pressPinSource(mapbox, [CLUSTER], BRONTE);

  expect(mapbox.getClusterExpansionZoom).toHaveBeenCalledWith(CLUSTER);
  expect(props.onClusterPress).toHaveBeenCalledWith({ ...BONDI, zoom: 14 });
});
