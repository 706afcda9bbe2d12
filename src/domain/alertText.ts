import type { Alert } from '../api/generated';
import { getReportTitle, normaliseReportType } from './hazardReports';

/** Returns the text of the notification for `alert`. */
export function describeAlert(alert: Alert): { title: string; body: string } {
  const { beachName, level, note, type } = alert;
  if (level === 'closure') {
    return {
      title: `${beachName} is closed`,
      body: `Do not enter the water. ${note}`.trim(),
    };
  }
  const hazard =
    normaliseReportType(type) === 'other'
      ? 'Major hazard'
      : `Major hazard: ${getReportTitle(alert).toLowerCase()}`;
  return {
    title: `${hazard} at ${beachName}`,
    body: note || 'Follow patrol advice.',
  };
}
