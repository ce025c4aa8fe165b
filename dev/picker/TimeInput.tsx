import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { Field } from '../../src/components/Field';
import { SegmentedControl } from '../../src/components/SegmentedControl';
import { Text } from '../../src/components/Text';

const PERIOD_SEGMENTS = ['am', 'pm'].map((period) => ({ value: period, label: period }));

interface TimeParts {
  hour: string;
  minute: string;
  period: string;
}

function parseTime({ hour, minute, period }: TimeParts, uses24HourClock: boolean): Date | null {
  // Every time of day exists on this date.
  const referenceDate = new Date(2024, 0, 10);
  const date = uses24HourClock
    ? parse(`${hour}:${minute}`, 'H:m', referenceDate)
    : parse(`${hour}:${minute} ${period}`, 'h:m a', referenceDate);
  return isValid(date) ? date : null;
}

interface TimeInputProps {
  initialValue: Date;
  uses24HourClock: boolean;
  onChange: (value: Date | null) => void;
}

export function TimeInput({
  initialValue,
  uses24HourClock,
  onChange,
}: TimeInputProps): ReactElement {
  const [parts, setParts] = useState<TimeParts>({
    hour: format(initialValue, uses24HourClock ? 'HH' : 'h'),
    minute: format(initialValue, 'mm'),
    period: format(initialValue, 'aaa'),
  });
  const error = `Enter an hour from ${uses24HourClock ? '0 to 23' : '1 to 12'} and a minute from 0 to 59.`;

  function changePart(name: keyof TimeParts, text: string): void {
    const nextParts = { ...parts, [name]: text.trim() };
    setParts(nextParts);
    onChange(parseTime(nextParts, uses24HourClock));
  }

  function renderInput(name: 'hour' | 'minute', label: string): ReactElement {
    return (
      <TextInput
        aria-label={label}
        value={parts[name]}
        onChangeText={(text) => changePart(name, text)}
        inputMode="numeric"
        selectTextOnFocus
        className="h-20 w-24 rounded-button border border-inputBorder bg-surface text-center font-digits text-[48px] text-text outline-none selection:bg-primaryMuted focus:border-2 focus:border-primary"
      />
    );
  }

  return (
    <Field error={parseTime(parts, uses24HourClock) ? undefined : error}>
      <View className="flex-row items-center justify-center gap-2 py-1">
        {renderInput('hour', 'Hour')}
        <Text variant="title">:</Text>
        {renderInput('minute', 'Minute')}
      </View>
      {!uses24HourClock && (
        <SegmentedControl
          label="Morning or afternoon"
          segments={PERIOD_SEGMENTS}
          value={parts.period}
          onChange={(period) => changePart('period', period)}
        />
      )}
    </Field>
  );
}
