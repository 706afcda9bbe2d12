import type { JSX, ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { radius, spacing, useTheme } from '../theme';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

function useCardStyle(): StyleProp<ViewStyle> {
  const { colors, cardShadow } = useTheme();
  return [styles.card, cardShadow, { backgroundColor: colors.surface }];
}

export function Card({ style, ...props }: ViewProps): JSX.Element {
  return <View {...props} style={[useCardStyle(), style]} />;
}

export function TouchableCard({
  style,
  ...props
}: TouchableProps): JSX.Element {
  return <Touchable {...props} style={[useCardStyle(), style]} />;
}

interface CardHeaderProps {
  title: string;
  /** Shown opposite the title, or under it when the row is too narrow. */
  children?: ReactNode;
}

export function CardHeader({ title, children }: CardHeaderProps): JSX.Element {
  return (
    <View style={styles.header}>
      <Text variant="heading" role="heading" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, padding: spacing.lg, gap: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  title: { flexShrink: 1 },
});
