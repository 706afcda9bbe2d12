import type { HazardReport } from '../src/api/generated';
import type { AlertContext } from './alertContext';
import { runTimers } from './startStores';

export const CLOSURE_TITLE = 'Bondi Beach is closed';

export async function publishReport(
  { alertServer }: AlertContext,
  report: HazardReport,
): Promise<void> {
  alertServer.publish(report);
  await runTimers();
}

export async function sendHeartbeat({
  alertServer,
}: AlertContext): Promise<void> {
  alertServer.openSockets[0]!.emit({ type: 'heartbeat' });
  await runTimers();
}

export function listShownTitles({ device }: AlertContext): string[] {
  return device.push.shownNotifications.map(({ title }) => title);
}

export function listVisibleTitles({ device }: AlertContext): string[] {
  return device.push.visibleNotifications.map(({ title }) => title);
}
