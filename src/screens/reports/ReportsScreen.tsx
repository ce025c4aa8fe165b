import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useState, type ReactElement } from 'react';
import { EmptyState, EmptyStateIcon } from '../../components/EmptyState';
import { CONTENT_CLASS, Screen, SCROLL_END_CLASS } from '../../components/Screen';
import { ScrollArea } from '../../components/ScrollArea';
import { SegmentedControl, type Segment } from '../../components/SegmentedControl';
import { findRangeError, getTrailingRange, MAX_REPORT_DAYS } from '../../domain/dayRange';
import { useToday } from '../../queries/useCurrentTime';
import { DayRangeField } from '../shared/DayRangeField';
import { ReportContent } from './ReportContent';

/** A number of days that ends today, or the custom range. */
type RangeChoice = 1 | 7 | 30 | 'custom';

const RANGE_SEGMENTS: Segment<RangeChoice>[] = [
  { value: 1, label: 'Today' },
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
  { value: 'custom', label: 'Custom' },
];

export function ReportsScreen(): ReactElement {
  const today = useToday();
  const [choice, setChoice] = useState<RangeChoice>(7);
  const [customRange, setCustomRange] = useState(() => getTrailingRange(today, 30));
  const range = choice === 'custom' ? customRange : getTrailingRange(today, choice);
  const rangeError = findRangeError(range, MAX_REPORT_DAYS);
  return (
    <Screen title="Reports" navigationButton="menu">
      <ScrollArea className={`${CONTENT_CLASS} gap-3 ${SCROLL_END_CLASS}`}>
        <SegmentedControl
          role="tab"
          label="Range"
          segments={RANGE_SEGMENTS}
          value={choice}
          onChange={setChoice}
        />
        {choice === 'custom' && (
          <DayRangeField range={range} error={rangeError} onChange={setCustomRange} />
        )}
        {rangeError ? (
          <EmptyState
            picture={<EmptyStateIcon glyph={CalendarRange} />}
            title="Check the dates."
            message={`A report covers 1 to ${MAX_REPORT_DAYS} days.`}
          />
        ) : (
          <ReportContent range={range} />
        )}
      </ScrollArea>
    </Screen>
  );
}
