import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DetailRow } from '../../components/DetailRow';
import { FittedAmount } from '../../components/FittedAmount';
import { Panel, RowPanel } from '../../components/Panel';
import { Scoreboard } from '../../components/Scoreboard';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { getAmountDueMinor } from '../../domain/charge';
import type { FinishedSession } from '../../domain/session';
import { getPlayedMs } from '../../domain/sessionClock';
import { TABLE_TYPE_LABELS } from '../../domain/table';
import { isolateText } from '../../domain/text';
import { formatDate, formatDuration } from '../../domain/timeFormat';
import { useFormatter } from '../../queries/settings';
import { useToday } from '../../queries/useCurrentTime';
import { AdjustmentRow } from '../shared/AdjustmentRow';
import { NoteRow } from './NoteRow';

export function Receipt({ session }: { session: FinishedSession }): ReactElement {
  const { formatCalculation, formatMoney, formatTime } = useFormatter();
  const today = useToday();
  const startDate = formatDate(session.startedAt, today);
  const isAdjusted = session.adjustmentMinor !== 0;

  /** The date is in the heading, so it is repeated only where it differs. */
  function formatSessionTime(time: number): string {
    const date = formatDate(time, today);
    return date === startDate ? formatTime(time) : `${date} ${formatTime(time)}`;
  }

  return (
    <>
      <Panel className="p-4">
        <View className="flex-row items-center justify-between gap-2">
          <Text variant="overline" color="textMuted" className="shrink">
            {`${startDate} · ${TABLE_TYPE_LABELS[session.tableType]}`}
          </Text>
          {session.status === 'owed' ? (
            <Tag tone="danger" label="Owed" />
          ) : (
            <Tag tone="primary" label="Paid" />
          )}
        </View>
        <FittedAmount text={formatMoney(getAmountDueMinor(session))} fontSize={40} />
        <Text color="textMuted" className="pb-3">
          {formatCalculation(session) +
            (isAdjusted ? ` = ${formatMoney(session.chargeMinor)}` : '')}
        </Text>
        <Scoreboard playedMs={getPlayedMs(session)} isStopped height={84} />
      </Panel>
      <RowPanel>
        {isAdjusted && <AdjustmentRow adjustmentMinor={session.adjustmentMinor} />}
        <DetailRow label="Started" value={formatSessionTime(session.startedAt)} />
        <DetailRow label="Ended" value={formatSessionTime(session.endedAt)} />
        {session.pausedMs > 0 && (
          <DetailRow label="Paused" value={formatDuration(session.pausedMs)} />
        )}
        {session.paidAt !== null && (
          <DetailRow label="Paid at" value={formatSessionTime(session.paidAt)} />
        )}
        <DetailRow label="Frames" value={String(session.frames)} />
        {session.playerName !== '' && (
          <DetailRow label="Player" value={isolateText(session.playerName)} />
        )}
        {session.note !== '' && <NoteRow note={session.note} />}
      </RowPanel>
    </>
  );
}
