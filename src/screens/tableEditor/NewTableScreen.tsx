import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { Button } from '../../components/Button';
import { SaveFooter } from '../../components/SaveFooter';
import { Screen } from '../../components/Screen';
import { formatAmountInput } from '../../domain/amountInput';
import { getNextTableName, type TableFields } from '../../domain/table';
import { isolateText } from '../../domain/text';
import { useFormatter } from '../../queries/settings';
import { useCreateTableMutation, useNewestTableQuery } from '../../queries/tables';
import { getShowDrawerScreenAction } from '../routes';
import { useDiscardGuard } from '../shared/useDiscardGuard';
import { useFeedback } from '../shared/useFeedback';
import { TableFormFields } from './TableFormFields';
import { useTableForm } from './useTableForm';

export function NewTableScreen(): ReactElement {
  const { moneyFormat } = useFormatter();
  const { showMessage } = useFeedback();
  const previousTable = useNewestTableQuery();
  const createMutation = useCreateTableMutation();
  const { form, writeError, handleWriteError, clearWriteError } = useTableForm({
    name: '',
    type: previousTable?.type ?? 'snooker',
    hourlyRate: previousTable ? formatAmountInput(previousTable.hourlyRateMinor, moneyFormat) : '',
  });
  const { discardDialog, leaveScreen } = useDiscardGuard(form.formState.isDirty);

  function saveTable(onSaved: (fields: TableFields) => void): void {
    form.handleSubmit((fields) =>
      createMutation.mutate(fields, {
        onSuccess: () => onSaved(fields),
        onError: handleWriteError,
      }),
    )();
  }

  function prepareNextTable({ name }: TableFields): void {
    showMessage(`${isolateText(name)} added`);
    clearWriteError();
    form.reset({ ...form.getValues(), name: getNextTableName(name) });
  }

  const footer = (
    <>
      <SaveFooter
        error={writeError}
        onSave={() => saveTable(() => leaveScreen(getShowDrawerScreenAction('Tables')))}
      />
      <Button
        variant="text"
        isCompact
        label="Save and add another"
        onPress={() => saveTable(prepareNextTable)}
      />
    </>
  );

  return (
    <Screen title="New table" navigationButton="close" footer={footer}>
      <FormProvider {...form}>
        <TableFormFields />
      </FormProvider>
      {discardDialog}
    </Screen>
  );
}
