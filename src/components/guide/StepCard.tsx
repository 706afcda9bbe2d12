import type { JSX, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Card } from '../Card';
import { IconDisc } from '../IconDisc';
import { Text } from '../Text';

interface Props extends PropsWithChildren {
  stepNumber: number;
}

export function StepCard({ stepNumber, children }: Props): JSX.Element {
  return (
    <Card style={styles.card}>
      <IconDisc
        size={34}
        icon={
          <Text variant="heading" color="primary" maxFontSizeMultiplier={1.4}>
            {stepNumber}
          </Text>
        }
      />
      <View style={styles.body}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  body: { flex: 1, gap: 2, paddingTop: spacing.xs },
});
