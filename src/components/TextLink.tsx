import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  icon?: IconName;
  onPress(): void;
}

export function TextLink({
  title,
  icon = 'chevron-right',
  onPress,
}: Props): JSX.Element {
  return (
    <Touchable label={title} onPress={onPress} style={styles.link}>
      <Text variant="bodyStrong" color="primary" style={styles.title}>
        {title}
      </Text>
      <Icon name={icon} color="primary" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    // The margin keeps the full touch target from spreading the layout.
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -spacing.sm,
  },
  title: { flexShrink: 1 },
});
