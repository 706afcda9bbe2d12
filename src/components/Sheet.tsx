import type { JSX, PropsWithChildren } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { brandColors, spacing, useTheme } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  title: string;
  onClose(): void;
}

/** A modal sheet at the bottom of the screen. It is open while mounted. */
export function Sheet({ title, onClose, children }: Props): JSX.Element {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={styles.scrim}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={[styles.backdrop, { minHeight: insets.top + spacing.xl }]}
        />
        <View style={[styles.sheet, { backgroundColor: colors.surface }]}>
          <View style={styles.header}>
            <Text variant="title" role="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          <ScrollView
            tabIndex={0}
            contentContainerStyle={[
              styles.content,
              { paddingBottom: insets.bottom + spacing.lg },
            ]}
          >
            {children}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: brandColors.scrim },
  backdrop: { flexGrow: 1 },
  sheet: { flexShrink: 1, borderTopLeftRadius: 22, borderTopRightRadius: 22 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    paddingLeft: spacing.xl,
  },
  title: { flex: 1 },
  content: { paddingHorizontal: spacing.xl, gap: spacing.lg },
});
