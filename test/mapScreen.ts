import { fireEvent, screen } from '@testing-library/react-native';
import type { BeachDetail } from '../src/api/generated';
import type { MapCamera } from '../src/domain/mapCamera';
import type { BeachMapProps } from '../src/services/components/BeachMapProps';
import { CAMERA_SETTLE_DELAY_MS } from '../src/stores/MapCameraStore';
import { buildBeach, buildUnpatrolledBeach } from './builders';
import { serveMap } from './fakeServer/mapRoutes';
import {
  advanceTime,
  applyChange,
  createTestContext,
  openTab,
  renderApp,
  type TestContext,
} from './renderApp';
import { BeachMap } from './standIns/BeachMap';

export const COTTESLOE = buildUnpatrolledBeach({
  id: 'cottesloe',
  name: 'Cottesloe Beach',
  lat: -31.995,
  lng: 115.751,
});
export const COTTESLOE_CAMERA = { lat: -31.995, lng: 115.751, zoom: 12 };

export function createMapContext(
  beaches: BeachDetail[] = [buildBeach(), buildUnpatrolledBeach(), COTTESLOE],
): TestContext {
  const context = createTestContext(beaches);
  serveMap(context.server);
  return context;
}

/** Opens the Map tab and lays it out, which Jest does not do by itself. */
export async function openMapTab(): Promise<void> {
  await openTab('Map');
  fireEvent(screen.getByTestId('map-viewport'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 760 } },
  });
  await advanceTime();
}

export async function renderMap(
  context = createMapContext(),
): Promise<TestContext> {
  await renderApp(context);
  await openMapTab();
  return context;
}

/** What the screen has told the map to draw. */
export function getMapProps(): BeachMapProps {
  return screen.UNSAFE_getByType(BeachMap).props as BeachMapProps;
}

export function listPinIds(): string[] {
  return getMapProps().pins.map(({ id }) => id);
}

/** Drags the map to `camera` and lets it settle. */
export async function panTo(camera: MapCamera): Promise<void> {
  await applyChange(() => getMapProps().onCameraChange(camera, true));
  await advanceTime(CAMERA_SETTLE_DELAY_MS);
}
