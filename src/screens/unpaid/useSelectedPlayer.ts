import { useState } from 'react';
import type { PlayerBalance } from '../../domain/ledger';
import { useOwedTotalQuery } from '../../queries/sessions';

/** The player whose debts are listed, with the current balance. It clears when the last is paid. */
export function useSelectedPlayer(): [
  PlayerBalance | null,
  (player: PlayerBalance | null) => void,
] {
  const [player, setPlayer] = useState<PlayerBalance | null>(null);
  const { sessionCount, totalMinor } = useOwedTotalQuery(player?.playerNameKey);
  if (player && sessionCount === 0) {
    setPlayer(null);
  }
  return [player && { ...player, totalMinor }, setPlayer];
}
