import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import { StepCard } from '../../../components/guide/StepCard';
import { WarningCard } from '../../../components/guide/WarningCard';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';

const STEPS = [
  {
    title: 'Do not rush in',
    text: 'Not even for your own child. Keep watching the person, and shout “Float!”',
  },
  {
    title: 'Get help',
    text: 'Alert lifeguards or surfers, and call 000. If there is no lifeguard, ask for Police.',
  },
  {
    title: 'Throw something that floats',
    text: 'Use a bodyboard, an esky (cool box) or a ball.',
  },
];

export function RescueSteps(): JSX.Element {
  return (
    <>
      <Text variant="title" role="heading" style={styles.heading}>
        Someone in trouble in the water
      </Text>
      {STEPS.map(({ title, text }, index) => (
        <StepCard key={title} stepNumber={index + 1}>
          <Text variant="heading">{title}</Text>
          <Text>{text}</Text>
        </StepCard>
      ))}
      <WarningCard>
        <Text variant="bodyStrong" color="danger">
          Never go in unless you take something that floats. If you cannot swim,
          stay out.
        </Text>
      </WarningCard>
    </>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: spacing.sm } });
