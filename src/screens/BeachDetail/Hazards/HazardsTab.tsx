import { observer } from 'mobx-react-lite';
import { Card, CardHeader } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { StateMessage } from '../../../components/StateMessage';
import type { BeachSummary } from '../../../domain/beach';
import { listStandingHazards } from '../../../domain/beachFeatures';
import {
  getHighestRank,
  getReopeningMs,
  listActiveReports,
} from '../../../domain/hazardReports';
import { formatTime } from '../../../domain/timeLabels';
import { useClockValue } from '../../../hooks/useClockValue';
import type { BeachDetailStore } from '../../../stores/BeachDetailStore';
import { AlternativeBeachCard } from '../components/AlternativeBeachCard';
import { DetailPlaceholder } from '../components/DetailPlaceholder';
import { StandingHazardList } from '../components/StandingHazardList';
import { ReportCard } from './ReportCard';

interface Props {
  summary: BeachSummary;
  detail: BeachDetailStore;
  onRetry(): void;
}

export const HazardsTab = observer(function HazardsTab({
  summary,
  detail,
  onRetry,
}: Props) {
  const { beach, nearestPatrolledBeach, resource } = detail;
  const reports = useClockValue((nowMs) =>
    listActiveReports(detail.reports, nowMs),
  );
  // A tapped pin can have a report whose text has not been fetched.
  const hasReports = useClockValue(
    (nowMs) => getHighestRank(summary.activeReports, nowMs) !== null,
  );
  const reopeningMs = useClockValue(
    (nowMs) =>
      beach &&
      getReopeningMs({ ...beach, activeReports: summary.activeReports }, nowMs),
  );
  const standingHazards = listStandingHazards(beach?.standingHazards ?? []);

  return (
    <>
      <AlternativeBeachCard
        beach={summary}
        alternative={nearestPatrolledBeach}
      />
      {reopeningMs !== null && (
        <Notice
          icon="lock-open-variant-outline"
          title={`Reopened at ${formatTime(summary.zone, reopeningMs)}`}
          text="This beach was closed earlier. Check the flags and signs before you swim."
        />
      )}
      {reports.map((report) => (
        <ReportCard key={report.id} report={report} zone={summary.zone} />
      ))}
      {beach === null && (
        <DetailPlaceholder failure={resource.failure} onRetry={onRetry} />
      )}
      {beach !== null && !hasReports && (
        <StateMessage
          isCompact
          icon="binoculars"
          timeOfDay="day"
          title="No hazard reports"
          text="Hazards can exist without a report. Check the flags, signs and water first."
        />
      )}
      {standingHazards.length > 0 && (
        <Card>
          <CardHeader title="Usual hazards here" />
          <StandingHazardList hazards={standingHazards} />
        </Card>
      )}
    </>
  );
});
