import type { JSX } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import {
  brandColors,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
  useTheme,
  type Color,
} from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Variant = 'primary' | 'outline' | 'accent' | 'danger';

interface Props {
  title: string;
  /** What a screen reader says, when `title` needs its context. */
  label?: string;
  icon?: IconName;
  variant?: Variant;
  /** Limits the growth of `title` where the button must share its row. */
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

const CONTENT_COLORS: Record<Variant, Color> = {
  primary: 'onPrimary',
  outline: 'primary',
  accent: brandColors.onYellow,
  danger: brandColors.onHeader,
};

export function Button({
  title,
  label = title,
  icon,
  variant = 'primary',
  maxFontSizeMultiplier = 2,
  style,
  onPress,
}: Props): JSX.Element {
  const { colors } = useTheme();
  const variantStyles: Record<Variant, StyleProp<ViewStyle>> = {
    primary: { backgroundColor: colors.primary },
    outline: [styles.outline, { borderColor: colors.primary }],
    accent: styles.accent,
    danger: styles.danger,
  };
  const color = CONTENT_COLORS[variant];

  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.button, variantStyles[variant], style]}
    >
      {icon && <Icon name={icon} color={color} />}
      <Text
        variant="bodyStrong"
        color={color}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.title}
      >
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
  outline: { borderWidth: 1.5 },
  accent: {
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: radius.pill,
    backgroundColor: brandColors.flagYellow,
  },
  danger: { backgroundColor: brandColors.closure },
  title: { flexShrink: 1, textAlign: 'center' },
});
