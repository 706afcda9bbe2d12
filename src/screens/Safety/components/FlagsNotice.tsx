import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { PatrolFlagPair } from '../../../components/PatrolFlagPair';
import { Text } from '../../../components/Text';
import { useIsNarrowerThan } from '../../../hooks/useIsNarrowerThan';
import { useNativeComponents } from '../../../hooks/useNativeComponents';
import { brandColors, radius, spacing } from '../../../theme';

const GRADIENT = ['#FFF1C7', '#FFDB70'] as const;

export function FlagsNotice(): JSX.Element {
  const { Gradient } = useNativeComponents();
  const isNarrow = useIsNarrowerThan('compact');
  const { onYellow } = brandColors;
  return (
    <View accessible style={[styles.notice, !isNarrow && styles.row]}>
      <Gradient colors={GRADIENT} direction="diagonal" />
      <PatrolFlagPair size={64} poleColor={onYellow} />
      <View style={styles.body}>
        <Text variant="heading" color={onYellow}>
          Swim between the red and yellow flags
        </Text>
        <Text variant="caption" color={onYellow}>
          Always choose a patrolled beach.
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: GRADIENT[0],
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  body: { flexShrink: 1, gap: 2 },
});
