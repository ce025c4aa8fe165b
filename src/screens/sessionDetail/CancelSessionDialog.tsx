import type { ReactElement } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import type { RunningSession } from '../../domain/session';
import { isolateText } from '../../domain/text';
import { useCancelSessionMutation } from '../../queries/runningSessions';
import { useFeedback } from '../shared/useFeedback';
import { useLiveCharge } from '../shared/useLiveCharge';

interface CancelSessionDialogProps {
  session: RunningSession;
  tableName: string;
  onClose: () => void;
}

export function CancelSessionDialog(props: CancelSessionDialogProps): ReactElement {
  const { session, tableName, onClose } = props;
  const { showMessage } = useFeedback();
  const mutation = useCancelSessionMutation();
  const charge = useLiveCharge(session);
  return (
    <ConfirmDialog
      title="Cancel this session?"
      message={`${isolateText(tableName)} becomes free, and the ${charge} so far is not charged or recorded.`}
      dismissLabel="Keep it"
      confirmLabel="Cancel it"
      error={mutation.error}
      onConfirm={() =>
        mutation.mutate(session.id, { onSuccess: () => showMessage('Session cancelled') })
      }
      onDismiss={onClose}
    />
  );
}
