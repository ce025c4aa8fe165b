import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { RunningSession } from '../../domain/session';
import { getRunningPlayedMs } from '../../domain/sessionClock';
import { TABLE_TYPE_LABELS } from '../../domain/table';
import { formatSpokenDuration } from '../../domain/timeFormat';
import { useFormatter } from '../../queries/settings';
import { useCurrentTime } from '../../queries/useCurrentTime';
import { LiveScoreboard } from '../shared/LiveScoreboard';
import { useLiveCharge } from '../shared/useLiveCharge';
import { useSessionWarning } from '../shared/useSessionWarning';
import { CardHeader } from './CardHeader';
import { getCardPaddingClass, isLargeCard, type CardActions } from './cardLayout';

interface InUseContentProps {
  tableName: string;
  session: RunningSession;
  width: number;
  isStacked: boolean;
  actions?: CardActions;
}

/** Apart from the scoreboard, this re-renders once a minute. */
export function InUseContent(props: InUseContentProps): ReactElement {
  const { tableName, session, width, isStacked, actions } = props;
  const { formatCount, formatRate } = useFormatter();
  const charge = useLiveCharge(session);
  const warning = useSessionWarning(session)?.message;
  const duration = useCurrentTime((time) =>
    formatSpokenDuration(getRunningPlayedMs(session, time)),
  );
  const isPaused = session.pausedAt !== null;
  const status = isPaused ? 'Paused' : 'In Use';
  const frames = formatCount(session.frames, 'frame');
  const type = TABLE_TYPE_LABELS[session.tableType];
  const rate = formatRate(session.rateMinor);
  const sentence = [tableName, type, rate, status, duration, frames, charge, warning];
  const pressProps = {
    disabled: !actions,
    onPress: actions?.onPress,
    onLongPress: actions?.onLongPress,
  };

  return (
    // An accessible control hides its children, so the card's button and the pill are siblings.
    // This outer control only extends the touch area to the rest of the card.
    <Touchable
      {...pressProps}
      role="none"
      accessible={false}
      tabIndex={-1}
      className={`grow gap-1.5 ${getCardPaddingClass(width)}`}
    >
      <Touchable
        {...pressProps}
        aria-label={sentence.filter(Boolean).join(', ')}
        className="grow gap-1"
      >
        <CardHeader
          name={tableName}
          type={session.tableType}
          rateMinor={session.rateMinor}
          isStacked={isStacked}
        />
        {/* The spare height goes here, so that the scoreboards of a row of cards are level. */}
        <View className="grow justify-end gap-1">
          {warning && (
            <View className="rounded-md bg-warningMuted py-0.5">
              <Text variant="small" color="warning" className="text-center tracking-[-0.3px]">
                {warning}
              </Text>
            </View>
          )}
          <View importantForAccessibility="no-hide-descendants">
            <LiveScoreboard session={session} height={isLargeCard(width) ? 64 : 48} />
          </View>
        </View>
      </Touchable>
      <View className="flex-row flex-wrap items-center justify-between gap-y-1.5">
        {/* The status takes the spare width, so the pill widens only on a line of its own. */}
        <View aria-hidden className={isStacked ? 'w-full flex-row justify-between' : 'grow-[1000]'}>
          <Text variant="smallStrong" color={isPaused ? 'onFelt' : 'scoreboardDigit'}>
            {status}
          </Text>
          <Text variant="small" color="onFelt">
            {frames}
          </Text>
        </View>
        <Touchable
          aria-label={`Stop ${tableName}`}
          disabled={!actions}
          onPress={actions?.onStop}
          className="-my-1.5 min-h-11 grow justify-center py-1.5"
        >
          <View className="min-h-8 flex-row items-center justify-center gap-1 rounded-full bg-scoreboardDigit px-2">
            <Icon glyph={Square} size={10} color="scoreboard" isFilled />
            <Text variant="captionStrong" color="scoreboard" isTabular>
              {charge}
            </Text>
          </View>
        </Touchable>
      </View>
    </Touchable>
  );
}
