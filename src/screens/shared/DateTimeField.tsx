import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Columns } from '../../components/Columns';
import { Field } from '../../components/Field';
import { replaceDate, replaceTimeOfDay } from '../../domain/time';
import { formatDate } from '../../domain/timeFormat';
import { useFormatter } from '../../queries/settings';
import { useToday } from '../../queries/useCurrentTime';
import { PickerButton } from './PickerButton';

const LABELS = {
  startedAt: { field: 'Started', date: 'Start date', time: 'Start time' },
  endedAt: { field: 'Ended', date: 'End date', time: 'End time' },
} as const;

export function DateTimeField({ name }: { name: keyof typeof LABELS }): ReactElement {
  const { field, fieldState } = useController<Record<string, number>>({ name });
  const { formatTime } = useFormatter();
  const today = useToday();
  const labels = LABELS[name];
  const sharedProps = { value: new Date(field.value), isInvalid: fieldState.invalid };
  return (
    <Field label={labels.field} error={fieldState.error?.message}>
      <Columns>
        <PickerButton
          {...sharedProps}
          mode="date"
          title={labels.date}
          text={formatDate(field.value, today)}
          onChange={(date) => field.onChange(replaceDate(field.value, date))}
        />
        <PickerButton
          {...sharedProps}
          mode="time"
          title={labels.time}
          text={formatTime(field.value)}
          onChange={(date) => field.onChange(replaceTimeOfDay(field.value, date))}
        />
      </Columns>
    </Field>
  );
}
