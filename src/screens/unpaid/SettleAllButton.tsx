import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../components/Button';
import type { PlayerBalance } from '../../domain/ledger';
import { isolateText } from '../../domain/text';
import { useFormatter } from '../../queries/settings';
import { MAX_CONTENT_WIDTH } from '../../theme/layout';
import { usePaymentActions } from '../shared/usePaymentActions';

/** The window width that one character of the label needs, with its share of the margins. */
const WIDTH_PER_CHARACTER = 10.5;

export function SettleAllButton({ player }: { player: PlayerBalance }): ReactElement {
  const { formatMoney } = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const { settlePlayer } = usePaymentActions();
  const amount = formatMoney(player.totalMinor);
  const fullLabel = `Settle all for ${isolateText(player.playerName)} · ${amount}`;
  // A label that would wrap leaves the name to the chip and rows above it.
  const isNameShown =
    fullLabel.length * WIDTH_PER_CHARACTER * fontScale <= Math.min(width, MAX_CONTENT_WIDTH);
  return (
    <Button
      label={isNameShown ? fullLabel : `Settle all · ${amount}`}
      hint={isNameShown ? undefined : player.playerName}
      onPress={() => settlePlayer(player.playerNameKey, player.playerName)}
    />
  );
}
