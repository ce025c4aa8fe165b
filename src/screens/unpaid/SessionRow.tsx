import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { TypeBall } from '../../components/felt/Balls';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLayout } from '../../components/useLayout';
import type { SessionListItem } from '../../domain/ledger';
import { getAmountDueMinor } from '../../domain/charge';
import type { Formatter } from '../../domain/formatter';
import { getPlayedMs } from '../../domain/sessionClock';
import { isolateText, preventLineBreaks } from '../../domain/text';
import { MINUTE_MS } from '../../domain/time';
import { formatDate, formatDuration, formatRelativeDate } from '../../domain/timeFormat';
import { useFormatter } from '../../queries/settings';
import { useToday } from '../../queries/useCurrentTime';
import { fontSizes } from '../../theme/tokens';
import { useStackNavigation } from '../routes';

/** A longer amount leaves too little room beside the button, so it goes above it. */
const MAX_INLINE_AMOUNT_LENGTH = 7;
/** A longer title takes the full width and a line for each name, with the amount and button below. */
const MAX_INLINE_TITLE_LENGTH = 30;

function describeTimes(session: SessionListItem, formatter: Formatter, today: number): string {
  const { startedAt, paidAt } = session;
  const playedMinutes = Math.max(1, Math.ceil(getPlayedMs(session) / MINUTE_MS));
  const duration = preventLineBreaks(formatDuration(playedMinutes * MINUTE_MS));
  if (paidAt === null) {
    return `${formatRelativeDate(startedAt, today)} ${formatter.formatTime(startedAt)} · ${duration}`;
  }
  const playedOn = isSameDay(startedAt, paidAt) ? '' : ` on ${formatDate(startedAt, today)}`;
  return `Paid ${formatter.formatTimestamp(paidAt, today)} · ${duration}${playedOn}`;
}

interface SessionRowProps {
  session: SessionListItem;
  onAction: () => void;
}

export function SessionRow({ session, onAction }: SessionRowProps): ReactElement {
  const navigation = useStackNavigation();
  const formatter = useFormatter();
  const layout = useLayout();
  const { fontScale } = useWindowDimensions();
  const { playerName, tableName, note } = session;
  const isTitleLong = (playerName + tableName).length > MAX_INLINE_TITLE_LENGTH;
  const isStacked = layout.isStacked || (isTitleLong && !layout.isWide);
  const hasTableLine = playerName !== '' && (isStacked || isTitleLong);
  const times = describeTimes(session, formatter, useToday());
  const amount = formatter.formatMoney(getAmountDueMinor(session));
  const title = [playerName, tableName].filter(Boolean).join(', ');
  const isOwed = session.status === 'owed';
  const hasRoom = layout.isWide || (!layout.isNarrow && amount.length <= MAX_INLINE_AMOUNT_LENGTH);
  const isInline = isStacked || (isOwed && hasRoom);

  return (
    <View className={isStacked ? '' : 'flex-row items-center gap-2'}>
      <Touchable
        aria-label={[title, times, amount, note].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
        className={`min-h-[64px] gap-px self-stretch pt-3 ${isStacked ? '' : 'flex-1 pb-3'}`}
      >
        <View className="flex-row gap-1.5">
          <View className="justify-center" style={{ height: fontSizes[15].lineHeight * fontScale }}>
            <TypeBall type={session.tableType} />
          </View>
          <Text variant="bodyStrong" className="shrink">
            {isolateText(playerName || tableName)}
            {playerName !== '' && !hasTableLine && (
              <Text color="textMuted">{` · ${isolateText(tableName)}`}</Text>
            )}
          </Text>
        </View>
        {hasTableLine && <Text color="textMuted">{isolateText(tableName)}</Text>}
        <Text variant="caption" color="textMuted">
          {times}
        </Text>
        {note !== '' && (
          <Text variant="caption" numberOfLines={2}>
            {isolateText(note)}
          </Text>
        )}
      </Touchable>
      <View
        className={
          isInline
            ? 'flex-row flex-wrap items-center justify-end gap-x-2.5 py-2'
            : 'items-end self-start pt-[11px]'
        }
      >
        <Text aria-hidden variant="largeStrong" isTabular>
          {amount}
        </Text>
        {isOwed ? (
          <Button
            variant="tonal"
            isCompact
            label="Settle"
            hint={title}
            onPress={onAction}
            className={isInline ? '' : 'mb-2.5 mt-1'}
          />
        ) : (
          <Touchable
            aria-label="Mark unpaid"
            accessibilityHint={title}
            onPress={onAction}
            className={`min-h-11 justify-center ${isInline ? '' : '-mt-3'}`}
          >
            <Text variant="captionStrong" color="primary">
              Mark unpaid
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}
