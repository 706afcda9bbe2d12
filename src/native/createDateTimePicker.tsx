import type NativePicker from '@react-native-community/datetimepicker';
import type { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ComponentType } from 'react';
import { StyleSheet } from 'react-native';
import { PickerSheet } from '../components/PickerSheet';
import type { DateTimePickerProps } from '../services/components/DateTimePickerProps';
import { useTheme } from '../theme';

type Picker = ComponentType<DateTimePickerProps>;

/** Android's picker is a dialog, which is open while the component is mounted. */
export function createAndroidPicker(
  dialogs: typeof DateTimePickerAndroid,
): Picker {
  return function AndroidPicker({ onConfirm, ...props }) {
    const { mode } = props;
    // Opening again on a later render would discard the user's selection.
    const openDialog = useEffectEvent(() =>
      dialogs.open({
        ...props,
        onValueChange: (_event, value) => onConfirm(value),
        onError: props.onDismiss,
      }),
    );
    useEffect(() => {
      openDialog();
      return () => {
        void dialogs.dismiss(mode);
      };
    }, [mode]);
    return null;
  };
}

export function createIosPicker(InlinePicker: typeof NativePicker): Picker {
  return function IosPicker(props) {
    const { colors, isDark } = useTheme();
    const { mode, minimumDate, maximumDate } = props;
    return (
      <PickerSheet
        {...props}
        renderPicker={(draft, setDraft) => (
          <InlinePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={draft}
            minimumDate={minimumDate}
            maximumDate={maximumDate}
            accentColor={colors.primary}
            themeVariant={isDark ? 'dark' : 'light'}
            onValueChange={(_event, value) => setDraft(value)}
            style={styles.picker}
          />
        )}
      />
    );
  };
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
