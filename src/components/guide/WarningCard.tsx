import type { JSX, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useTheme } from '../../theme';
import { Icon } from '../Icon';

/** `children` are texts in the `danger` colour. */
export function WarningCard({ children }: PropsWithChildren): JSX.Element {
  const backgroundColor = useTheme().colors.dangerFill;
  return (
    <View style={[styles.card, { backgroundColor }]}>
      <Icon name="alert-circle-outline" size={22} color="danger" />
      <View style={styles.body}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
  },
  body: { flex: 1, gap: spacing.sm },
});
