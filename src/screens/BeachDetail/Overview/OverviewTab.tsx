import { observer } from 'mobx-react-lite';
import type { BeachSummary } from '../../../domain/beach';
import type { LocalDate } from '../../../domain/localTime';
import type { BeachDetailStore } from '../../../stores/BeachDetailStore';
import { DetailPlaceholder } from '../components/DetailPlaceholder';
import { ConditionsTeaser } from '../Conditions/ConditionsTeaser';
import { FacilitiesCard } from './FacilitiesCard';
import { HazardRatingCard } from './HazardRatingCard';
import { PatrolCard } from './PatrolCard';
import { SummaryCard } from './SummaryCard';

interface Props {
  summary: BeachSummary;
  detail: BeachDetailStore;
  date: LocalDate | undefined;
  onOpenConditions(): void;
  onRetry(): void;
}

export const OverviewTab = observer(function OverviewTab({
  summary,
  detail,
  date,
  onOpenConditions,
  onRetry,
}: Props) {
  const { beach } = detail;
  return (
    <>
      <PatrolCard summary={summary} detail={detail} date={date} />
      {beach === null ? (
        <DetailPlaceholder
          failure={detail.resource.failure}
          onRetry={onRetry}
        />
      ) : (
        <>
          <HazardRatingCard beach={beach} />
          <SummaryCard beach={beach} />
          <ConditionsTeaser
            beachId={detail.beachId}
            beach={beach}
            onPress={onOpenConditions}
          />
          <FacilitiesCard facilityNames={beach.facilities} />
        </>
      )}
    </>
  );
});
