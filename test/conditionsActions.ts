import { screen, within } from '@testing-library/react-native';
import { buildBeach, NOW } from './builders';
import {
  serveConditions,
  type ConditionsSwitches,
} from './fakeServer/conditionsRoutes';
import { createTestContext, openBeach, openTab, renderApp } from './renderApp';

/** Opens Bondi's `tab`, with the conditions route set to `switches`. */
export async function renderConditions({
  beach = buildBeach(),
  now = NOW,
  tab = 'Conditions',
  ...initialSwitches
}: Partial<ConditionsSwitches> & {
  beach?: ReturnType<typeof buildBeach>;
  now?: string;
  tab?: string;
} = {}) {
  const context = createTestContext([beach], now);
  const switches = serveConditions(context.server, initialSwitches);
  await renderApp(context);
  await openBeach();
  await openTab(tab);
  return { ...context, switches };
}

export function getCard(name: string) {
  return within(screen.getByTestId(`card-${name}`));
}

export function getChart(name: string) {
  return screen.getByLabelText(new RegExp(`^${name} chart`));
}
