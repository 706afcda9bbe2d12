import InlinePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { createAndroidPicker, createIosPicker } from './createDateTimePicker';

export const DateTimePicker =
  Platform.OS === 'android'
    ? createAndroidPicker(DateTimePickerAndroid)
    : createIosPicker(InlinePicker);
