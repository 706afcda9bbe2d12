import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../../components/Card';
import { Skeleton, SkeletonBlock } from '../../../../components/Skeleton';
import { FORECAST_DAY_COUNT } from '../../../../domain/conditions/day';
import { radius, spacing } from '../../../../theme';

export function ConditionsSkeleton(): JSX.Element {
  return (
    <Skeleton label="Loading conditions">
      <Card>
        <View style={styles.row}>
          <SkeletonBlock width={56} height={56} borderRadius={radius.pill} />
          <View style={styles.lines}>
            <SkeletonBlock width="55%" height={20} />
            <SkeletonBlock width="80%" />
          </View>
        </View>
        <SkeletonBlock height={60} />
      </Card>
      <View style={styles.days}>
        {Array.from({ length: FORECAST_DAY_COUNT }, (_, index) => (
          <SkeletonBlock
            key={index}
            width="13%"
            height={112}
            borderRadius={radius.control}
          />
        ))}
      </View>
      {[88, 160].map((height) => (
        <Card key={height}>
          <SkeletonBlock width="45%" height={18} />
          <SkeletonBlock height={height} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
  days: { flexDirection: 'row', justifyContent: 'space-between' },
});
