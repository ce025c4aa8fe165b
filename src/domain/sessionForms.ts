import * as z from 'zod/mini';
import { formatAmountInput } from './amountInput';
import { calculateBill, type Bill, type BillBasis, type BillEdit } from './bill';
import { getErrorMessage } from './errorMessages';
import { DomainError, type DomainErrorCode } from './errors';
import {
  createAmountSchema,
  createCountSchema,
  noteSchema,
  playerNameSchema,
  rejectInput,
} from './fieldSchemas';
import type { MoneyFormat } from './money';
import { MAX_FRAMES, type RunningSession, type Session } from './session';
import { applyStartEdit, getPausedMinutes, type StartEdit } from './timesEdit';

export type AdjustmentKind = 'discount' | 'extra';

export interface StartFormValues {
  startedAt: number;
  pausedMinutes: string;
}

/** The fields of the charge sheet and of Edit session. */
export interface BillFormValues extends StartFormValues {
  endedAt: number;
  adjustmentKind: AdjustmentKind;
  adjustmentAmount: string;
  frames: string;
  playerName: string;
  note: string;
}

export interface SessionEdit extends BillEdit {
  frames: number;
  playerName: string;
  note: string;
}

export interface BillFormContext {
  basis: BillBasis;
  moneyFormat: MoneyFormat;
  getCurrentTime: () => number;
}

type ErrorFields = Partial<Record<DomainErrorCode, keyof BillFormValues>>;

const START_ERROR_FIELDS: ErrorFields = { NO_PLAYED_TIME: 'pausedMinutes' };
const BILL_ERROR_FIELDS: ErrorFields = {
  ...START_ERROR_FIELDS,
  START_IN_FUTURE: 'startedAt',
  DISCOUNT_EXCEEDS_CHARGE: 'adjustmentAmount',
};

const pausedMinutesSchema = createCountSchema(Number.MAX_SAFE_INTEGER, 'Enter whole minutes.');
const framesSchema = createCountSchema(MAX_FRAMES, `Enter 0 to ${MAX_FRAMES}.`);

export const playerFormSchema = z.object({ playerName: playerNameSchema });

/** Runs `apply`, and reports a broken rule as a message on the field that getField names. */
function reportRuleErrors<Result>(
  payload: z.core.ParsePayload,
  getField: (code: DomainErrorCode) => string,
  apply: () => Result,
): Result {
  try {
    return apply();
  } catch (error) {
    if (error instanceof DomainError) {
      return rejectInput(payload, getErrorMessage(error), getField(error.code));
    }
    throw error;
  }
}

export function getStartFormValues(times: {
  startedAt: number;
  pausedMs: number;
}): StartFormValues {
  return { startedAt: times.startedAt, pausedMinutes: String(getPausedMinutes(times.pausedMs)) };
}

export function createStartFormSchema(
  session: RunningSession,
  getCurrentTime: () => number,
): z.ZodMiniType<StartEdit, StartFormValues> {
  return z.pipe(
    z.object({ startedAt: z.number(), pausedMinutes: pausedMinutesSchema }),
    z.transform((edit, payload) => {
      reportRuleErrors(
        payload,
        (code) => START_ERROR_FIELDS[code] ?? 'startedAt',
        () => applyStartEdit(session, edit, getCurrentTime()),
      );
      return edit;
    }),
  );
}

export function getBillFormValues(session: Session, context: BillFormContext): BillFormValues {
  const { adjustmentMinor, frames, playerName, note } = session;
  return {
    ...getStartFormValues(context.basis),
    endedAt: context.basis.endedAt,
    adjustmentKind: adjustmentMinor > 0 ? 'extra' : 'discount',
    adjustmentAmount:
      adjustmentMinor === 0
        ? ''
        : formatAmountInput(Math.abs(adjustmentMinor), context.moneyFormat),
    frames: String(frames),
    playerName,
    note,
  };
}

export function createBillFormSchema(
  context: BillFormContext,
): z.ZodMiniType<{ edit: SessionEdit; bill: Bill }, BillFormValues> {
  return z.pipe(
    z.object({
      startedAt: z.number(),
      endedAt: z.number(),
      pausedMinutes: pausedMinutesSchema,
      adjustmentKind: z.enum(['discount', 'extra']),
      adjustmentAmount: createAmountSchema(context.moneyFormat, { isOptional: true }),
      frames: framesSchema,
      playerName: playerNameSchema,
      note: noteSchema,
    }),
    z.transform(({ adjustmentKind, adjustmentAmount, ...fields }, payload) => {
      // Subtraction instead of negation, which would give -0.
      const adjustmentMinor = adjustmentKind === 'extra' ? adjustmentAmount : 0 - adjustmentAmount;
      const edit = { ...fields, adjustmentMinor };
      const bill = reportRuleErrors(
        payload,
        (code) => BILL_ERROR_FIELDS[code] ?? 'endedAt',
        () => calculateBill(context.basis, edit, context.getCurrentTime()),
      );
      return { edit, bill };
    }),
  );
}

/** The bill for the values so far. An invalid adjustment is left out; invalid times give null. */
export function previewBill(values: BillFormValues, context: BillFormContext): Bill | null {
  const schema = createBillFormSchema(context);
  const billValues = { ...values, frames: '', playerName: '', note: '' };
  const result =
    schema.safeParse(billValues).data ??
    schema.safeParse({ ...billValues, adjustmentAmount: '' }).data;
  return result?.bill ?? null;
}
