import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Toggle } from '../../../components/Toggle';
import {
  formatPickedTime,
  getPickedDate,
  getPickedTime,
  toPickerValue,
} from '../../../domain/futurePatrol';
import { formatDate } from '../../../domain/localTime';
import { useNativeComponents } from '../../../hooks/useNativeComponents';
import { useStores } from '../../../hooks/useStores';
import { spacing } from '../../../theme';
import { PickerButton } from './PickerButton';

const MIDDAY = '12:00';

export const FuturePatrolCard = observer(function FuturePatrolCard() {
  const { futurePatrol } = useStores().search;
  const { DateTimePicker } = useNativeComponents();
  const [openPicker, setOpenPicker] = useState<'date' | 'time' | null>(null);
  const { isOn, date, time, firstDate, lastDate } = futurePatrol;

  const showPicker = (mode: 'date' | 'time'): void => {
    Keyboard.dismiss();
    setOpenPicker(mode);
  };

  return (
    <Card style={styles.card}>
      <Toggle
        label="Future patrol"
        isOn={isOn}
        onChange={(value) => futurePatrol.setOn(value)}
      >
        <Icon name="calendar-clock-outline" color="primary" size={22} />
        <Text variant="heading" style={styles.title}>
          Future patrol
        </Text>
      </Toggle>
      {isOn && (
        <View style={styles.buttons}>
          <PickerButton
            icon="calendar-outline"
            name="Date"
            value={formatDate(date)}
            onPress={() => showPicker('date')}
          />
          <PickerButton
            icon="clock-outline"
            name="Time"
            value={time === null ? 'Any time' : formatPickedTime(time)}
            onPress={() => showPicker('time')}
            onClear={
              time === null ? undefined : () => futurePatrol.setTime(null)
            }
          />
        </View>
      )}
      {openPicker === 'date' && (
        <DateTimePicker
          mode="date"
          value={toPickerValue(date, MIDDAY)}
          minimumDate={toPickerValue(firstDate, '00:00')}
          maximumDate={toPickerValue(lastDate, '23:59')}
          onConfirm={(value) => {
            setOpenPicker(null);
            futurePatrol.setDate(getPickedDate(value));
          }}
          onDismiss={() => setOpenPicker(null)}
        />
      )}
      {openPicker === 'time' && (
        <DateTimePicker
          mode="time"
          value={toPickerValue(date, time ?? MIDDAY)}
          onConfirm={(value) => {
            setOpenPicker(null);
            futurePatrol.setTime(getPickedTime(value));
          }}
          onDismiss={() => setOpenPicker(null)}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.xs },
  title: { flex: 1 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginBottom: spacing.md,
  },
});
