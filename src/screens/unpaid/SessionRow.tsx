import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLayout } from '../../components/useLayout';
import type { SessionListItem } from '../../domain/ledger';
import { getAmountDueMinor } from '../../domain/charge';
import type { Formatter } from '../../domain/formatter';
import { getPlayedMs } from '../../domain/sessionClock';
import { countCodePoints, isolateText, NO_BREAK_SPACE } from '../../domain/text';
import { MINUTE_MS } from '../../domain/time';
import { formatDate, formatDuration, formatRelativeDate } from '../../domain/timeFormat';
import { useFormatter } from '../../queries/settings';
import { useToday } from '../../queries/useCurrentTime';
import { useStackNavigation } from '../routes';
import { RowAction } from './RowAction';
import { SessionTitle } from './SessionTitle';

/** A longer title has a line for each name. */
const MAX_INLINE_TITLE_LENGTH = 30;
/** In a narrower window, the times of an owed row do not fit beside a long amount. */
const MIN_LONG_AMOUNT_ROW_WIDTH = 360;
/** On a narrow screen, longer times put the duration on its own line. */
const MAX_NARROW_TIMES_LENGTH = 28;

function describeTimes(session: SessionListItem, formatter: Formatter, today: number): string {
  const { startedAt, paidAt } = session;
  const playedMinutes = Math.max(1, Math.ceil(getPlayedMs(session) / MINUTE_MS));
  const duration = formatDuration(playedMinutes * MINUTE_MS).replaceAll(' ', NO_BREAK_SPACE);
  if (paidAt === null) {
    return `${formatRelativeDate(startedAt, today)} ${formatter.formatTime(startedAt)} · ${duration}`;
  }
  const playedOn = isSameDay(startedAt, paidAt) ? '' : ` on ${formatDate(startedAt, today)}`;
  const paidTime = formatter.formatTimestamp(paidAt, today).replace('Yesterday', 'yesterday');
  return `Paid ${paidTime} · ${duration}${playedOn}`;
}

interface SessionRowProps {
  session: SessionListItem;
  /** The list has an amount that does not fit beside its button on a phone. */
  hasLongAmount: boolean;
  onAction: () => void;
}

export function SessionRow({ session, hasLongAmount, onAction }: SessionRowProps): ReactElement {
  const navigation = useStackNavigation();
  const formatter = useFormatter();
  const { isNarrow, isStacked: isTextLarge, isWide } = useLayout();
  const { width } = useWindowDimensions();
  const isOwed = session.status === 'owed';
  const isStacked = isTextLarge || (isOwed && hasLongAmount && width < MIN_LONG_AMOUNT_ROW_WIDTH);
  const { playerName, tableName, note } = session;
  const isTitleLong = countCodePoints(playerName + tableName) > MAX_INLINE_TITLE_LENGTH;
  const times = describeTimes(session, formatter, useToday());
  const areTimesLong = isNarrow && times.length > MAX_NARROW_TIMES_LENGTH;
  const amount = formatter.formatMoney(getAmountDueMinor(session));
  const title = [playerName, tableName].filter(Boolean).join(', ');
  const canInlineAmount = isWide || (!isNarrow && !hasLongAmount);
  const isInline = isStacked || (isOwed && canInlineAmount);

  return (
    <View className={isStacked ? '' : 'flex-row items-center gap-2'}>
      <Touchable
        aria-label={[title, times, amount, note].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
        className={`min-h-[64px] gap-px self-stretch pt-3 ${isStacked ? '' : 'flex-1 pb-3'}`}
      >
        <SessionTitle
          session={session}
          isMultiline={isTextLarge || isTitleLong}
          isTruncated={isTitleLong && !isStacked}
        />
        <Text variant="caption" color="textMuted">
          {areTimesLong ? times.replace(' · ', '\n') : times}
        </Text>
        {note !== '' && (
          <Text variant="caption" numberOfLines={2}>
            {isolateText(note)}
          </Text>
        )}
      </Touchable>
      <RowAction
        amount={amount}
        title={title}
        isOwed={isOwed}
        isInline={isInline}
        onAction={onAction}
      />
    </View>
  );
}
