import { useIsFocused } from '@react-navigation/native';
import type { JSX, PropsWithChildren } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useNativeComponents } from '../hooks/useNativeComponents';
import { spacing, useTheme } from '../theme';

interface Props extends PropsWithChildren {
  /**
   * What lies under the status bar. By default the content starts below it.
   * With `header` or `content` the children must leave room for it themselves.
   */
  statusBarBackdrop?: 'background' | 'header' | 'content';
}

function FocusedStatusBar({
  isLight,
}: {
  isLight: boolean;
}): JSX.Element | null {
  return useIsFocused() ? (
    <StatusBar barStyle={isLight ? 'light-content' : 'dark-content'} />
  ) : null;
}

export function Screen({
  statusBarBackdrop = 'background',
  children,
}: Props): JSX.Element {
  const { Gradient } = useNativeComponents();
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const paddingTop = statusBarBackdrop === 'background' ? insets.top : 0;

  return (
    <View style={styles.fill}>
      <Gradient colors={[colors.backgroundTop, colors.backgroundBottom]} />
      <FocusedStatusBar isLight={isDark || statusBarBackdrop === 'header'} />
      <View style={[styles.fill, { paddingTop }]}>{children}</View>
    </View>
  );
}

/** The `contentContainerStyle` of a screen's scroll view or list. */
export const { content: screenContentStyle } = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 640,
    alignSelf: 'center',
    padding: spacing.lg,
    gap: spacing.md,
  },
});

const styles = StyleSheet.create({ fill: { flex: 1 } });
