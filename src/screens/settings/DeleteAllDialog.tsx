import type { ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { isDeleteConfirmation } from '../../domain/settingsForm';
import { preventLineBreaks } from '../../domain/text';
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
  const tables = preventLineBreaks(formatCount(tableCount, 'table'));
  const sessions = preventLineBreaks(formatCount(sessionCount, 'session'));
  const running =
    runningCount > 0 ? ` ${preventLineBreaks(`(${runningCount} still running)`)}` : '';

  const message = (
    <>
      {`This removes ${tables}, ${sessions}${running} and your settings`}
      {owedMinor > 0 && (
        <>
          , including{' '}
          <Text variant="bodyStrong" color="danger">{`${formatMoney(owedMinor)} still owed`}</Text>
        </>
      )}
      . It cannot be undone.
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
