import * as z from 'zod/mini';
import { currencySymbolSchema } from './fieldSchemas';
import { normalizeName } from './text';

export const currencyFormSchema = z.object({ currencySymbol: currencySymbolSchema });

/** Case and surrounding spaces are ignored, because keyboards change both. */
export function isDeleteConfirmation(text: string): boolean {
  return normalizeName(text).toUpperCase() === 'DELETE';
}
