import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import type { ListedBeach } from '../domain/beach';
import { spacing } from '../theme';
import { Text } from './Text';

interface Props {
  beaches: readonly Pick<ListedBeach, 'patrolSource'>[];
}

/** The line under a list, which names who published its patrol times. */
export function SourceLine({ beaches }: Props): JSX.Element | null {
  const sources = new Set(beaches.flatMap((beach) => beach.patrolSource ?? []));
  if (sources.size === 0) {
    return null;
  }
  return (
    <Text variant="label" color="textSecondary" style={styles.line}>
      Patrol times: {[...sources].join(', ')}. Check the flags and signs when
      you arrive.
    </Text>
  );
}

const styles = StyleSheet.create({
  line: { textAlign: 'center', padding: spacing.sm },
});
