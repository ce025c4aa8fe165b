import type { ReactElement } from 'react';
import { Field } from '../../components/Field';
import { Panel } from '../../components/Panel';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useLayout } from '../../components/useLayout';
import { calculateCharge } from '../../domain/charge';
import { ROUNDING_OPTIONS } from '../../domain/settings';
import { MINUTE_MS, SECOND_MS } from '../../domain/time';
import { formatDuration } from '../../domain/timeFormat';
import { useSettings, useUpdateSettingsMutation } from '../../queries/settings';
import { SaveError } from './SaveError';

const EXAMPLE_PLAYED_MS = 45 * MINUTE_MS + 10 * SECOND_MS;

const LABELS = { 1: 'Exact minute', 5: 'Next 5 min', 15: 'Next 15 min' };
const SHORT_LABELS = { 1: '1 min', 5: '5 min', 15: '15 min' };

export function RoundingSection(): ReactElement {
  const { roundingMinutes } = useSettings();
  const { isNarrow, isStacked } = useLayout();
  const hasShortLabels = isNarrow && !isStacked;
  const labels = hasShortLabels ? SHORT_LABELS : LABELS;
  const mutation = useUpdateSettingsMutation();
  const requestedMinutes = mutation.variables?.roundingMinutes ?? roundingMinutes;
  const { billedMinutes } = calculateCharge({
    playedMs: EXAMPLE_PLAYED_MS,
    rateMinor: 0,
    roundingMinutes,
  });
  return (
    <Section title="Billing rounding">
      <Panel className="px-4 py-3">
        <Field
          label={hasShortLabels ? 'Round up to the next' : undefined}
          hint={`${formatDuration(EXAMPLE_PLAYED_MS)} is billed as ${billedMinutes}\u00a0min.`}
        >
          <SegmentedControl
            label="Billing rounding"
            segments={ROUNDING_OPTIONS.map((minutes) => ({
              value: minutes,
              label: labels[minutes],
            }))}
            value={roundingMinutes}
            onChange={(minutes) => mutation.mutate({ roundingMinutes: minutes })}
          />
        </Field>
      </Panel>
      <SaveError mutation={mutation} retryLabel={`Set rounding to ${requestedMinutes} min`} />
    </Section>
  );
}
