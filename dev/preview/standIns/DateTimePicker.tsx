import type { JSX } from 'react';
import { PickerSheet } from '../../../src/components/PickerSheet';
import {
  getPickedDate,
  getPickedTime,
  toPickerValue,
} from '../../../src/domain/futurePatrol';
import type { DateTimePickerProps } from '../../../src/services/components/DateTimePickerProps';

const INPUT_STYLE = {
  padding: 12,
  borderRadius: 10,
  border: '1px solid gray',
  font: 'inherit',
};

/** The iOS sheet, with the browser's own input in place of the phone's. */
export function DateTimePicker(props: DateTimePickerProps): JSX.Element {
  const { mode, minimumDate, maximumDate } = props;
  return (
    <PickerSheet
      {...props}
      renderPicker={(draft, setDraft) => {
        const fields = {
          date: getPickedDate(draft),
          time: getPickedTime(draft),
        };
        return (
          <input
            required
            type={mode}
            aria-label={`Picked ${mode}`}
            defaultValue={fields[mode]}
            min={minimumDate && getPickedDate(minimumDate)}
            max={maximumDate && getPickedDate(maximumDate)}
            style={INPUT_STYLE}
            onChange={({ target }) => {
              const picked = { ...fields, [mode]: target.value };
              if (target.validity.valid) {
                setDraft(toPickerValue(picked.date, picked.time));
              }
            }}
          />
        );
      }}
    />
  );
}
