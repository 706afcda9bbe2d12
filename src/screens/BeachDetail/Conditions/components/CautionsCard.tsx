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
  formatCautionAdvice,
  formatCautionsHeading,
  formatCautionTitle,
} from '../../../../domain/conditions/cautionLabels';
import {
  checkCautions,
  type CautionKind,
  type Exposure,
} from '../../../../domain/conditions/cautions';
import type { Day } from '../../../../domain/conditions/day';
import { bindUnits } from '../../../../domain/conditions/wording';
import { MIN_TOUCH_SIZE, radius, spacing, useTheme } from '../../../../theme';
import { UpdateTime } from './UpdateTime';

interface Topic {
  icon: IconName;
  articleId: string;
}

const TOPICS: Record<CautionKind, Topic> = {
  thunderstorm: { icon: 'weather-lightning', articleId: 'waves-and-weather' },
  largeWaves: { icon: 'waves', articleId: 'waves-and-weather' },
  strongWind: { icon: 'weather-windy', articleId: 'waves-and-weather' },
  offshoreWind: { icon: 'windsock', articleId: 'waves-and-weather' },
  lowTide: { icon: 'waves-arrow-up', articleId: 'rip-currents' },
  sun: { icon: 'weather-sunny-alert', articleId: 'sun-and-children' },
};

interface RowProps extends Topic {
  title: string;
  advice: string;
}

function CautionRow({ icon, articleId, title, advice }: RowProps): JSX.Element {
  const navigation = useNavigation();
  return (
    <Touchable
      label={`${title}. ${advice}`}
      accessibilityHint="Opens the safety guide"
      onPress={() => navigation.navigate('Article', { articleId })}
      style={styles.row}
    >
      <IconDisc icon={icon} size={40} color="notice" fill="noticeFill" />
      <View style={styles.text}>
        <Text variant="bodyStrong">{bindUnits(title)}</Text>
        <Text variant="caption" color="textSecondary">
          {bindUnits(advice)}
        </Text>
      </View>
      <View style={styles.chevron}>
        <Icon name="chevron-right" color="textSecondary" />
      </View>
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
          title={formatCautionTitle(caution, day)}
          advice={formatCautionAdvice(caution)}
        />
      ))}
      {cautions.length === 0 && (
        <CautionRow
          icon="swim"
          articleId="lifeguard-tips"
          title="Check the water when you arrive"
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
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
  chevron: { marginHorizontal: -spacing.sm + 2 },
  unchecked: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.control,
  },
});
