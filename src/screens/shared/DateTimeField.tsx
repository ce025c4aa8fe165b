import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Columns } from '../../components/Columns';
import { Field } from '../../components/Field';
import { replaceDate } from '../../domain/time';
import { formatDate } from '../../domain/timeFormat';
import { applyPickedTimeOfDay } from '../../domain/timesEdit';
import { useDependencies } from '../../queries/dependencies';
import { useFormatter } from '../../queries/settings';
import { useToday } from '../../queries/useCurrentTime';
import { PickerButton } from './PickerButton';

const LABELS = {
  startedAt: { field: 'Started', date: 'Start date', time: 'Start time' },
  endedAt: { field: 'Ended', date: 'End date', time: 'End time' },
} as const;

/** A date is longer than a time. */
const COLUMN_WEIGHTS = [1.2, 1];

interface DateTimeFieldProps {
  name: keyof typeof LABELS;
  hint?: string;
}

export function DateTimeField({ name, hint }: DateTimeFieldProps): ReactElement {
  const { field, fieldState } = useController<Record<string, number>>({ name });
  const { formatTime } = useFormatter();
  const { getCurrentTime } = useDependencies();
  const today = useToday();
  const labels = LABELS[name];
  const sharedProps = { value: new Date(field.value), isInvalid: fieldState.invalid };
  return (
    <Field label={labels.field} hint={hint} error={fieldState.error?.message}>
      <Columns weights={COLUMN_WEIGHTS}>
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
          onChange={(date) =>
            field.onChange(applyPickedTimeOfDay(field.value, date, getCurrentTime()))
          }
        />
      </Columns>
    </Field>
  );
}
