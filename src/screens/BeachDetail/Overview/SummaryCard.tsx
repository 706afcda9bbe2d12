import { useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, CardHeader } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { TextLink } from '../../../components/TextLink';
import type { DetailedBeach } from '../../../domain/beach';
import { spacing } from '../../../theme';
import { SourceNote } from '../components/SourceNote';
import { MissingInformation } from './MissingInformation';

const COLLAPSED_LINE_COUNT = 5;
/** A summary up to this length, with no sections, has nothing to collapse. */
const SHORT_SUMMARY_LENGTH = 240;

const SECTIONS = [
  { field: 'summarySwimming', title: 'Swimming', icon: 'swim' },
  { field: 'summarySurfing', title: 'Surfing', icon: 'surfing' },
  { field: 'summaryFishing', title: 'Fishing', icon: 'fish' },
] as const;

export function SummaryCard({ beach }: { beach: DetailedBeach }): JSX.Element {
  const [isExpanded, setIsExpanded] = useState(false);
  const { summary } = beach;
  const sections = SECTIONS.filter(({ field }) => beach[field]);
  const hasText = Boolean(summary) || sections.length > 0;
  const isCollapsible =
    summary !== null &&
    (sections.length > 0 || summary.length > SHORT_SUMMARY_LENGTH);
  const isCollapsed = isCollapsible && !isExpanded;

  return (
    <Card>
      <CardHeader title="About this beach" />
      {!hasText && (
        <MissingInformation
          icon="text-box-outline"
          text="No summary has been published yet. Read the signs at the beach entrance, and ask a lifeguard if one is on duty."
        />
      )}
      {summary !== null && (
        <Text numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>
          {summary}
        </Text>
      )}
      {!isCollapsed &&
        sections.map(({ field, title, icon }) => (
          <View key={field} style={styles.section}>
            <View style={styles.sectionTitle}>
              <Icon name={icon} color="primary" />
              <Text variant="bodyStrong" color="primary" role="heading">
                {title}
              </Text>
            </View>
            <Text>{beach[field]}</Text>
          </View>
        ))}
      {isCollapsible && (
        <TextLink
          title={isExpanded ? 'Show less' : 'Read more'}
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {hasText && (
        <SourceNote
          source={beach.summarySource}
          reviewedOn={beach.summaryReviewedOn}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { gap: 2 },
  sectionTitle: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
