import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AlertLimitsSheet } from '../../../components/AlertLimitsSheet';
import { Icon } from '../../../components/Icon';
import { SourceLine } from '../../../components/SourceLine';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useDeviceTimeLabel } from '../../../hooks/useDeviceTimeLabel';
import { useStores } from '../../../hooks/useStores';
import { radius, spacing, useTheme } from '../../../theme';

function useAlertSummary(): { title: string; text: string } {
  const { core, saved } = useStores();
  const { list, alerts, followSync } = saved;
  const checkTime = useDeviceTimeLabel(alerts.checkedAtMs);
  const unsyncedNames = list.followedBeaches
    .filter(({ lastSyncedFollow }) => !lastSyncedFollow)
    .map(({ name }) => name);
  const isSyncDelayed = core.connectivity.isOffline || followSync.hasFailed;

  if (!list.hasFollows) {
    return {
      title: 'Get closure alerts',
      text: 'Open a beach and tap the bell to follow it.',
    };
  }
  return {
    title:
      checkTime === null
        ? 'Alerts not checked yet'
        : `Alerts last checked at ${checkTime}`,
    text:
      unsyncedNames.length > 0 && isSyncDelayed
        ? `Alerts for ${unsyncedNames.join(', ')} start once Flagside reconnects.`
        : 'They can be late while Flagside is closed.',
  };
}

export const SavedFooter = observer(function SavedFooter() {
  const { rows } = useStores().saved.statuses;
  const { colors } = useTheme();
  const { title, text } = useAlertSummary();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View style={styles.footer}>
      <Touchable
        label={`${title}. ${text}`}
        accessibilityHint="Explains how alerts work"
        onPress={() => setIsSheetOpen(true)}
        style={[styles.summary, { backgroundColor: colors.primaryTint }]}
      >
        <Icon name="bell-outline" color="primary" />
        <View style={styles.text}>
          <Text variant="captionStrong" color="primary">
            {title}
          </Text>
          <Text variant="caption" color="primary">
            {text}
          </Text>
        </View>
        <Icon name="chevron-right" color="primary" />
      </Touchable>
      <View>
        <Text variant="label" color="textSecondary" style={styles.hint}>
          Swipe a beach left to remove it.
        </Text>
        <SourceLine beaches={rows.flatMap((row) => row.snapshot?.data ?? [])} />
      </View>
      {isSheetOpen && (
        <AlertLimitsSheet
          title="How alerts work"
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  footer: { gap: spacing.lg },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
  },
  text: { flex: 1 },
  hint: { textAlign: 'center' },
});
