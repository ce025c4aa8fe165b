import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { RowPanel } from '../../components/Panel';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useSetToast } from '../../components/ToastProvider';
import {
  getTimeOfDayDate,
  hasOpeningHours,
  WEEKDAYS,
  type DayHours,
  type OpeningHours,
  type Weekday,
} from '../../domain/openingHours';
import { useFormatter, useSettings, useUpdateSettingsMutation } from '../../queries/settings';
import { useFeedback } from '../shared/useFeedback';
import { DayHoursRow } from './DayHoursRow';
import { SaveError } from './SaveError';

const DISPLAY_ORDER: Weekday[] = [1, 2, 3, 4, 5, 6, 0];
const INITIAL_HOURS: DayHours = { open: '12:00', close: '23:00' };

export function OpeningHoursSection(): ReactElement {
  const { openingHours } = useSettings();
  const { formatTime } = useFormatter();
  const { showUndo } = useFeedback();
  const mutation = useUpdateSettingsMutation();
  const undoMutation = useUpdateSettingsMutation();
  const setToast = useSetToast();
  const [lastEditedHours, setLastEditedHours] = useState<DayHours | null>(null);
  // A day that is switched on, and "Same every day", copy these hours.
  const templateHours =
    lastEditedHours ??
    DISPLAY_ORDER.map((weekday) => openingHours[weekday]).find(Boolean) ??
    INITIAL_HOURS;

  function changeDay(weekday: Weekday, hours: DayHours | null): void {
    // An Undo of "Same every day" would now revert this change too.
    setToast(null);
    setLastEditedHours(hours ?? openingHours[weekday]);
    mutation.mutate({ openingHours: { ...openingHours, [weekday]: hours } });
  }

  function applyToEveryDay(): void {
    const sameHours = Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, templateHours]));
    const times = [templateHours.open, templateHours.close].map((time) =>
      formatTime(getTimeOfDayDate(time)),
    );
    mutation.mutate(
      { openingHours: sameHours as OpeningHours },
      {
        onSuccess: () =>
          showUndo({
            message: `Open ${times.join(' – ')} every day`,
            undo: () => undoMutation.mutateAsync({ openingHours }),
            undoneMessage: 'Undone: opening hours are as before',
          }),
      },
    );
  }

  return (
    <Section
      title="Opening hours"
      action={
        <Button
          variant="text"
          isCompact
          label="Same every day"
          onPress={applyToEveryDay}
          className="-my-2 -mr-3"
        />
      }
    >
      <RowPanel>
        {DISPLAY_ORDER.map((weekday) => (
          <DayHoursRow
            key={weekday}
            weekday={weekday}
            hours={openingHours[weekday]}
            closedLabel={hasOpeningHours(openingHours) ? 'Closed' : 'Not set'}
            templateHours={templateHours}
            onChange={(hours) => changeDay(weekday, hours)}
          />
        ))}
      </RowPanel>
      <SaveError mutation={mutation} retryLabel="Save the hours you chose" />
      <Text variant="caption" color="textMuted">
        Used for table utilisation, and to count the night’s takings past midnight.
      </Text>
    </Section>
  );
}
