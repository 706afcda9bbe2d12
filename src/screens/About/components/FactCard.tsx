import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, CardHeader } from '../../../components/Card';
import { IconDisc } from '../../../components/IconDisc';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';
import type { Fact } from '../aboutContent';

interface Props {
  title: string;
  facts: Fact[];
}

export function FactCard({ title, facts }: Props): JSX.Element {
  return (
    <Card>
      <CardHeader title={title} />
      {facts.map((fact) => (
        <View key={fact.title} accessible style={styles.row}>
          <IconDisc icon={fact.icon} size={36} />
          <View style={styles.body}>
            <Text variant="bodyStrong">{fact.title}</Text>
            <Text variant="caption" color="textSecondary">
              {fact.text}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  body: { flex: 1 },
});
