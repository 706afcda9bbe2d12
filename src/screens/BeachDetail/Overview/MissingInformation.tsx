import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../../components/Icon';
import { IconDisc } from '../../../components/IconDisc';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';

interface Props {
  icon: IconName;
  text: string;
}

/** The body of a card whose subject has not been published. */
export function MissingInformation({ icon, text }: Props): JSX.Element {
  return (
    <View style={styles.row}>
      <IconDisc icon={icon} color="textSecondary" fill="neutralFill" />
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
