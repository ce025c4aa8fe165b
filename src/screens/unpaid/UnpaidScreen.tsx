import type { DrawerScreenProps } from '@react-navigation/drawer';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CONTENT_CLASS, Screen } from '../../components/Screen';
import { SegmentedControl, type Segment } from '../../components/SegmentedControl';
import type { PlayerBalance } from '../../domain/ledger';
import { useOwedTotalQuery } from '../../queries/sessions';
import type { DrawerRoutes, UnpaidTab } from '../routes';
import { OwedList } from './OwedList';
import { SettleAllButton } from './SettleAllButton';
import { SettledList } from './SettledList';

const TAB_SEGMENTS: Segment<UnpaidTab>[] = [
  { value: 'owed', label: 'Owed' },
  { value: 'settled', label: 'Settled' },
];

/** Returns `player` with an up-to-date total, or null once nothing is owed. */
function useCurrentBalance(player: PlayerBalance | null): PlayerBalance | null {
  const { sessionCount, totalMinor } = useOwedTotalQuery(player?.playerNameKey);
  return player && sessionCount > 0 ? { ...player, totalMinor } : null;
}

export function UnpaidScreen({
  route,
  navigation,
}: DrawerScreenProps<DrawerRoutes, 'Unpaid'>): ReactElement {
  const tab = route.params?.tab ?? 'owed';
  const player = useCurrentBalance(route.params?.player ?? null);
  return (
    <Screen
      title="Unpaid"
      navigationButton="menu"
      footer={tab === 'owed' && player && <SettleAllButton player={player} />}
    >
      <View className={`${CONTENT_CLASS} pb-2`}>
        <SegmentedControl
          role="tab"
          label="Sessions"
          segments={TAB_SEGMENTS}
          value={tab}
          onChange={(nextTab) => navigation.setParams({ tab: nextTab })}
        />
      </View>
      {tab === 'owed' ? (
        <OwedList
          player={player}
          onSelectPlayer={(nextPlayer) => navigation.setParams({ player: nextPlayer })}
        />
      ) : (
        <SettledList
          filterName={route.params?.paidFilter ?? 'cashUp'}
          onFilterChange={(paidFilter) => navigation.setParams({ paidFilter })}
        />
      )}
    </Screen>
  );
}
