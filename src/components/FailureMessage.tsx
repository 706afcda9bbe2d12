import type { JSX, PropsWithChildren } from 'react';
import type { ApiFailure } from '../api/ApiError';
import { Button } from './Button';
import { StateMessage } from './StateMessage';

interface Props extends PropsWithChildren {
  failure: ApiFailure;
  /** What could not be loaded, such as "beaches". */
  subject: string;
  isCompact?: boolean;
  onRetry(): void;
}

/** The state of a failed request with nothing older to show in its stead. */
export function FailureMessage({
  failure,
  subject,
  isCompact,
  onRetry,
  children,
}: Props): JSX.Element {
  const isOffline = failure === 'offline';
  return (
    <StateMessage
      icon={isOffline ? 'cloud-off-outline' : 'cloud-alert-outline'}
      timeOfDay={isOffline ? 'night' : 'dusk'}
      title={isOffline ? "You're offline" : `Couldn't load ${subject}`}
      text={
        isOffline
          ? `Reconnect to see ${subject}. The safety guide works without signal.`
          : 'Something went wrong at our end. Try again in a moment.'
      }
      isCompact={isCompact}
    >
      <Button title="Retry" icon="refresh" onPress={onRetry} />
      {children}
    </StateMessage>
  );
}
