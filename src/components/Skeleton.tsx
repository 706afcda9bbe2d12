import { useEffect, useState, type JSX, type PropsWithChildren } from 'react';
import { Animated, StyleSheet, View, type DimensionValue } from 'react-native';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { radius, spacing, useTheme } from '../theme';
import { Card } from './Card';

interface SkeletonProps extends PropsWithChildren {
  /** What a screen reader says, such as "Loading beaches". */
  label: string;
}

/** Pulses the `SkeletonBlock`s that stand for content while it loads. */
export function Skeleton({ label, children }: SkeletonProps): JSX.Element {
  const [opacity] = useState(() => new Animated.Value(1));
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (isMotionReduced) {
      return undefined;
    }
    const fadeTo = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, {
        toValue,
        duration: 800,
        useNativeDriver: true,
      });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.55), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity, isMotionReduced]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={[styles.stack, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}

interface BlockProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height = 14,
  borderRadius = radius.card,
}: BlockProps): JSX.Element {
  const backgroundColor = useTheme().colors.track;
  return <View style={{ width, height, borderRadius, backgroundColor }} />;
}

/** Stands for `rowCount` `BeachRow`s. */
export function SkeletonRows({
  rowCount,
}: {
  rowCount: number;
}): JSX.Element[] {
  return Array.from({ length: rowCount }, (_, index) => (
    <Card key={index} style={styles.row}>
      <View style={styles.lines}>
        <SkeletonBlock width="62%" height={17} />
        <SkeletonBlock width="40%" height={12} />
        <SkeletonBlock width="52%" height={22} />
      </View>
      <SkeletonBlock width={46} height={46} borderRadius={radius.pill} />
    </Card>
  ));
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  lines: { flex: 1, gap: spacing.sm },
});
