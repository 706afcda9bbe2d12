import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { RefreshControl, View } from 'react-native';
import { FakeDevice } from '../dev/fakes/FakeDevice';
import type { BeachDetail } from '../src/api/generated';
import { App } from '../src/App';
import type { AppServices } from '../src/services/AppServices';
import type { NativeComponents } from '../src/services/NativeComponents';
import { buildBeach, NOW, SYDNEY_OFFSET_MINUTES } from './builders';
import { FakeServer } from './fakeServer/FakeServer';
import { BeachMap } from './standIns/BeachMap';
import { DateTimePicker } from './standIns/DateTimePicker';
import { ScrubArea } from './standIns/ScrubArea';
import { SwipeRow } from './standIns/SwipeRow';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

const STAND_INS: NativeComponents = {
  Gradient: () => null,
  GestureRoot: View,
  SwipeRow,
  ScrubArea,
  DateTimePicker,
  BeachMap,
};

export interface TestContext {
  device: FakeDevice;
  server: FakeServer;
  services: AppServices;
}

/** A fresh install at Bondi, on Sydney time, with the clock set to `now`. */
export function createTestContext(
  beaches: BeachDetail[] = [buildBeach()],
  now = NOW,
): TestContext {
  jest.setSystemTime(Date.parse(now));
  const server = new FakeServer(beaches);
  const device = new FakeDevice();
  device.clock.utcOffsetMinutes = SYDNEY_OFFSET_MINUTES;
  const services = device.createServices({
    apiUrl: server.apiUrl,
    fetch: server.fetch,
    openSocket: (url, listeners) => server.openSocket(url, listeners),
  });
  return { device, server, services };
}

/** Runs timers for `durationMs`, and lets requests and renders finish. */
export async function advanceTime(durationMs = 50): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // Effects of the renders above can start further requests.
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Runs `change` on a stand-in, and lets the app react to it. */
export async function applyChange(change: () => unknown): Promise<void> {
  await act(async () => {
    change();
  });
  await advanceTime();
}

/** Moves the clock to `instant` under an open screen, up to its next tick. */
export async function setTime(instant: string): Promise<void> {
  jest.setSystemTime(Date.parse(instant));
  await advanceTime(10_000);
}

/** Launches the real app. A second call with one `context` is a relaunch. */
export async function renderApp(
  { services }: TestContext,
  components: Partial<NativeComponents> = {},
): Promise<void> {
  if (!screen.isDetached) {
    screen.unmount();
  }
  render(
    <App
      services={services}
      components={{ ...STAND_INS, ...components }}
      safeAreaMetrics={SAFE_AREA_METRICS}
    />,
  );
  await advanceTime();
}

/** Presses the control that a screen reader would call `name`. */
export async function pressControl(
  name: string | RegExp,
  role = 'button',
): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function openTab(name: string): Promise<void> {
  await pressControl(name, 'tab');
}

/** Presses the row of the beach called `name`. */
export async function openBeach(name = 'Bondi Beach'): Promise<void> {
  fireEvent.press(screen.getByLabelText(new RegExp(`^${name}\\. `)));
  await advanceTime();
}

/** Pulls down the scroll view that is on top. */
export async function pullToRefresh(): Promise<void> {
  const controls = screen.UNSAFE_getAllByType(RefreshControl);
  await applyChange(controls[controls.length - 1].props.onRefresh);
}

/** Launches the app and opens the first of `beaches` from Nearby. */
export async function renderBeachDetail(
  beaches = [buildBeach()],
): Promise<TestContext> {
  const context = createTestContext(beaches);
  await renderApp(context);
  await openBeach(beaches[0].name);
  return context;
}
