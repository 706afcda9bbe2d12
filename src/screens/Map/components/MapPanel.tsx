import type { JSX, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { spacing, useTheme } from '../../../theme';
import { floatingStyle } from './floatingStyle';

interface Props extends PropsWithChildren {
  title: string;
  subtitle: string;
  onClose(): void;
}

/** A sheet that is not modal, so the map above it still takes gestures. */
export function MapPanel({
  title,
  subtitle,
  onClose,
  children,
}: Props): JSX.Element {
  const backgroundColor = useTheme().colors.backgroundTop;
  return (
    <View
      onAccessibilityEscape={onClose}
      style={[styles.panel, floatingStyle, { backgroundColor }]}
    >
      <View style={styles.header}>
        <View aria-live="polite" style={styles.text}>
          <Text variant="title" role="heading" maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          <Text
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={1.4}
          >
            {subtitle}
          </Text>
        </View>
        <IconButton icon="close" label="Close list" onPress={onClose} />
      </View>
      {children}
    </View>
  );
}

/** The `contentContainerStyle` of a panel's scroll view or list. */
export const { content: panelContentStyle } = StyleSheet.create({
  content: { padding: spacing.lg, paddingTop: spacing.xs, gap: spacing.md },
});

const styles = StyleSheet.create({
  panel: { flexShrink: 1, borderTopLeftRadius: 22, borderTopRightRadius: 22 },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  text: { flex: 1, paddingTop: spacing.sm },
});
