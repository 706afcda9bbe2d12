import type { JSX, PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE, radius, spacing, useTheme } from '../theme';
import { Touchable } from './Touchable';

interface Props extends PropsWithChildren {
  label: string;
  isOn: boolean;
  style?: StyleProp<ViewStyle>;
  onChange(isOn: boolean): void;
}

/** A switch whose visible label, `children`, is part of its touch target. */
export function Toggle({
  label,
  isOn,
  style,
  onChange,
  children,
}: Props): JSX.Element {
  const { colors } = useTheme();
  const backgroundColor = isOn ? colors.primary : colors.switchTrack;
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={[styles.row, style]}
    >
      {children}
      <View style={[styles.track, isOn && styles.trackOn, { backgroundColor }]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  track: { width: 48, padding: 3, borderRadius: radius.pill },
  trackOn: { alignItems: 'flex-end' },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radius.pill,
    backgroundColor: '#FFFFFF',
    boxShadow: '0 1px 2px rgba(0, 0, 0, 0.3)',
  },
});
