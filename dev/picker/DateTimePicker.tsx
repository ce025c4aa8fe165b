import { useState, type ReactElement } from 'react';
import { Button } from '../../src/components/Button';
import { Columns } from '../../src/components/Columns';
import { Dialog } from '../../src/components/Dialog';
import type { DateTimePickerProps } from '../../src/queries/dependencies';
import { Calendar } from './Calendar';
import { TimeInput } from './TimeInput';

/** Stands in for the platform's picker, which renders nothing in a browser. */
export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, title, value, uses24HourClock, onConfirm, onDismiss } = props;
  // null while the typed time is invalid.
  const [draft, setDraft] = useState<Date | null>(value);
  const footer = (
    <Columns>
      <Button variant="outline" label="Cancel" onPress={onDismiss} />
      <Button label="OK" isDisabled={!draft} onPress={() => draft && onConfirm(draft)} />
    </Columns>
  );
  return (
    <Dialog title={title} footer={footer} onDismiss={onDismiss}>
      {mode === 'date' ? (
        <Calendar value={draft ?? value} onChange={setDraft} />
      ) : (
        <TimeInput initialValue={value} uses24HourClock={uses24HourClock} onChange={setDraft} />
      )}
    </Dialog>
  );
}
