import type { JSX } from 'react';
import { Text } from '../../../components/Text';
import { formatDate, type LocalDate } from '../../../domain/localTime';

interface Props {
  source: string | null;
  reviewedOn?: LocalDate | null;
}

export function SourceNote({ source, reviewedOn }: Props): JSX.Element | null {
  const parts = [
    source && `Source: ${source}`,
    reviewedOn && `Reviewed ${formatDate(reviewedOn, 'D MMM YYYY')}`,
  ].filter(Boolean);
  return parts.length === 0 ? null : (
    <Text variant="label" color="textSecondary">
      {parts.join(' · ')}
    </Text>
  );
}
