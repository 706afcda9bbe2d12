import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { spacing, useTheme } from '../../../theme';
import type { Section } from './markdownRules';

interface Props {
  sections: Section[];
  onSelect(section: Section): void;
  onClose(): void;
}

export function SectionSheet({
  sections,
  onSelect,
  onClose,
}: Props): JSX.Element {
  const borderTopColor = useTheme().colors.border;
  return (
    <Sheet title="Jump to" onClose={onClose}>
      <View>
        {sections.map((section, index) => (
          <Touchable
            key={index}
            label={section.title}
            onPress={() => onSelect(section)}
            style={[styles.row, { borderTopColor }]}
          >
            <Text variant="bodyStrong" style={styles.title}>
              {section.title}
            </Text>
            <Icon name="chevron-right" color="textSecondary" />
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
  },
  title: { flex: 1 },
});
