import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { useLayout } from '../../components/useLayout';
import type { PlayerBalance } from '../../domain/ledger';
import { isolateText } from '../../domain/text';
import { useFormatter } from '../../queries/settings';
import { usePaymentActions } from '../shared/usePaymentActions';

/** On a phone, a longer label wraps, so it leaves the name to the chip and rows above it. */
const MAX_LABEL_LENGTH = 36;
const MAX_NARROW_LABEL_LENGTH = 30;

export function SettleAllButton({ player }: { player: PlayerBalance }): ReactElement {
  const { formatMoney } = useFormatter();
  const { isNarrow, isWide } = useLayout();
  const { settlePlayer } = usePaymentActions();
  const amount = formatMoney(player.totalMinor);
  const fullLabel = `Settle all for ${isolateText(player.playerName)} · ${amount}`;
  const isNameShown =
    isWide || fullLabel.length <= (isNarrow ? MAX_NARROW_LABEL_LENGTH : MAX_LABEL_LENGTH);
  return (
    <Button
      label={isNameShown ? fullLabel : `Settle all · ${amount}`}
      hint={isNameShown ? undefined : player.playerName}
      onPress={() => settlePlayer(player.playerNameKey, player.playerName)}
    />
  );
}
