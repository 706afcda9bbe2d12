import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import type { HazardReport } from '../../../api/generated';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { BeachSummary } from '../../../domain/beach';
import {
  getHighestRank,
  getReportRank,
  getReportTitle,
  isAlertRank,
  listActiveReports,
} from '../../../domain/hazardReports';
import { formatTimeAndDay } from '../../../domain/timeLabels';
import { useClockValue } from '../../../hooks/useClockValue';
import { brandColors, spacing } from '../../../theme';

interface Props {
  beach: BeachSummary;
  /** The reports whose text has arrived. */
  reports: readonly HazardReport[];
  onPress(): void;
}

interface BannerText {
  title: string;
  text: string | null;
}

function describeAlert(
  beach: BeachSummary,
  reports: readonly HazardReport[],
  nowMs: number,
): BannerText | null {
  const rank = getHighestRank(beach.activeReports, nowMs);
  if (!isAlertRank(rank)) {
    return null;
  }
  const title =
    rank === 'closure'
      ? 'Beach closed. Do not enter the water.'
      : 'Major hazard. Follow patrol advice.';
  const report = listActiveReports(reports, nowMs).find(
    (each) => getReportRank(each) === rank,
  );
  if (!report) {
    return { title, text: null };
  }
  const time = formatTimeAndDay(
    beach.zone,
    Date.parse(report.reportedAt),
    nowMs,
  );
  const note = report.note.replace(/\.$/, '') || getReportTitle(report);
  return { title, text: `${note} · reported ${time}` };
}

/** The red banner of an active closure or major hazard. */
export const AlertBanner = observer(function AlertBanner({
  beach,
  reports,
  onPress,
}: Props) {
  const alert = useClockValue((nowMs) => describeAlert(beach, reports, nowMs));
  if (alert === null) {
    return null;
  }
  return (
    <Touchable
      testID="alert-banner"
      label={[alert.title, alert.text].filter(Boolean).join(' ')}
      accessibilityHint="Shows the hazard reports"
      onPress={onPress}
      style={styles.banner}
    >
      <Icon name="alert-octagon" size={24} color={brandColors.onHeader} />
      <View style={styles.text}>
        <Text variant="bodyStrong" color={brandColors.onHeader}>
          {alert.title}
        </Text>
        {alert.text !== null && (
          <Text variant="caption" color={brandColors.onHeader}>
            {alert.text}
          </Text>
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: brandColors.closure,
  },
  text: { flex: 1 },
});
