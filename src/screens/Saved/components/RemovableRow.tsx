import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { SavedBeachRow } from '../../../components/SavedBeachRow';
import { Text } from '../../../components/Text';
import { useNativeComponents } from '../../../hooks/useNativeComponents';
import { useSavedActions } from '../../../hooks/useSavedActions';
import type { SavedRow } from '../../../stores/SavedStatusStore';
import { brandColors, radius, spacing } from '../../../theme';

const REMOVE_ACTION = { name: 'remove', label: 'Remove from Saved' };

function RemoveBackdrop(): JSX.Element {
  return (
    <View style={styles.backdrop}>
      <View style={styles.label}>
        <Icon name="trash-can-outline" size={24} color={brandColors.onHeader} />
        <Text variant="labelStrong" color={brandColors.onHeader}>
          Remove
        </Text>
      </View>
    </View>
  );
}

/** A saved beach that a swipe, or a screen reader's action, removes. */
export function RemovableRow({ row }: { row: SavedRow }): JSX.Element {
  const { SwipeRow } = useNativeComponents();
  const { remove } = useSavedActions();
  const removeBeach = () => remove(row.savedBeach);

  const renderRow = (isMoving: boolean): JSX.Element => (
    <SavedBeachRow
      row={row}
      disabled={isMoving}
      accessibilityActions={[REMOVE_ACTION]}
      onAccessibilityAction={({ nativeEvent }) =>
        nativeEvent.actionName === REMOVE_ACTION.name && removeBeach()
      }
    />
  );

  return (
    <SwipeRow
      renderRow={renderRow}
      action={<RemoveBackdrop />}
      onSwipe={removeBeach}
    />
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    borderRadius: radius.card,
    backgroundColor: brandColors.closure,
  },
  label: { alignItems: 'center', gap: 2 },
});
