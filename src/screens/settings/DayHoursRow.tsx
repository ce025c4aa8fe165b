import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Switch } from '../../components/Switch';
import { Text } from '../../components/Text';
import { useLayout } from '../../components/useLayout';
import {
  closesNextDay,
  getTimeOfDayDate,
  type DayHours,
  type Weekday,
} from '../../domain/openingHours';
import { useFormatter } from '../../queries/settings';
import { PickerButton } from '../shared/PickerButton';

const WEEKDAY_NAMES: Record<Weekday, string> = {
  0: 'Sunday',
  1: 'Monday',
  2: 'Tuesday',
  3: 'Wednesday',
  4: 'Thursday',
  5: 'Friday',
  6: 'Saturday',
};

interface DayHoursRowProps {
  weekday: Weekday;
  hours: DayHours | null;
  closedLabel: string;
  /** The hours that the day gets when it is switched on. */
  templateHours: DayHours;
  onChange: (hours: DayHours | null) => void;
}

export function DayHoursRow(props: DayHoursRowProps): ReactElement {
  const { weekday, hours, closedLabel, templateHours, onChange } = props;
  const { formatTime, uses24HourClock } = useFormatter();
  const { isNarrow, isStacked } = useLayout();
  const dayName = WEEKDAY_NAMES[weekday];
  const hasOwnLine = hours !== null && (isStacked || (isNarrow && !uses24HourClock));

  function renderTimeButton(dayHours: DayHours, key: keyof DayHours): ReactElement {
    const value = getTimeOfDayDate(dayHours[key]);
    return (
      <PickerButton
        isInline
        mode="time"
        title={`${dayName} ${key === 'open' ? 'opens' : 'closes'}`}
        value={value}
        text={formatTime(value)}
        onChange={(date) => onChange({ ...dayHours, [key]: format(date, 'HH:mm') })}
      />
    );
  }

  const times = hours ? (
    <View className="flex-row flex-wrap items-start gap-x-1.5 gap-y-0.5">
      {renderTimeButton(hours, 'open')}
      <Text aria-hidden className="py-[11px]">
        –
      </Text>
      <View
        className={`items-center ${uses24HourClock && !isNarrow ? 'flex-row gap-1.5' : 'gap-0.5'}`}
      >
        {renderTimeButton(hours, 'close')}
        {closesNextDay(hours) && (
          <Text variant="small" color="textMuted">
            next day
          </Text>
        )}
      </View>
    </View>
  ) : (
    <Text color="textMuted" className="py-[11px] pl-2.5">
      {closedLabel}
    </Text>
  );

  return (
    <View className="py-1.5">
      <View className="flex-row items-start gap-1">
        <Text aria-hidden variant="bodyStrong" className="min-w-10 py-[11px]">
          {dayName.slice(0, 3)}
        </Text>
        <View className="flex-1">{!hasOwnLine && times}</View>
        <Switch
          label={`Open on ${dayName}`}
          isOn={hours !== null}
          onChange={(isOn) => onChange(isOn ? templateHours : null)}
        />
      </View>
      {hasOwnLine && <View className="pb-1.5">{times}</View>}
    </View>
  );
}
