import type { ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { isDeleteConfirmation } from '../../domain/settingsForm';
import {
  useDataSummaryQuery,
  useDeleteAllDataMutation,
  useFormatter,
} from '../../queries/settings';

interface DeleteAllDialogProps {
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteAllDialog({ onDeleted, onClose }: DeleteAllDialogProps): ReactElement {
  const { formatCount, formatMoney } = useFormatter();
  const { tableCount, sessionCount, runningCount, owedMinor } = useDataSummaryQuery();
  const mutation = useDeleteAllDataMutation();
  const form = useForm({ defaultValues: { confirmation: '' } });
  const confirmation = useWatch({ control: form.control, name: 'confirmation' });
  const runningSuffix = runningCount > 0 ? ` (${runningCount} running)` : '';

  const message = (
    <>
      This removes everything:
      {`\n• ${formatCount(tableCount, 'table')} and your settings`}
      {`\n• ${formatCount(sessionCount, 'session')}${runningSuffix}`}
      {owedMinor > 0 && (
        <Text
          variant="bodyStrong"
          color="danger"
        >{`\n• ${formatMoney(owedMinor)} still owed`}</Text>
      )}
      {'\nIt cannot be undone.'}
    </>
  );

  return (
    <ConfirmDialog
      title="Delete all data?"
      message={message}
      dismissLabel="Keep data"
      confirmLabel="Delete"
      isConfirmDisabled={!isDeleteConfirmation(confirmation)}
      error={mutation.error}
      onConfirm={() => mutation.mutate(undefined, { onSuccess: onDeleted })}
      onDismiss={onClose}
    >
      <FormProvider {...form}>
        <TextField
          name="confirmation"
          label="Type DELETE to confirm"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </FormProvider>
    </ConfirmDialog>
  );
}
