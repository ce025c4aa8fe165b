import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { getErrorMessage } from '../../domain/errorMessages';
import { hasErrorCode } from '../../domain/errors';
import type { TableFields } from '../../domain/table';
import { createTableFormSchema, type TableFormValues } from '../../domain/tableForm';
import { useFormatter } from '../../queries/settings';

interface TableForm {
  form: UseFormReturn<TableFormValues, unknown, TableFields>;
  /** The last failed write, unless it is shown on the name field. */
  writeError: Error | null;
  handleWriteError: (error: Error) => void;
  clearWriteError: () => void;
}

export function useTableForm(defaultValues: TableFormValues): TableForm {
  const [writeError, setWriteError] = useState<Error | null>(null);
  const form = useForm({
    mode: 'onChange',
    resolver: zodResolver(createTableFormSchema(useFormatter().moneyFormat)),
    defaultValues,
  });

  function handleWriteError(error: Error): void {
    const isNameTaken = hasErrorCode(error, 'TABLE_NAME_TAKEN');
    setWriteError(isNameTaken ? null : error);
    if (isNameTaken) {
      form.setError('name', { message: getErrorMessage(error) }, { shouldFocus: true });
    }
  }

  return { form, writeError, handleWriteError, clearWriteError: () => setWriteError(null) };
}
