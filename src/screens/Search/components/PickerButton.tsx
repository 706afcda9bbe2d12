import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, radius, spacing, useTheme } from '../../../theme';

interface Props {
  icon: IconName;
  name: string;
  value: string;
  onPress(): void;
  onClear?(): void;
}

export function PickerButton({
  icon,
  name,
  value,
  onPress,
  onClear,
}: Props): JSX.Element {
  const { colors } = useTheme();
  return (
    <View style={[styles.frame, { backgroundColor: colors.primaryTint }]}>
      <Touchable
        label={`${name}: ${value}`}
        onPress={onPress}
        style={styles.button}
      >
        <Icon name={icon} color="primary" size={18} />
        <Text variant="bodyStrong" color="primary">
          {value}
        </Text>
      </Touchable>
      {onClear && (
        <IconButton
          icon="close"
          label={`Clear ${name.toLowerCase()}`}
          onPress={onClear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
  },
  button: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: spacing.md,
  },
});
