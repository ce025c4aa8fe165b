import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { SegmentedControl, type Segment } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import type { AdjustmentKind, BillFormValues } from '../../domain/sessionForms';
import { AmountField } from './AmountField';
import { DateTimeField } from './DateTimeField';

const ADJUSTMENT_SEGMENTS: Segment<AdjustmentKind>[] = [
  { value: 'discount', label: 'Discount' },
  { value: 'extra', label: 'Extra' },
];

export function PausedMinutesField(): ReactElement {
  return (
    <TextField
      name="pausedMinutes"
      label="Paused minutes"
      hint="Paused time is not billed."
      suffix="min"
      inputMode="numeric"
    />
  );
}

export function TimesFields({ hasPause }: { hasPause: boolean }): ReactElement {
  return (
    <View className="gap-3">
      <DateTimeField name="startedAt" />
      <DateTimeField name="endedAt" />
      {hasPause && <PausedMinutesField />}
    </View>
  );
}

export function AdjustmentFields({ autoFocus }: { autoFocus?: boolean }): ReactElement {
  const { field } = useController<BillFormValues, 'adjustmentKind'>({ name: 'adjustmentKind' });
  const amount = useWatch<BillFormValues, 'adjustmentAmount'>({ name: 'adjustmentAmount' });
  const suffix = field.value === 'discount' ? 'off' : 'more';
  return (
    <View className="gap-2">
      <SegmentedControl
        label="Discount or extra"
        segments={ADJUSTMENT_SEGMENTS}
        value={field.value}
        onChange={field.onChange}
      />
      <AmountField
        name="adjustmentAmount"
        label="Amount"
        placeholder="Amount"
        autoFocus={autoFocus}
        isLabelHidden
        suffix={amount === '' ? undefined : suffix}
      />
    </View>
  );
}
