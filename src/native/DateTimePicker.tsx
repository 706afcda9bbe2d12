import NativeDateTimePicker from '@react-native-community/datetimepicker';
import type { DateTimePickerProps } from '../services/components/DateTimePickerProps';

export function DateTimePicker({ onConfirm, ...props }: DateTimePickerProps) {
  return (
    <NativeDateTimePicker
      {...props}
      onValueChange={(_event, value) => onConfirm(value)}
    />
  );
}
