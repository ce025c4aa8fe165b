import { useEffect, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { Button } from '../../components/Button';
import { SaveFooter } from '../../components/SaveFooter';
import { Screen } from '../../components/Screen';
import { formatAmountInput } from '../../domain/amountInput';
import { isolateText } from '../../domain/text';
import { useRunningSessionsQuery } from '../../queries/runningSessions';
import { useFormatter } from '../../queries/settings';
import {
  useRestoreTableMutation,
  useRetireTableMutation,
  useTableQuery,
  useUpdateTableMutation,
} from '../../queries/tables';
import { getShowDrawerScreenAction, type StackScreenProps } from '../routes';
import { useDiscardGuard } from '../shared/useDiscardGuard';
import { useFeedback } from '../shared/useFeedback';
import { TableFormFields } from './TableFormFields';
import { useTableForm } from './useTableForm';

/** Saving a retired table restores it. */
export function EditTableScreen({ route }: StackScreenProps<'EditTable'>): ReactElement {
  const { tableId, nameError } = route.params;
  const { moneyFormat } = useFormatter();
  const { showMessage } = useFeedback();
  const table = useTableQuery(tableId);
  const session = useRunningSessionsQuery().find((running) => running.tableId === tableId);
  const updateMutation = useUpdateTableMutation();
  const restoreMutation = useRestoreTableMutation();
  const retireMutation = useRetireTableMutation();
  const { form, writeError, handleWriteError } = useTableForm({
    name: table.name,
    type: table.type,
    hourlyRate: formatAmountInput(table.hourlyRateMinor, moneyFormat),
  });
  const { discardDialog, leaveScreen } = useDiscardGuard(form.formState.isDirty);
  const { setError } = form;
  const showTables = (): void => leaveScreen(getShowDrawerScreenAction('Tables'));

  useEffect(() => {
    if (nameError) {
      setError('name', { message: nameError });
    }
  }, [nameError, setError]);

  const save = form.handleSubmit((fields) =>
    (table.retired ? restoreMutation : updateMutation).mutate(
      { ...table, ...fields },
      { onSuccess: showTables, onError: handleWriteError },
    ),
  );

  function handleRetired(): void {
    showMessage(`${isolateText(table.name)} retired. Restore it from Edit tables.`);
    showTables();
  }

  const footer = (
    <>
      <SaveFooter
        label={table.retired ? 'Save and restore' : 'Save'}
        error={writeError}
        onSave={save}
      />
      {!table.retired && (
        <Button
          variant="dangerText"
          isCompact
          label="Retire table"
          onPress={() =>
            retireMutation.mutate(tableId, { onSuccess: handleRetired, onError: handleWriteError })
          }
        />
      )}
    </>
  );

  return (
    <Screen
      title={table.retired ? 'Restore table' : 'Edit table'}
      navigationButton="close"
      footer={footer}
    >
      <FormProvider {...form}>
        <TableFormFields session={session} />
      </FormProvider>
      {discardDialog}
    </Screen>
  );
}
