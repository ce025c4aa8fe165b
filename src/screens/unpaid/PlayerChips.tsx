import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { ChipRow, type ChipOption } from '../../components/ChipRow';
import { useIsShortWindow } from '../../components/useIsShortWindow';
import { useLayout } from '../../components/useLayout';
import type { PlayerBalance } from '../../domain/ledger';
import { usePlayerBalancesQuery } from '../../queries/players';
import { useFormatter } from '../../queries/settings';

/** The number of wrapped chips that are shown at first, and that each tap on More adds. */
const WRAPPED_CHIP_STEP = 10;

export interface PlayerSelection {
  player: PlayerBalance | null;
  onSelectPlayer: (player: PlayerBalance | null) => void;
}

/** A balance per player, largest first. Selecting one filters the list. */
export function PlayerChips({ player, onSelectPlayer }: PlayerSelection): ReactElement | null {
  const { formatMoney } = useFormatter();
  const { isWide } = useLayout();
  const isShort = useIsShortWindow();
  const { items, loadNextPage } = usePlayerBalancesQuery();
  const [wrappedCount, setWrappedCount] = useState(WRAPPED_CHIP_STEP);
  if (items.length === 0) {
    return null;
  }

  const options: ChipOption[] = [
    // No balance has an empty playerNameKey.
    { id: '', label: 'All', isActive: !player, onPress: () => onSelectPlayer(null) },
    ...items.map((item) => ({
      id: item.playerNameKey,
      label: item.playerName,
      value: formatMoney(item.totalMinor),
      isActive: item.playerNameKey === player?.playerNameKey,
      onPress: () => onSelectPlayer(item),
    })),
  ];

  function showMoreChips(): void {
    setWrappedCount(wrappedCount + WRAPPED_CHIP_STEP);
    if (wrappedCount + WRAPPED_CHIP_STEP >= items.length) {
      loadNextPage();
    }
  }

  // On a tablet a scrolling row would end mid-amount, far from the edge of the screen.
  if (isWide && !isShort) {
    return (
      <View role="radiogroup" aria-label="Player" className="flex-row flex-wrap gap-x-2 px-4">
        {options.slice(0, wrappedCount + 1).map(({ id, ...chipProps }) => (
          <Chip key={id} role="radio" {...chipProps} />
        ))}
        {items.length > wrappedCount && <Chip label="More" onPress={showMoreChips} />}
      </View>
    );
  }
  return <ChipRow label="Player" options={options} onEndReached={loadNextPage} />;
}
