import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../../components/Text';
import { spacing, useTheme, type ColorRole } from '../../../../theme';

export const FAINT_OPACITY = 0.38;

interface Entry {
  title: string;
  color: ColorRole;
  shape: 'bar' | 'faintBar' | 'line' | 'dottedLine';
}

export function Legend({ entries }: { entries: Entry[] }): JSX.Element {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.legend}>
      {entries.map(({ title, color, shape }) => (
        <View key={title} style={styles.entry}>
          <View style={styles.swatch}>
            {Array.from(
              { length: shape === 'dottedLine' ? 4 : 1 },
              (_, index) => (
                <View
                  key={index}
                  style={[
                    shapeStyles[shape],
                    { backgroundColor: colors[color] },
                  ]}
                />
              ),
            )}
          </View>
          <Text variant="label" color="textSecondary" style={styles.title}>
            {title}
          </Text>
        </View>
      ))}
    </View>
  );
}

const shapeStyles = StyleSheet.create({
  bar: { width: 10, height: 10, borderRadius: 3 },
  faintBar: { width: 10, height: 10, borderRadius: 3, opacity: FAINT_OPACITY },
  line: { width: 14, height: 3, borderRadius: 2 },
  dottedLine: { width: 2, height: 2, borderRadius: 1 },
});

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  entry: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
  },
  swatch: { flexDirection: 'row', gap: 2 },
  title: { flexShrink: 1 },
});
