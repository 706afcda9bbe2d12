import type { DetailedBeach } from '../../../domain/beach';

interface Props {
  /** The id that the screen was opened with, which keys its stores. */
  beachId: string;
  beach: DetailedBeach;
  onPress(): void;
}

export function ConditionsTeaser(_props: Props): null {
  return null;
}
