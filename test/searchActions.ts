import { fireEvent, screen } from '@testing-library/react-native';
import type { BeachDetail } from '../src/api/generated';
import { TYPING_DELAY_MS } from '../src/stores/SearchStore';
import { serveSearch } from './fakeServer/searchRoutes';
import {
  advanceTime,
  createTestContext,
  openTab,
  renderApp,
  type TestContext,
} from './renderApp';

export async function renderSearch(
  beaches?: BeachDetail[],
  now?: string,
): Promise<TestContext> {
  const context = createTestContext(beaches, now);
  serveSearch(context.server);
  await renderApp(context);
  await openTab('Search');
  return context;
}

/** Types `text`, then waits for `pauseMs`. */
export async function typeQuery(
  text: string,
  pauseMs = TYPING_DELAY_MS,
): Promise<void> {
  fireEvent.changeText(
    screen.getByLabelText('Search for a beach or place'),
    text,
  );
  await advanceTime(pauseMs);
}
