import { useNavigation } from '@react-navigation/native';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { BeachSummary } from '../../../domain/beach';
import { buildShareText } from '../../../domain/shareText';
import { useExternalActions } from '../../../hooks/useExternalActions';
import { useCore } from '../../../hooks/useStores';
import { radius, spacing, useTheme } from '../../../theme';

export function BeachFooter({ beach }: { beach: BeachSummary }): JSX.Element {
  const { colors } = useTheme();
  const { clock } = useCore();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { openDirections, shareText } = useExternalActions();
  const footerStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    paddingBottom: Math.max(insets.bottom, spacing.md),
  };

  return (
    <View style={[styles.footer, footerStyle]}>
      <Button
        title="Directions"
        icon="directions"
        maxFontSizeMultiplier={1.4}
        onPress={() => openDirections(beach)}
        style={styles.directions}
      />
      <IconButton
        icon="share-variant-outline"
        label="Share"
        onPress={() => shareText(buildShareText(beach, clock.nowMs))}
        style={[styles.square, { backgroundColor: colors.primaryTint }]}
      />
      <Touchable
        label="Emergency"
        onPress={() => navigation.navigate('Emergency')}
        style={[styles.square, { backgroundColor: colors.dangerFill }]}
      >
        <Icon name="phone" color="danger" />
        <Text variant="labelStrong" color="danger" allowFontScaling={false}>
          000
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
  directions: { flexGrow: 1, paddingHorizontal: spacing.xs },
  square: {
    width: 50,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
});
