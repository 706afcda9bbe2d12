import type { JSX } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { BeachTab } from '../../../navigation/routes';
import { MIN_TOUCH_SIZE, radius, spacing, useTheme } from '../../../theme';

const TABS: readonly { tab: BeachTab; title: string }[] = [
  { tab: 'overview', title: 'Overview' },
  { tab: 'conditions', title: 'Conditions' },
  { tab: 'hazards', title: 'Hazards' },
];

interface Props {
  selectedTab: BeachTab;
  /** Fades in the backdrop that hides content behind the pinned tabs. */
  backdropOpacity: Animated.AnimatedInterpolation<number>;
  onSelect(tab: BeachTab): void;
}

export function BeachTabs({
  selectedTab,
  backdropOpacity,
  onSelect,
}: Props): JSX.Element {
  const { colors, cardShadow } = useTheme();
  const selectedStyle = [cardShadow, { backgroundColor: colors.surface }];

  return (
    <View style={styles.frame}>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: colors.backgroundTop, opacity: backdropOpacity },
        ]}
      />
      <View
        role="tablist"
        style={[styles.track, { backgroundColor: colors.track }]}
      >
        {TABS.map(({ tab, title }) => {
          const isSelected = tab === selectedTab;
          return (
            <Touchable
              key={tab}
              role="tab"
              label={title}
              aria-selected={isSelected}
              onPress={() => onSelect(tab)}
              style={styles.tab}
            >
              <View style={[styles.thumb, isSelected && selectedStyle]}>
                <Text
                  variant="captionStrong"
                  color={isSelected ? 'textPrimary' : 'textSecondary'}
                  maxFontSizeMultiplier={1.25}
                >
                  {title}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md - 2 },
  track: { flexDirection: 'row', borderRadius: radius.card - 2 },
  tab: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  thumb: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
