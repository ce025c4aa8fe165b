import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Felt } from '../../components/felt/Felt';
import { FittedAmount } from '../../components/FittedAmount';
import { Text } from '../../components/Text';
import { useIsShortWindow } from '../../components/useIsShortWindow';
import { useLayout } from '../../components/useLayout';
import type { RunningSession } from '../../domain/session';
import { LiveScoreboard } from '../shared/LiveScoreboard';
import { TypeAndRate } from '../shared/TypeAndRate';
import { useLiveCharge } from '../shared/useLiveCharge';

function LiveCharge({ session }: { session: RunningSession }): ReactElement {
  const { isStacked } = useLayout();
  return (
    <View accessible className={isStacked ? '' : 'flex-row items-center gap-2'}>
      <Text color="onFelt">Charge so far</Text>
      <FittedAmount
        text={useLiveCharge(session)}
        fontSize={30}
        color="onFelt"
        isRightAligned={!isStacked}
        className={isStacked ? '' : 'flex-1'}
      />
    </View>
  );
}

export function ClockPanel({ session }: { session: RunningSession }): ReactElement {
  const { isNarrow, isWide } = useLayout();
  const isPaused = session.pausedAt !== null;
  const isTablet = !useIsShortWindow() && isWide;
  const phoneHeight = isNarrow ? 84 : 104;
  return (
    <Felt variant="inUse" className="gap-2.5 px-5 pb-4 pt-5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <TypeAndRate type={session.tableType} rateMinor={session.rateMinor} isLarge />
        <Text variant="bodyStrong" color={isPaused ? 'onFelt' : 'scoreboardDigit'}>
          {isPaused ? 'Paused' : 'In Use'}
        </Text>
      </View>
      <LiveScoreboard session={session} height={isTablet ? 150 : phoneHeight} />
      <LiveCharge session={session} />
    </Felt>
  );
}
