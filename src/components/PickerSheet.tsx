import { useState, type JSX, type ReactNode } from 'react';
import type { DateTimePickerProps } from '../services/components/DateTimePickerProps';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface Props extends DateTimePickerProps {
  renderPicker(draft: Date, setDraft: (value: Date) => void): ReactNode;
}

/** Adds Done and Close to a picker that, as on iOS, has no dialog of its own. */
export function PickerSheet({
  mode,
  value,
  onConfirm,
  onDismiss,
  renderPicker,
}: Props): JSX.Element {
  const [draft, setDraft] = useState(value);
  return (
    <Sheet title={`Choose a ${mode}`} onClose={onDismiss}>
      {renderPicker(draft, setDraft)}
      <Button title="Done" onPress={() => onConfirm(draft)} />
    </Sheet>
  );
}
