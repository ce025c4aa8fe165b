import { getAmountDueMinor } from '../../domain/charge';
import type { FinishedSession, SessionChange } from '../../domain/session';
import { sumBy } from '../../domain/sumBy';
import { isolateText } from '../../domain/text';
import {
  useMarkUnpaidMutation,
  useSettlePlayerMutation,
  useSettleSessionMutation,
  useUndoPaymentsMutation,
} from '../../queries/finishedSessions';
import { useFormatter } from '../../queries/settings';
import { useFeedback } from './useFeedback';

interface PaymentActions {
  settleSession: (session: FinishedSession, tableName: string) => void;
  settlePlayer: (playerNameKey: string, playerName: string) => void;
  markUnpaid: (session: FinishedSession, tableName: string) => void;
}

/** Each action shows its result in a toast with Undo. */
export function usePaymentActions(): PaymentActions {
  const { formatMoney } = useFormatter();
  const { showError, showUndo } = useFeedback();
  const settleSessionMutation = useSettleSessionMutation();
  const settlePlayerMutation = useSettlePlayerMutation();
  const markUnpaidMutation = useMarkUnpaidMutation();
  const undoMutation = useUndoPaymentsMutation();

  function showResult(action: string, name: string, changes: SessionChange[]): void {
    const amount = formatMoney(sumBy(changes, ({ after }) => getAmountDueMinor(after)));
    showUndo({
      message: `${action} ${amount} for ${isolateText(name)}`,
      undo: () => undoMutation.mutateAsync(changes),
      undoneMessage: `Undone: ${amount} is ${changes[0]?.before.status} again`,
    });
  }

  return {
    settleSession: ({ id, playerName }, tableName) =>
      settleSessionMutation.mutate(id, {
        onSuccess: (change) => showResult('Settled', playerName || tableName, [change]),
        onError: showError,
      }),
    settlePlayer: (playerNameKey, playerName) =>
      settlePlayerMutation.mutate(playerNameKey, {
        onSuccess: (changes) => showResult('Settled', playerName, changes),
        onError: showError,
      }),
    markUnpaid: ({ id, playerName }, tableName) =>
      markUnpaidMutation.mutate(id, {
        onSuccess: (change) => showResult('Marked unpaid:', playerName || tableName, [change]),
        onError: showError,
      }),
  };
}
