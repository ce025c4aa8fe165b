import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { TypeBall } from '../../components/felt/Balls';
import { Field } from '../../components/Field';
import { CONTENT_CLASS } from '../../components/Screen';
import { ScrollArea } from '../../components/ScrollArea';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import { useIsShortWindow } from '../../components/useIsShortWindow';
import { useLayout } from '../../components/useLayout';
import { parseAmount } from '../../domain/amountInput';
import type { RunningSession } from '../../domain/session';
import { TABLE_TYPE_LABELS, TABLE_TYPES } from '../../domain/table';
import type { TableFormValues } from '../../domain/tableForm';
import { MAX_NAME_LENGTH, normalizeName } from '../../domain/text';
import { useFormatter } from '../../queries/settings';
import { AmountField } from '../shared/AmountField';
import { isStackedCard } from '../tableCard/cardLayout';
import { TableCard } from '../tableCard/TableCard';

const TYPE_SEGMENTS = TABLE_TYPES.map((type) => ({
  value: type,
  label: TABLE_TYPE_LABELS[type],
  leading: <TypeBall type={type} />,
}));

function CardPreview({ session }: { session?: RunningSession }): ReactElement {
  const { cardWidth } = useLayout();
  const { name = '', type = 'snooker', hourlyRate = '' } = useWatch<TableFormValues>();
  const { formatRate, moneyFormat } = useFormatter();
  const rate = parseAmount(hourlyRate, moneyFormat);
  const width = Math.max(200, cardWidth);
  const table = {
    name: [...normalizeName(name)].slice(0, MAX_NAME_LENGTH).join('') || 'New table',
    type,
    hourlyRateMinor: 'amountMinor' in rate ? rate.amountMinor : 0,
  };
  return (
    <View aria-hidden className="items-center">
      <TableCard
        table={table}
        session={session}
        width={width}
        isStacked={isStackedCard(width, formatRate(table.hourlyRateMinor))}
      />
    </View>
  );
}

/** `session` is the table's running session, if it has one. */
export function TableFormFields({ session }: { session?: RunningSession }): ReactElement {
  const { formatRate } = useFormatter();
  const { field: typeField } = useController<TableFormValues, 'type'>({ name: 'type' });
  const { isStacked } = useLayout();
  const hasPreview = !useIsShortWindow() && !isStacked;
  return (
    <ScrollArea className={`${CONTENT_CLASS} gap-4 pb-4`}>
      {hasPreview && <CardPreview session={session} />}
      <TextField
        name="name"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
        lengthLimit={MAX_NAME_LENGTH}
      />
      <Field label="Type">
        <SegmentedControl
          label="Type"
          segments={TYPE_SEGMENTS}
          value={typeField.value}
          onChange={typeField.onChange}
        />
      </Field>
      <AmountField
        name="hourlyRate"
        label="Hourly rate"
        suffix="per hour"
        hint={session && `The running session stays at ${formatRate(session.rateMinor)}.`}
      />
    </ScrollArea>
  );
}
