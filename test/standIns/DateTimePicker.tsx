import { View } from 'react-native';

/** Tests call `fireEvent(picker, 'confirm', date)`. */
export function DateTimePicker() {
  return <View testID="date-time-picker" />;
}
