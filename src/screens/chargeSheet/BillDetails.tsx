import { isSameDay } from 'date-fns/isSameDay';
import { useState, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Banner } from '../../components/Banner';
import { DetailRow } from '../../components/DetailRow';
import { RowPanel } from '../../components/Panel';
import { Reveal } from '../../components/Reveal';
import type { Bill, BillBasis } from '../../domain/bill';
import { CLOCK_CHANGED_MESSAGE } from '../../domain/errorMessages';
import { getOccupiedMs, getPlayedMs, LONG_RUNNING_MS } from '../../domain/sessionClock';
import type { BillFormValues } from '../../domain/sessionForms';
import { DAY_MS, SECOND_MS } from '../../domain/time';
import { formatClock, formatDuration, formatRelativeDate } from '../../domain/timeFormat';
import { useFormatter } from '../../queries/settings';
import { useToday } from '../../queries/useCurrentTime';
import { AdjustmentRow } from '../shared/AdjustmentRow';
import { TimesFields } from '../shared/SessionFields';

interface BillDetailsProps {
  basis: BillBasis;
  bill: Bill | null;
  isClockBehind: boolean;
}

/** The arithmetic of the bill. The Time row expands into the fields that correct it. */
export function BillDetails({ basis, bill, isClockBehind }: BillDetailsProps): ReactElement {
  const { formatCalculation, formatMoney, formatTime, formatTimestamp } = useFormatter();
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(false);
  const [startedAt, endedAt] = useWatch<BillFormValues, ['startedAt', 'endedAt']>({
    name: ['startedAt', 'endedAt'],
  });
  const { dirtyFields } = useFormState<BillFormValues>();
  const hasClockWarning = isClockBehind && !dirtyFields.startedAt && !dirtyFields.endedAt;
  const endDate = isSameDay(startedAt, endedAt) ? '' : `${formatRelativeDate(endedAt, today)} `;
  const isAdjusted = bill !== null && bill.adjustmentMinor !== 0;
  const occupiedMs = bill ? getOccupiedMs(bill) : 0;

  function editTimes(): void {
    Keyboard.dismiss();
    setIsExpanded(true);
  }

  return (
    <>
      {hasClockWarning && (
        <Banner
          tone="warning"
          message={CLOCK_CHANGED_MESSAGE}
          action={isExpanded ? undefined : { label: 'Correct the times', onPress: editTimes }}
        />
      )}
      {occupiedMs >= LONG_RUNNING_MS && (
        <Banner
          tone="warning"
          message={
            occupiedMs > DAY_MS
              ? 'This session ran for more than 24 hours.'
              : 'This session ran for 6 hours or more.'
          }
          action={isExpanded ? undefined : { label: 'Correct the end time', onPress: editTimes }}
        />
      )}
      <RowPanel>
        <>
          <DetailRow
            label="Time"
            value={`${formatTimestamp(startedAt, today)} – ${endDate}${formatTime(endedAt)}`}
            isExpanded={isExpanded}
            // Invalid times keep their fields, and so their message, in view.
            onPress={isExpanded && bill ? () => setIsExpanded(false) : editTimes}
          />
          {isExpanded && (
            <Reveal className="pb-4">
              <TimesFields hasPause={basis.pausedMs > 0} />
            </Reveal>
          )}
        </>
        {bill && bill.pausedMs > 0 && (
          <DetailRow label="Paused" value={formatDuration(bill.pausedMs)} />
        )}
        {bill && (
          <DetailRow
            label="Duration"
            value={
              hasClockWarning && getPlayedMs(bill) <= SECOND_MS
                ? formatClock(0)
                : formatDuration(getPlayedMs(bill))
            }
          />
        )}
        {bill && <DetailRow label="Billed" value={formatCalculation(bill)} />}
        {isAdjusted && <DetailRow label="Table charge" value={formatMoney(bill.chargeMinor)} />}
        {isAdjusted && <AdjustmentRow adjustmentMinor={bill.adjustmentMinor} />}
      </RowPanel>
    </>
  );
}
