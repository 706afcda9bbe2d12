import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useColor, type Color } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  title: string;
  /** An icon's name, or a drawing. */
  icon?: IconName | JSX.Element;
  color?: Color;
  fill?: Color;
}

export function Chip({
  title,
  icon,
  color = 'textSecondary',
  fill = 'neutralFill',
}: Props): JSX.Element {
  return (
    <View style={[styles.chip, { backgroundColor: useColor(fill) }]}>
      {typeof icon === 'string' ? (
        <Icon name={icon} size={15} color={color} />
      ) : (
        icon
      )}
      <Text variant="labelStrong" color={color} style={styles.title}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 9,
    paddingVertical: spacing.xs + 1,
    borderRadius: radius.card,
  },
  title: { flexShrink: 1 },
});
