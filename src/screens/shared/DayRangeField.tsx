import type { ReactElement } from 'react';
import { Columns } from '../../components/Columns';
import { Field } from '../../components/Field';
import { formatDay, parseDay, type DayRange } from '../../domain/dayRange';
import { getErrorMessage } from '../../domain/errorMessages';
import { formatFullDate } from '../../domain/timeFormat';
import { PickerButton } from './PickerButton';

const DAY_FIELDS = [
  { key: 'startDay', title: 'First day' },
  { key: 'endDay', title: 'Last day' },
] as const;

interface DayRangeFieldProps {
  range: DayRange;
  error: Error | null;
  onChange: (range: DayRange) => void;
}

export function DayRangeField({ range, error, onChange }: DayRangeFieldProps): ReactElement {
  return (
    <Field error={error ? getErrorMessage(error) : undefined}>
      <Columns>
        {DAY_FIELDS.map(({ key, title }) => (
          <Field key={key} label={title}>
            <PickerButton
              mode="date"
              title={title}
              value={parseDay(range[key])}
              text={formatFullDate(parseDay(range[key]))}
              isInvalid={error !== null}
              onChange={(date) => onChange({ ...range, [key]: formatDay(date) })}
            />
          </Field>
        ))}
      </Columns>
    </Field>
  );
}
