import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Sheet } from './Sheet';
import { Text } from './Text';

const POINTS: { icon: IconName; title: string; text: string }[] = [
  {
    icon: 'bell-ring-outline',
    title: 'Closures and major hazards',
    text: 'You get one alert when patrol staff report either at a beach you follow.',
  },
  {
    icon: 'clock-alert-outline',
    title: 'Alerts can be late',
    text: 'While Flagside is closed or you have no signal, an alert can be late or not arrive. Open the app before you swim.',
  },
  {
    icon: 'sign-caution',
    title: 'Check when you arrive',
    text: "No alert doesn't mean no hazard. Read the signs and swim between the red and yellow flags.",
  },
];

interface Props {
  title: string;
  onClose(): void;
}

/** Says what alerts cover, and that they cannot be relied on. */
export function AlertLimitsSheet({ title, onClose }: Props): JSX.Element {
  return (
    <Sheet title={title} onClose={onClose}>
      {POINTS.map((point) => (
        <View key={point.title} accessible style={styles.point}>
          <IconDisc icon={point.icon} />
          <View style={styles.text}>
            <Text variant="bodyStrong">{point.title}</Text>
            <Text color="textSecondary">{point.text}</Text>
          </View>
        </View>
      ))}
      <Button title="Got it" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
