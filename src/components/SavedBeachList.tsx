import type { JSX } from 'react';
import { Text } from './Text';

/** The saved beaches as last fetched, for a screen that is offline. */
export function SavedBeachList(): JSX.Element {
  return (
    <Text variant="caption" color="textSecondary">
      Beaches that you save are listed here when you're offline.
    </Text>
  );
}
