import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { FailureMessage } from '../../../components/FailureMessage';
import { Notice } from '../../../components/Notice';
import type { BeachSummary, DetailedBeach } from '../../../domain/beach';
import { listCredits } from '../../../domain/conditions/blocks';
import type { Exposure } from '../../../domain/conditions/cautions';
import { FORECAST_DAY_COUNT, getDay } from '../../../domain/conditions/day';
import {
  addDays,
  formatDate,
  listDates,
  type LocalDate,
} from '../../../domain/localTime';
import { useStores } from '../../../hooks/useStores';
import { CautionsCard } from './components/CautionsCard';
import { ConditionsSkeleton } from './components/ConditionsSkeleton';
import { Credits } from './components/Credits';
import { CurrentCard } from './components/CurrentCard';
import { DayCharts } from './components/DayCharts';
import { DayPicker } from './components/DayPicker';
import { TideTable } from './components/TideTable';
import { useToday } from './useToday';

const UNKNOWN_EXPOSURE: Exposure = { facingDeg: null, isSheltered: null };

interface Props {
  /** The id that the screen was opened with, which keys its stores. */
  beachId: string;
  summary: BeachSummary;
  /** Null until the detail has loaded. */
  beach: DetailedBeach | null;
  /** The day of a Future patrol search. */
  date: LocalDate | undefined;
}

export const ConditionsTab = observer(function ConditionsTab({
  beachId,
  summary: { zone },
  beach,
  date,
}: Props) {
  const store = useStores().conditions.getStore(beachId);
  const today = useToday(zone);
  const [chosenDate, setChosenDate] = useState(date);
  const { blocks, resource } = store;
  const retry = (): Promise<void> => store.load();

  if (blocks === null) {
    return resource.failure === null || resource.isLoading ? (
      <ConditionsSkeleton />
    ) : (
      <FailureMessage
        isCompact
        failure={resource.failure}
        subject="the conditions"
        onRetry={retry}
      />
    );
  }

  const days = listDates(today.date, FORECAST_DAY_COUNT).map((each) =>
    getDay(zone, each, today.nowMs),
  );
  const day = days.find((each) => each.date === chosenDate) ?? today;
  const exposure = beach ?? UNKNOWN_EXPOSURE;

  return (
    <>
      {date !== undefined &&
        date >= addDays(today.date, FORECAST_DAY_COUNT) && (
          <Notice
            icon="calendar-clock-outline"
            title={`${formatDate(date)} is beyond the forecast`}
            text={`This shows the next seven days. Check again from ${formatDate(addDays(date, 1 - FORECAST_DAY_COUNT))}.`}
          />
        )}
      <CurrentCard
        blocks={blocks}
        today={today}
        exposure={exposure}
        onRetry={retry}
      />
      <DayPicker
        days={days}
        selectedDate={day.date}
        points={blocks.forecast.data?.items ?? []}
        onSelect={setChosenDate}
      />
      <CautionsCard blocks={blocks} day={day} exposure={exposure} />
      <DayCharts
        blocks={blocks}
        day={day}
        exposure={exposure}
        onRetry={retry}
      />
      {blocks.tide.data && (
        <TideTable
          tide={blocks.tide.data}
          days={days}
          selectedDate={day.date}
        />
      )}
      <Credits credits={listCredits(blocks)} />
    </>
  );
});
