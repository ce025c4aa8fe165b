import type { ReactElement } from 'react';
import { Field } from '../../components/Field';
import { Panel } from '../../components/Panel';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { calculateCharge } from '../../domain/charge';
import { ROUNDING_OPTIONS } from '../../domain/settings';
import { MINUTE_MS, SECOND_MS } from '../../domain/time';
import { formatDuration } from '../../domain/timeFormat';
import { useSettings, useUpdateSettingsMutation } from '../../queries/settings';
import { SaveError } from './SaveError';

const EXAMPLE_PLAYED_MS = 45 * MINUTE_MS + 10 * SECOND_MS;

const ROUNDING_SEGMENTS = ROUNDING_OPTIONS.map((minutes) => ({
  value: minutes,
  label: minutes === 1 ? 'Exact minute' : `Next ${minutes} min`,
}));

export function RoundingSection(): ReactElement {
  const { roundingMinutes } = useSettings();
  const mutation = useUpdateSettingsMutation();
  const { billedMinutes } = calculateCharge({
    playedMs: EXAMPLE_PLAYED_MS,
    rateMinor: 0,
    roundingMinutes,
  });
  return (
    <Section title="Billing rounding">
      <Panel className="p-3">
        <Field hint={`${formatDuration(EXAMPLE_PLAYED_MS)} is billed as ${billedMinutes} min.`}>
          <SegmentedControl
            label="Billing rounding"
            segments={ROUNDING_SEGMENTS}
            value={roundingMinutes}
            onChange={(minutes) => mutation.mutate({ roundingMinutes: minutes })}
          />
        </Field>
      </Panel>
      <SaveError mutation={mutation} />
    </Section>
  );
}
