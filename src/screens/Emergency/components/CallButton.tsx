import type { JSX } from 'react';
import { StyleSheet, Text as NativeText, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useExternalActions } from '../../../hooks/useExternalActions';
import { brandColors, radius, spacing } from '../../../theme';

export function CallButton(): JSX.Element {
  const { openUrl } = useExternalActions();
  return (
    <View style={styles.stack}>
      <Touchable
        label="Call 000"
        onPress={() =>
          openUrl('tel:000', "Couldn't start the call. Dial 000 on a phone.")
        }
        style={styles.button}
      >
        <Icon name="phone" size={32} color={brandColors.onHeader} />
        <Text
          variant="display"
          color={brandColors.onHeader}
          maxFontSizeMultiplier={1.4}
        >
          Call 000
        </Text>
      </Touchable>
      <Text style={styles.centered}>
        Water rescue? Ask for{' '}
        <NativeText style={styles.strong}>Police</NativeText>.{'\n'}
        Hurt or sick? Ask for{' '}
        <NativeText style={styles.strong}>Ambulance</NativeText>.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  button: {
    minHeight: 76,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: spacing.md,
    padding: spacing.sm,
    borderRadius: radius.feature,
    backgroundColor: brandColors.closure,
  },
  strong: { fontWeight: '700' },
  centered: { textAlign: 'center' },
});
