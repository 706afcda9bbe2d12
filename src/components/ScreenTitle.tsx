import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  /** A control opposite the title. */
  children?: ReactNode;
}

export function ScreenTitle({ title, subtitle, children }: Props): JSX.Element {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <Text variant="display" role="heading" maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  text: { flex: 1 },
});
