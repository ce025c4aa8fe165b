import * as z from 'zod/mini';
import { createAmountSchema, tableNameSchema } from './fieldSchemas';
import type { MoneyFormat } from './money';
import { TABLE_TYPES, type TableFields, type TableType } from './table';

export interface TableFormValues {
  name: string;
  type: TableType;
  hourlyRate: string;
}

export function createTableFormSchema(
  format: MoneyFormat,
): z.ZodMiniType<TableFields, TableFormValues> {
  return z.pipe(
    z.object({
      name: tableNameSchema,
      type: z.enum(TABLE_TYPES),
      hourlyRate: createAmountSchema(format),
    }),
    z.transform(({ name, type, hourlyRate }) => ({ name, type, hourlyRateMinor: hourlyRate })),
  );
}
