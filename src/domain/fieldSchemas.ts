import * as z from 'zod/mini';
import { getAmountErrorMessage, parseAmount } from './amountInput';
import { convertToAsciiDigits } from './digits';
import type { MoneyFormat } from './money';
import {
  countCodePoints,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_SYMBOL_LENGTH,
  normalizeName,
  normalizeNote,
} from './text';

/** Parses the text of one input field. */
export type FieldSchema<Output> = z.ZodMiniType<Output, string>;

/** Records a validation message inside a transform, which then returns this function's result. */
export function rejectInput(payload: z.core.ParsePayload, message: string, field?: string): never {
  payload.issues.push({
    code: 'custom',
    message,
    input: payload.value,
    path: field ? [field] : [],
  });
  return z.NEVER;
}

function createFieldSchema<Output>(
  parseText: (text: string, payload: z.core.ParsePayload) => Output,
): FieldSchema<Output> {
  return z.pipe(z.string(), z.transform(parseText));
}

function createTextSchema(
  normalizeText: (text: string) => string,
  maxLength: number,
  emptyMessage?: string,
): FieldSchema<string> {
  return createFieldSchema((input, payload) => {
    const text = normalizeText(input);
    if (text === '' && emptyMessage) {
      return rejectInput(payload, emptyMessage);
    }
    if (countCodePoints(text) > maxLength) {
      return rejectInput(payload, `Use ${maxLength} characters or fewer.`);
    }
    return text;
  });
}

export const tableNameSchema = createTextSchema(normalizeName, MAX_NAME_LENGTH, 'Enter a name.');
export const playerNameSchema = createTextSchema(normalizeName, MAX_NAME_LENGTH);
export const noteSchema = createTextSchema(normalizeNote, MAX_NOTE_LENGTH);
export const currencySymbolSchema = createTextSchema(
  normalizeName,
  MAX_SYMBOL_LENGTH,
  'Enter a symbol, like £ or Rs.',
);

/** An empty field is zero. */
export function createCountSchema(maxCount: number, message: string): FieldSchema<number> {
  return createFieldSchema((input, payload) => {
    const text = convertToAsciiDigits(normalizeName(input));
    const isValid = /^\d*$/.test(text) && Number(text) <= maxCount;
    return isValid ? Number(text) : rejectInput(payload, message);
  });
}

/** With isOptional, an empty field is zero. */
export function createAmountSchema(
  format: MoneyFormat,
  { isOptional = false } = {},
): FieldSchema<number> {
  return createFieldSchema((input, payload) => {
    const result = parseAmount(input, format);
    if ('amountMinor' in result) {
      return result.amountMinor;
    }
    if (isOptional && result.errorCode === 'EMPTY') {
      return 0;
    }
    return rejectInput(payload, getAmountErrorMessage(result.errorCode, format));
  });
}
