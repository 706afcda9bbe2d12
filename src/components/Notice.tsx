import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextLink } from './TextLink';

interface Props {
  icon: IconName;
  title: string;
  text?: string;
  action?: { title: string; icon?: IconName; onPress(): void };
}

export function Notice({ icon, title, text, action }: Props): JSX.Element {
  const { colors } = useTheme();
  return (
    <View
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors.noticeFill }]}
    >
      <Icon name={icon} color="notice" />
      <View style={styles.body}>
        <View accessible>
          <Text variant="captionStrong" color="notice">
            {title}
          </Text>
          {text !== undefined && (
            <Text variant="caption" color="notice">
              {text}
            </Text>
          )}
        </View>
        {action && <TextLink {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
  },
  body: { flex: 1, gap: spacing.xs },
});
