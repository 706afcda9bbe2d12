import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, CardHeader } from '../../../components/Card';
import { IconDisc } from '../../../components/IconDisc';
import { Text } from '../../../components/Text';
import { listFacilities } from '../../../domain/beachFeatures';
import { spacing } from '../../../theme';
import { MissingInformation } from './MissingInformation';

interface Props {
  /** Null means unknown, which is not the same as none. */
  facilityNames: readonly string[] | null;
}

export function FacilitiesCard({ facilityNames }: Props): JSX.Element {
  const facilities = listFacilities(facilityNames ?? []);
  return (
    <Card>
      <CardHeader title="Facilities" />
      {facilities.length === 0 ? (
        <MissingInformation
          icon="help-circle-outline"
          text={
            facilityNames === null
              ? "Facilities haven't been recorded for this beach. Bring water in case there is none."
              : 'No facilities are listed. Bring your own water and shade.'
          }
        />
      ) : (
        <View style={styles.grid}>
          {facilities.map(({ title, icon }) => (
            <View key={title} accessible style={styles.facility}>
              <IconDisc icon={icon} />
              <Text variant="label" style={styles.title}>
                {title}
              </Text>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    marginHorizontal: -spacing.sm,
  },
  facility: {
    minWidth: '25%',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 2,
  },
  title: { textAlign: 'center' },
});
