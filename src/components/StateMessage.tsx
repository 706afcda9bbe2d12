import type { JSX, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TimeOfDay } from '../domain/timeOfDay';
import { useIsWindowShort } from '../hooks/useIsWindowShort';
import { radius, spacing, useTheme } from '../theme';
import { BeachScene } from './BeachScene/BeachScene';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  icon: IconName;
  title: string;
  text?: string;
  timeOfDay?: TimeOfDay;
  /** A smaller picture, for a state that shares its screen with content. */
  isCompact?: boolean;
}

/** An empty, denied, offline or failed state. `children` are its buttons. */
export function StateMessage({
  icon,
  title,
  text,
  timeOfDay = 'dusk',
  isCompact = false,
  children,
}: Props): JSX.Element {
  const { cardShadow } = useTheme();
  const isPictureSmall = useIsWindowShort() || isCompact;
  const size = isPictureSmall ? 124 : 188;

  return (
    <View style={[styles.message, !isCompact && styles.fullScreen]}>
      <View style={styles.illustration}>
        <View style={[styles.scene, { width: size, height: size }]}>
          <BeachScene seed={icon} timeOfDay={timeOfDay} />
        </View>
        <View style={[styles.badge, cardShadow]}>
          <IconDisc
            icon={icon}
            size={isPictureSmall ? 48 : 58}
            fill="surface"
          />
        </View>
      </View>
      <View style={styles.text} aria-live="polite">
        <Text variant="title" role="heading" style={styles.centered}>
          {title}
        </Text>
        {text !== undefined && (
          <Text color="textSecondary" style={styles.centered}>
            {text}
          </Text>
        )}
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { padding: spacing.lg, gap: spacing.lg },
  fullScreen: { flexGrow: 1, justifyContent: 'center' },
  illustration: { alignItems: 'center' },
  scene: { borderRadius: radius.pill, overflow: 'hidden' },
  badge: { marginTop: -28, borderRadius: radius.pill },
  text: { gap: spacing.sm },
  centered: { textAlign: 'center' },
  actions: { gap: spacing.md, marginTop: spacing.xs },
});
