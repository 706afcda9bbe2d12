import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import type { HazardReport } from '../../../api/generated';
import { Card, CardHeader } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import type { IconName } from '../../../components/Icon';
import { IconDisc } from '../../../components/IconDisc';
import { Text } from '../../../components/Text';
import { TextLink } from '../../../components/TextLink';
import { GUIDE_LINKS, type GuideLink } from '../../../domain/guideLinks';
import {
  getReportRank,
  getReportTitle,
  isAlertRank,
  normaliseReportType,
  type ReportType,
} from '../../../domain/hazardReports';
import type { Zone } from '../../../domain/localTime';
import { formatTimeAndDay } from '../../../domain/timeLabels';
import { useClockValue } from '../../../hooks/useClockValue';
import { spacing } from '../../../theme';
import { ReportPhoto } from './ReportPhoto';

interface ReportGuidance {
  icon: IconName;
  guideLink: GuideLink;
  linkTitle: string;
}

const GUIDANCE: Record<ReportType, ReportGuidance> = {
  closure: {
    icon: 'cancel',
    guideLink: GUIDE_LINKS.closure,
    linkTitle: 'Flags and signs',
  },
  rip: {
    icon: 'waves',
    guideLink: GUIDE_LINKS.rips,
    linkTitle: 'How to escape a rip',
  },
  shark: {
    icon: 'shark-fin-outline',
    guideLink: GUIDE_LINKS.sharks,
    linkTitle: 'Shark safety',
  },
  stinger: {
    icon: 'jellyfish-outline',
    guideLink: GUIDE_LINKS.stingers,
    linkTitle: 'How to treat a sting',
  },
  other: {
    icon: 'alert-outline',
    guideLink: GUIDE_LINKS.beforeSwimming,
    linkTitle: 'Lifeguard tips',
  },
};

interface Props {
  report: HazardReport;
  zone: Zone;
}

export const ReportCard = observer(function ReportCard({
  report,
  zone,
}: Props) {
  const navigation = useNavigation();
  const { icon, guideLink, linkTitle } =
    GUIDANCE[normaliseReportType(report.type)];
  const rank = getReportRank(report);
  const title = getReportTitle(report);
  const times = useClockValue((nowMs) => ({
    reported: formatTimeAndDay(zone, Date.parse(report.reportedAt), nowMs),
    expires:
      report.expiresAt &&
      formatTimeAndDay(zone, Date.parse(report.expiresAt), nowMs),
  }));

  return (
    <Card testID="hazard-report" style={styles.card}>
      <IconDisc
        icon={icon}
        size={40}
        {...(isAlertRank(rank) && { color: 'danger', fill: 'dangerFill' })}
      />
      <View style={styles.body}>
        <CardHeader title={title}>
          <Text variant="caption" color="textSecondary">
            {times.reported}
          </Text>
        </CardHeader>
        {rank === 'major' && (
          <View style={styles.chipRow}>
            <Chip
              title="Major hazard"
              icon="alert"
              color="danger"
              fill="dangerFill"
            />
          </View>
        )}
        {report.note !== '' && <Text>{report.note}</Text>}
        {times.expires !== null && (
          <Text variant="caption" color="textSecondary">
            Until {times.expires}
          </Text>
        )}
        {report.photoUrl !== null && (
          <ReportPhoto path={report.photoUrl} title={title} />
        )}
        <TextLink
          title={linkTitle}
          onPress={() => navigation.navigate('Article', guideLink)}
        />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start' },
  body: { flex: 1, gap: spacing.xs },
  chipRow: { flexDirection: 'row' },
});
