import { useWatch, type UseFormReturn } from 'react-hook-form';
import type { Bill, BillBasis } from '../../domain/bill';
import type { Session } from '../../domain/session';
import {
  createBillFormSchema,
  getBillFormValues,
  previewBill,
  type BillFormValues,
  type SessionEdit,
} from '../../domain/sessionForms';
import { useDependencies } from '../../queries/dependencies';
import { useFormatter } from '../../queries/settings';
import { useCrossValidatedForm } from './useCrossValidatedForm';

interface BillForm {
  form: UseFormReturn<BillFormValues, unknown, { edit: SessionEdit; bill: Bill }>;
  /** For the values so far; null while the times are invalid. */
  bill: Bill | null;
}

export function useBillForm(session: Session, basis: BillBasis): BillForm {
  const { getCurrentTime } = useDependencies();
  const context = { basis, moneyFormat: useFormatter().moneyFormat, getCurrentTime };
  const defaultValues = getBillFormValues(session, context);
  const form = useCrossValidatedForm(createBillFormSchema(context), defaultValues);
  const values = useWatch({ control: form.control });
  return { form, bill: previewBill({ ...defaultValues, ...values }, context) };
}
