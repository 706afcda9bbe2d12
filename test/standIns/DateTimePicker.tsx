import { View } from 'react-native';
import type { DateTimePickerProps } from '../../src/services/components/DateTimePickerProps';

/** Tests read its props, and call `fireEvent(picker, 'confirm', value)`. */
export function DateTimePicker(props: DateTimePickerProps) {
  return <View testID="date-time-picker" {...props} />;
}
