import { observer } from 'mobx-react-lite';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { describePinCount } from '../../../domain/mapPins';
import { useStores } from '../../../hooks/useStores';
import { MIN_TOUCH_SIZE, radius, spacing, useTheme } from '../../../theme';
import { floatingStyle } from './floatingStyle';

const ICON_SIZE = 20;

function describeView(pinCount: number, totalCount: number | null): string {
  if (totalCount === null) {
    return 'Finding beaches';
  }
  return totalCount === 0
    ? 'No beaches here'
    : describePinCount(pinCount, totalCount);
}

/** Counts the beaches in view and opens their list, or widens an empty view. */
export const BeachCountButton = observer(function BeachCountButton({
  onOpenList,
}: {
  onOpenList(): void;
}) {
  const { map } = useStores();
  const { colors } = useTheme();
  const { beaches, totalCount, isLoading } = map;
  const isEmpty = totalCount === 0;
  const title = describeView(
    beaches.length,
    isEmpty && isLoading ? null : totalCount,
  );
  const actionTitle = isEmpty ? 'Zoom out' : 'List';

  return (
    <Touchable
      label={`${title}. ${actionTitle}`}
      aria-busy={isLoading}
      disabled={totalCount === null}
      onPress={isEmpty ? map.zoomOut : onOpenList}
      style={[styles.pill, floatingStyle, { backgroundColor: colors.surface }]}
    >
      <Text
        variant="bodyStrong"
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={[styles.divider, { backgroundColor: colors.border }]} />
      {isLoading ? (
        <ActivityIndicator color={colors.primary} aria-hidden />
      ) : (
        <Icon
          name={isEmpty ? 'magnify-minus-outline' : 'format-list-bulleted'}
          color="primary"
          size={ICON_SIZE}
        />
      )}
      <Text variant="bodyStrong" color="primary" maxFontSizeMultiplier={1.4}>
        {actionTitle}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  title: { flexShrink: 1 },
  divider: { width: 1, height: ICON_SIZE, marginHorizontal: spacing.xs },
});
