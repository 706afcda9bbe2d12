import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowerThan } from '../hooks/useIsNarrowerThan';
import { spacing } from '../theme';
import { TouchableCard } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  /** Usually an `IconDisc`. */
  icon: JSX.Element;
  title: string;
  text: string;
  onPress(): void;
}

/** A card that opens another screen. */
export function LinkCard({ icon, title, text, onPress }: Props): JSX.Element {
  const isNarrow = useIsNarrowerThan('compact');
  return (
    <TouchableCard
      label={`${title}. ${text}`}
      onPress={onPress}
      style={styles.card}
    >
      {!isNarrow && icon}
      <View style={styles.body}>
        <Text variant="heading">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {text}
        </Text>
      </View>
      <Icon name="chevron-right" size={24} color="textSecondary" />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
  },
  body: { flex: 1 },
});
