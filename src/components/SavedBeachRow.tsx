import { StackActions, useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatArea } from '../domain/beach';
import { useStores } from '../hooks/useStores';
import type { SavedRow } from '../stores/SavedStatusStore';
import { spacing } from '../theme';
import { BeachRow, type BeachRowProps, type DescribedNode } from './BeachRow';
import { TouchableCard } from './Card';
import { Chip } from './Chip';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const FOLLOWED_MARKER: DescribedNode = {
  node: <Icon name="bell" color="primary" size={17} />,
  description: 'Following',
};

const MISSING_STATUSES = {
  unlisted: { icon: 'map-marker-question-outline', title: 'No longer listed' },
  loading: { icon: 'timer-sand', title: 'Checking patrols and hazards' },
  unknown: { icon: 'help-circle-outline', title: 'Status unknown' },
} satisfies Record<string, { icon: IconName; title: string }>;

interface Props extends Pick<
  BeachRowProps,
  'disabled' | 'accessibilityActions' | 'onAccessibilityAction'
> {
  row: SavedRow;
}

/** A saved beach with no recent status: it keeps its name and claims nothing. */
const RowWithoutStatus = observer(function RowWithoutStatus({
  row: { savedBeach, isUnlisted },
  ...touchableProps
}: Props) {
  const navigation = useNavigation();
  const { isLoading } = useStores().saved.statuses.resource;
  const { beachId, name, followed } = savedBeach;
  const area = formatArea(savedBeach);
  const marker = followed ? FOLLOWED_MARKER : null;
  const listedKind = isLoading ? 'loading' : 'unknown';
  const status = MISSING_STATUSES[isUnlisted ? 'unlisted' : listedKind];

  return (
    <TouchableCard
      {...touchableProps}
      testID="beach-row"
      label={[name, area, status.title, marker?.description]
        .filter(Boolean)
        .join('. ')}
      onPress={() =>
        navigation.dispatch(StackActions.push('BeachDetail', { beachId }))
      }
      style={styles.card}
    >
      <View style={styles.nameLine}>
        <Text variant="heading" style={styles.name}>
          {name}
        </Text>
        {marker?.node}
      </View>
      <Text variant="caption" color="textSecondary">
        {area}
      </Text>
      <View style={styles.statusLine}>
        <Chip {...status} />
      </View>
    </TouchableCard>
  );
});

export function SavedBeachRow({ row, ...touchableProps }: Props): JSX.Element {
  const { savedBeach, snapshot } = row;
  if (snapshot === null) {
    return <RowWithoutStatus {...touchableProps} row={row} />;
  }
  return (
    <BeachRow
      {...touchableProps}
      beach={snapshot.data}
      subtitle={formatArea(snapshot.data)}
      marker={savedBeach.followed ? FOLLOWED_MARKER : undefined}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.md },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  name: { flexShrink: 1 },
  statusLine: { flexDirection: 'row', marginTop: 6 },
});
