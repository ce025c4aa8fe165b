import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import type { PlayerBalance } from '../../domain/ledger';
import { isolateText } from '../../domain/text';
import { useFormatter } from '../../queries/settings';
import { usePaymentActions } from '../shared/usePaymentActions';

export function SettleAllButton({ player }: { player: PlayerBalance }): ReactElement {
  const { formatMoney } = useFormatter();
  const { settlePlayer } = usePaymentActions();
  return (
    <Button
      label={`Settle all for ${isolateText(player.playerName)}`}
      amount={formatMoney(player.totalMinor)}
      onPress={() => settlePlayer(player.playerNameKey, player.playerName)}
    />
  );
}
