import { useNavigation } from '@react-navigation/native';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, CardHeader } from '../../../../components/Card';
import { Icon, type IconName } from '../../../../components/Icon';
import { IconDisc } from '../../../../components/IconDisc';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import type { ConditionsBlocks } from '../../../../domain/conditions/blocks';
import {
  describeUncheckedKinds,
  formatCautionsHeading,
  getCautionLabels,
  type CautionLabels,
} from '../../../../domain/conditions/cautionLabels';
import {
  checkCautions,
  type CautionKind,
  type Exposure,
} from '../../../../domain/conditions/cautions';
import type { Day } from '../../../../domain/conditions/day';
import { bindUnits } from '../../../../domain/conditions/wording';
import { GUIDE_LINKS, type GuideLink } from '../../../../domain/guideLinks';
import { radius, spacing, useTheme } from '../../../../theme';
import { UpdateTime } from './UpdateTime';

interface Topic {
  icon: IconName;
  guideLink: GuideLink;
}

const TOPICS: Record<CautionKind, Topic> = {
  thunderstorm: {
    icon: 'weather-lightning',
    guideLink: GUIDE_LINKS.thunderstorm,
  },
  largeWaves: { icon: 'waves', guideLink: GUIDE_LINKS.roughSea },
  strongWind: { icon: 'weather-windy', guideLink: GUIDE_LINKS.roughSea },
  offshoreWind: { icon: 'windsock', guideLink: GUIDE_LINKS.offshoreWind },
  lowTide: { icon: 'waves-arrow-up', guideLink: GUIDE_LINKS.rips },
  sun: { icon: 'weather-sunny-alert', guideLink: GUIDE_LINKS.sun },
};

function CautionRow({
  icon,
  guideLink,
  title,
  hours,
  advice,
}: Topic & CautionLabels): JSX.Element {
  const navigation = useNavigation();
  const { colors } = useTheme();
  return (
    <Touchable
      label={`${title}. ${hours}. ${advice}`}
      accessibilityHint="Opens the safety guide"
      onPress={() => navigation.navigate('Article', guideLink)}
      style={[styles.caution, { borderColor: colors.border }]}
    >
      <View style={styles.row}>
        <View style={styles.heading}>
          <IconDisc icon={icon} size={40} color="notice" fill="noticeFill" />
          <View style={styles.titles}>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="captionStrong" color="notice">
              {bindUnits(hours)}
            </Text>
          </View>
        </View>
        <Icon name="chevron-right" color="textSecondary" />
      </View>
      <Text variant="caption" color="textSecondary">
        {bindUnits(advice)}
      </Text>
    </Touchable>
  );
}

interface Props {
  blocks: ConditionsBlocks;
  day: Day;
  exposure: Exposure;
}

export function CautionsCard({ blocks, day, exposure }: Props): JSX.Element {
  const { colors } = useTheme();
  const { cautions, uncheckedKinds } = checkCautions(blocks, day, exposure);

  return (
    <Card testID="card-cautions">
      <CardHeader title={formatCautionsHeading(day)} />
      <UpdateTime blocks={[blocks.forecast, blocks.swell]} day={day} />
      {cautions.map((caution) => (
        <CautionRow
          key={caution.kind}
          {...TOPICS[caution.kind]}
          {...getCautionLabels(caution, day)}
        />
      ))}
      {cautions.length === 0 && (
        <CautionRow
          icon="swim"
          guideLink={GUIDE_LINKS.beforeSwimming}
          title="Check the water first"
          hours="Every time you swim"
          advice="A forecast cannot show rips or other hazards. Swim only between the red and yellow flags."
        />
      )}
      {uncheckedKinds.length > 0 && (
        <View
          style={[styles.unchecked, { backgroundColor: colors.neutralFill }]}
        >
          <Icon name="help-circle-outline" size={18} color="textSecondary" />
          <Text variant="caption" style={styles.text}>
            {describeUncheckedKinds(uncheckedKinds)}
          </Text>
        </View>
      )}
      <Text variant="label" color="textSecondary">
        From the forecast, not official warnings. Follow the flags and signs at
        the beach.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  caution: {
    gap: spacing.sm - 2,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  // Large text moves the titles under the icon.
  heading: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  titles: { flexShrink: 1 },
  text: { flex: 1 },
  unchecked: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.control,
  },
});
