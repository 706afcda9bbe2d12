import { screen } from '@testing-library/react-native';
import { POSITIONS } from '../../../dev/fakes/positions';
import { buildBeach } from '../../../test/builders';
import { SLOW_REPLY_MS } from '../../../test/fakeServer/FakeServer';
import { PINS_PATH } from '../../../test/fakeServer/mapRoutes';
import {
  COTTESLOE,
  COTTESLOE_CAMERA,
  createMapContext,
  getMapProps,
  listPinIds,
  panTo,
  renderMap,
} from '../../../test/mapScreen';
import {
  advanceTime,
  applyChange,
  pressControl,
} from '../../../test/renderApp';
import { LOCATION_TIMEOUT_MS } from '../../stores/LocationStore';
import { COUNTRY_CAMERA, LOCAL_ZOOM } from '../../stores/MapCameraStore';

const USER_CAMERA = { lat: -33.889, lng: 151.274, zoom: LOCAL_ZOOM };
const RECENTRE_LABEL = 'Recentre on my location';

function renderMapWithLocation(mode, position = POSITIONS.Bondi) {
  const context = createMapContext();
  context.device.location.setMode(mode);
  context.device.location.position = position;
  return renderMap(context);
}

async function finishWidening() {
  for (let stepIndex = 0; stepIndex < 8; stepIndex += 1) {
    await advanceTime();
  }
}

describe('the opening view', () => {
  test('is centred on the rounded position, from one request', async () => {
    const { server } = await renderMap();

    expect(getMapProps().initialCamera).toEqual(USER_CAMERA);
    expect(getMapProps().userFix).toMatchObject(POSITIONS.Bondi);
    expect(server.listRequestUrls(PINS_PATH)).toHaveLength(1);
  });

  test('is the whole country when location is denied', async () => {
    await renderMapWithLocation('denied');

    expect(getMapProps().userFix).toBeNull();
    expect(listPinIds()).toEqual(['bondi', 'tamarama', 'cottesloe']);
  });

  test('widens from inland until it shows a beach', async () => {
    await renderMapWithLocation('granted', { lat: -33.815, lng: 151.001 });
    await finishWidening();

    expect(listPinIds()).toEqual(['bondi', 'tamarama']);
  });

  test.each([
    ['overseas', { lat: 51.5, lng: -0.12 }],
    ['in the interior', { lat: -26, lng: 141 }],
  ])('ends on the whole country for a user %s', async (_name, position) => {
    await renderMapWithLocation('granted', position);
    await finishWidening();

    expect(getMapProps().targetCamera).toEqual(COUNTRY_CAMERA);
  });

  test('moves to a fix that arrives late', async () => {
    const { device } = await renderMapWithLocation('unanswered');

    await applyChange(() => device.location.setMode('granted'));

    expect(getMapProps().targetCamera).toEqual(USER_CAMERA);
  });

  test('stays where the user has panned when a fix arrives late', async () => {
    const { device } = await renderMapWithLocation('unanswered');
    await panTo(COTTESLOE_CAMERA);

    await applyChange(() => device.location.setMode('granted'));

    expect(listPinIds()).toEqual(['cottesloe']);
  });

  test('is not widened again after a double tap into open water', async () => {
    await renderMapWithLocation('denied');
    const camera = { lat: -40, lng: 130, zoom: 8 };

    await applyChange(() => getMapProps().onCameraChange(camera, false));
    await finishWidening();

    expect(getMapProps().targetCamera).toBeNull();
  });

  test('notes an approximate fix', async () => {
    await renderMapWithLocation('approximate');

    expect(screen.getByText('Approximate location')).toBeOnTheScreen();
  });
});

describe('moving the camera', () => {
  test('reloads once, after the last frame of a gesture', async () => {
    const { server } = await renderMap();

    for (const lng of [150, 140, 130, 120]) {
      await applyChange(() =>
        getMapProps().onCameraChange({ ...COTTESLOE_CAMERA, lng }, true),
      );
    }
    await panTo(COTTESLOE_CAMERA);

    expect(server.listRequestUrls(PINS_PATH)).toHaveLength(2);
    expect(listPinIds()).toEqual(['cottesloe']);
  });

  test('does not reload when the map arrives at a requested view', async () => {
    const { server } = await renderMap();

    await panTo({ ...USER_CAMERA, lat: USER_CAMERA.lat + 1e-9 });

    expect(server.listRequestUrls(PINS_PATH)).toHaveLength(1);
  });

  test('a slow earlier response never replaces a later one', async () => {
    const { server } = await renderMap();
    server.setMode('slow', PINS_PATH);
    await panTo(COUNTRY_CAMERA);
    server.setMode('ok');

    await panTo(COTTESLOE_CAMERA);
    await advanceTime(SLOW_REPLY_MS);

    expect(listPinIds()).toEqual(['cottesloe']);
  });

  test('keeps the previous pins while the next ones load', async () => {
    const { server } = await renderMap();
    server.setMode('slow', PINS_PATH);

    await panTo(COTTESLOE_CAMERA);

    expect(listPinIds()).toEqual(['bondi', 'tamarama']);
  });

  test.each([170, -190, 530])(
    'regression case 13: a view across 180°, centred on lng=%d',
    async (lng) => {
      const emilyBay = buildBeach({ id: 'emily', lat: -29.06, lng: 167.96 });
      await renderMap(createMapContext([buildBeach(), emilyBay, COTTESLOE]));

      await panTo({ lat: -28, lng, zoom: 2.7 });

      expect(listPinIds()).toEqual(['bondi', 'emily']);
    },
  );

  test('a cluster press zooms in far enough to divide it', async () => {
    await renderMap();
    const position = { lat: -33.9, lng: 151.27 };

    await applyChange(() =>
      getMapProps().onClusterPress({ ...position, zoom: 13 }),
    );

    expect(getMapProps().targetCamera).toEqual({ ...position, zoom: 13.5 });
  });

  test('an empty view says so and offers to zoom out', async () => {
    await renderMap();
    await panTo({ lat: -33.89, lng: 151.33, zoom: 12 });

    await pressControl('No beaches here. Zoom out');

    expect(listPinIds()).toEqual(['bondi', 'tamarama']);
  });
});

describe('recentre', () => {
  test("returns to the user's new position", async () => {
    const { device } = await renderMap();
    device.location.position = POSITIONS.Cottesloe;

    await pressControl(RECENTRE_LABEL);

    expect(listPinIds()).toEqual(['cottesloe']);
  });

  test('explains that location is denied', async () => {
    await renderMapWithLocation('denied');

    await pressControl(RECENTRE_LABEL);

    expect(
      screen.getByText('Turn it on to see where you are on the map.'),
    ).toBeOnTheScreen();
  });

  test('explains that no fix came', async () => {
    await renderMapWithLocation('noFix');

    await pressControl(RECENTRE_LABEL);
    await advanceTime(LOCATION_TIMEOUT_MS);

    expect(screen.getByText("Couldn't find your location")).toBeOnTheScreen();
  });
});
