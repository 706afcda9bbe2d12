import { buildReport, buildZonedBeach, NOW, NOW_MS } from '../../test/builders';
import {
  getReopeningMs,
  isReportActive,
  listActiveReports,
  normaliseReportType,
} from './hazardReports';

test('a report is inactive at the instant of expiresAt', () => {
  expect(isReportActive(buildReport({ expiresAt: NOW }), NOW_MS)).toBe(false);
});

test.each(['algae', 'constructor'])(
  'the unknown type "%s" becomes other',
  (type) => {
    expect(normaliseReportType(type)).toBe('other');
  },
);

test('reports are ordered by seriousness, then newest first', () => {
  const reports = [
    buildReport({ id: 'older' }),
    buildReport({ id: 'newer', reportedAt: NOW }),
    buildReport({ id: 'major', severity: 'major' }),
    buildReport({ id: 'closure', type: 'closure' }),
  ];

  expect(listActiveReports(reports, NOW_MS).map(({ id }) => id)).toEqual([
    'closure',
    'major',
    'newer',
    'older',
  ]);
});

test('a beach that has closed again has no reopening', () => {
  const beach = buildZonedBeach({
    reopenedAt: '2027-01-16T08:00:00+11:00',
    activeReports: [buildReport({ type: 'closure' })],
  });

  expect(getReopeningMs(beach, NOW_MS)).toBeNull();
});
