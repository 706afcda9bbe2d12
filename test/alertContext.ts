import { fireEvent, screen } from '@testing-library/react-native';
import { buildBeach, buildReport, buildUnpatrolledBeach } from './builders';
import { FakeAlertServer } from './fakeServer/alertRoutes';
import {
  advanceTime,
  applyChange,
  createTestContext,
  openBeach,
  pressControl,
  renderApp,
  type TestContext,
} from './renderApp';

export interface AlertContext extends TestContext {
  alertServer: FakeAlertServer;
}

export const CLOSURE = buildReport({
  type: 'closure',
  severity: 'major',
  note: 'Shark sighted near the flags.',
});

/** A fresh install, with a server that has follows, alerts and `/events`. */
export function createAlertContext(
  beaches = [buildBeach(), buildUnpatrolledBeach()],
  now?: string,
): AlertContext {
  const context = createTestContext(beaches, now);
  return { ...context, alertServer: new FakeAlertServer(context.server) };
}

/** Stars the beach called `name` from a list, and returns to that list. */
export async function saveBeach(name?: string): Promise<void> {
  await openBeach(name);
  await pressControl('Save');
  await pressControl('Back');
}

/** Follows the beach called `name` from a list, and returns to that list. */
export async function followBeach(name?: string): Promise<void> {
  await openBeach(name);
  await pressControl('Follow');
  if (screen.queryByRole('button', { name: 'Got it' })) {
    await pressControl('Got it');
  }
  await pressControl('Back');
}

/** Launches the app and follows Bondi Beach. */
export async function launchAsFollower(
  context = createAlertContext(),
): Promise<AlertContext> {
  await renderApp(context);
  await followBeach();
  return context;
}

export function getRow(name = 'Bondi Beach') {
  return screen.getByLabelText(new RegExp(`^${name}\\. `));
}

export function listRowLabels(): string[] {
  return screen
    .queryAllByTestId('beach-row')
    .map(({ props }) => props.accessibilityLabel);
}

export async function swipeRow(name?: string): Promise<void> {
  fireEvent(getRow(name), 'swipe');
  await advanceTime();
}

export async function setConnected(
  { device }: TestContext,
  isConnected: boolean,
): Promise<void> {
  await applyChange(() => device.network.setConnected(isConnected));
}

/** Runs `change` on the server, and waits for open screens to reload. */
export async function applyServerChange(change: () => unknown): Promise<void> {
  await applyChange(change);
  await advanceTime(500);
}

/** Makes the writes of keys that match `pattern` fail, and silences their log. */
export function failWrites({ device }: TestContext, pattern: RegExp): void {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { storage } = device;
  const setItem = storage.setItem.bind(storage);
  const removeItem = storage.removeItem.bind(storage);
  const reject = () => Promise.reject(new Error('The disk is full'));
  jest
    .spyOn(storage, 'setItem')
    .mockImplementation((key, text) =>
      pattern.test(key) ? reject() : setItem(key, text),
    );
  jest
    .spyOn(storage, 'removeItem')
    .mockImplementation((key) =>
      pattern.test(key) ? reject() : removeItem(key),
    );
}
