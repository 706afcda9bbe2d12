import type { DateTimePickerProps } from '../../../src/services/components/DateTimePickerProps';

export function DateTimePicker(_props: DateTimePickerProps): null {
  return null;
}
