import type { BeachSummary, DetailedBeach } from '../../../domain/beach';
import type { LocalDate } from '../../../domain/localTime';

interface Props {
  /** The id that the screen was opened with, which keys its stores. */
  beachId: string;
  summary: BeachSummary;
  /** Null until the detail has loaded. */
  beach: DetailedBeach | null;
  /** The day of a Future patrol search. */
  date: LocalDate | undefined;
}

export function ConditionsTab(_props: Props): null {
  return null;
}
