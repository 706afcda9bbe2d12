import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/Button';
import { Skeleton, SkeletonBlock } from '../../../../components/Skeleton';
import type { MissingStatus } from '../../../../domain/conditions/blocks';
import { MIN_TOUCH_SIZE, spacing } from '../../../../theme';
import { MissingInformation } from '../../Overview/MissingInformation';

interface Props {
  status: MissingStatus;
  /** Such as "the wind forecast". */
  subject: string;
  onRetry(): void;
}

/** The body of a card whose block has no data. */
export function BlockFallback({
  status,
  subject,
  onRetry,
}: Props): JSX.Element {
  switch (status) {
    case 'loading':
      return (
        <Skeleton label={`Loading ${subject}`}>
          <SkeletonBlock height={MIN_TOUCH_SIZE} />
        </Skeleton>
      );
    case 'unavailable':
      return (
        <MissingInformation
          icon="map-marker-off-outline"
          text="Not available for this beach"
        />
      );
    case 'error':
      return (
        <View style={styles.row}>
          <View style={styles.message}>
            <MissingInformation
              icon="cloud-alert-outline"
              text={`Couldn't load ${subject}`}
            />
          </View>
          <Button
            title="Retry"
            label={`Retry ${subject}`}
            variant="outline"
            style={styles.button}
            onPress={onRetry}
          />
        </View>
      );
  }
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
  },
  message: { flexGrow: 1, flexBasis: 160 },
  button: { minHeight: MIN_TOUCH_SIZE },
});
