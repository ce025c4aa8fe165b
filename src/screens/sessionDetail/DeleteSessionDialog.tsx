import type { ReactElement } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { getAmountDueMinor } from '../../domain/charge';
import type { FinishedSession } from '../../domain/session';
import { useDeleteSessionMutation } from '../../queries/finishedSessions';
import { useFormatter } from '../../queries/settings';
import { useFeedback } from '../shared/useFeedback';

interface DeleteSessionDialogProps {
  session: FinishedSession;
  onClose: () => void;
}

export function DeleteSessionDialog({ session, onClose }: DeleteSessionDialogProps): ReactElement {
  const { showMessage } = useFeedback();
  const mutation = useDeleteSessionMutation();
  const amount = useFormatter().formatMoney(getAmountDueMinor(session));
  return (
    <ConfirmDialog
      title="Delete this session?"
      message={`The ${amount} ${session.status} is removed from your totals and reports. It cannot be undone.`}
      dismissLabel="Keep it"
      confirmLabel="Delete"
      error={mutation.error}
      onConfirm={() =>
        mutation.mutate(session.id, { onSuccess: () => showMessage('Session deleted') })
      }
      onDismiss={onClose}
    />
  );
}
