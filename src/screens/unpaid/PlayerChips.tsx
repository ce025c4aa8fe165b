import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { Chip } from '../../components/Chip';
import type { PlayerBalance } from '../../domain/ledger';
import { usePlayerBalancesQuery } from '../../queries/players';
import { useFormatter } from '../../queries/settings';

export interface PlayerSelection {
  player: PlayerBalance | null;
  onSelectPlayer: (player: PlayerBalance | null) => void;
}

/** A balance per player, largest first. Selecting one filters the list. */
export function PlayerChips({ player, onSelectPlayer }: PlayerSelection): ReactElement | null {
  const { formatMoney } = useFormatter();
  const { items, loadNextPage } = usePlayerBalancesQuery();
  if (items.length === 0) {
    return null;
  }
  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label="Player"
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="gap-2 px-4"
      data={items}
      keyExtractor={(item) => item.playerNameKey}
      onEndReached={loadNextPage}
      ListHeaderComponent={
        <Chip role="radio" label="All" isActive={!player} onPress={() => onSelectPlayer(null)} />
      }
      renderItem={({ item }) => (
        <Chip
          role="radio"
          label={item.playerName}
          value={formatMoney(item.totalMinor)}
          isActive={item.playerNameKey === player?.playerNameKey}
          onPress={() => onSelectPlayer(item)}
        />
      )}
    />
  );
}
