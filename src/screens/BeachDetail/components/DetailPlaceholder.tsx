import type { JSX } from 'react';
import type { ApiFailure } from '../../../api/ApiError';
import { Card } from '../../../components/Card';
import { FailureMessage } from '../../../components/FailureMessage';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';

interface Props {
  failure: ApiFailure | null;
  onRetry(): void;
}

/** Stands in for the detail while it loads, or when it cannot. */
export function DetailPlaceholder({ failure, onRetry }: Props): JSX.Element {
  if (failure !== null) {
    return (
      <FailureMessage
        isCompact
        failure={failure}
        subject="this beach's details"
        onRetry={onRetry}
      />
    );
  }
  return (
    <Skeleton label="Loading beach details">
      {[96, 44].map((height) => (
        <Card key={height}>
          <SkeletonBlock width="45%" height={18} />
          <SkeletonBlock height={height} />
          <SkeletonBlock width="70%" />
        </Card>
      ))}
    </Skeleton>
  );
}
