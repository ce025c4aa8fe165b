import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Felt } from '../../components/felt/Felt';
import { FittedAmount } from '../../components/FittedAmount';
import { Text } from '../../components/Text';
import { useIsShortWindow } from '../../components/useIsShortWindow';
import { useLayout } from '../../components/useLayout';
import type { RunningSession } from '../../domain/session';
import { countVisibleCharacters } from '../../domain/text';
import { useFormatter } from '../../queries/settings';
import { LiveScoreboard } from '../shared/LiveScoreboard';
import { TypeAndRate } from '../shared/TypeAndRate';
import { useLiveCharge } from '../shared/useLiveCharge';

/** On a narrow screen, a longer charge goes below its label to keep a large font. */
const MAX_INLINE_CHARGE_LENGTH = 10;

function LiveCharge({ session }: { session: RunningSession }): ReactElement {
  const layout = useLayout();
  const charge = useLiveCharge(session);
  const isStacked =
    layout.isStacked ||
    (layout.isNarrow && countVisibleCharacters(charge) > MAX_INLINE_CHARGE_LENGTH);
  return (
    <View accessible className={isStacked ? '' : 'flex-row items-center gap-2'}>
      <Text color="onFelt">Charge so far</Text>
      <FittedAmount
        text={charge}
        fontSize={30}
        color="onFelt"
        isRightAligned={!isStacked}
        className={isStacked ? '' : 'flex-1'}
      />
    </View>
  );
}

/** On a narrow screen, a longer rate fits beside the status only in the small size. */
const MAX_LARGE_RATE_LENGTH = 9;

export function ClockPanel({ session }: { session: RunningSession }): ReactElement {
  const { isNarrow, isWide } = useLayout();
  const isPaused = session.pausedAt !== null;
  const isTablet = !useIsShortWindow() && isWide;
  const rate = useFormatter().formatRate(session.rateMinor);
  const isRateLarge = !isNarrow || countVisibleCharacters(rate) <= MAX_LARGE_RATE_LENGTH;
  const phoneHeight = isNarrow ? 84 : 104;
  return (
    <Felt variant="inUse" className="gap-2.5 px-5 pb-4 pt-5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <TypeAndRate type={session.tableType} rateMinor={session.rateMinor} isLarge={isRateLarge} />
        <Text variant="bodyStrong" color={isPaused ? 'onFelt' : 'scoreboardDigit'}>
          {isPaused ? 'Paused' : 'In Use'}
        </Text>
      </View>
      <LiveScoreboard session={session} height={isTablet ? 150 : phoneHeight} />
      <LiveCharge session={session} />
    </Felt>
  );
}
