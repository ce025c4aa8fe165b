export const TABLE_TYPES = ['snooker', 'pool'] as const;
export type TableType = (typeof TABLE_TYPES)[number];

export const TABLE_TYPE_LABELS: Record<TableType, string> = { snooker: 'Snooker', pool: 'Pool' };

export interface Table {
  id: string;
  name: string;
  type: TableType;
  hourlyRateMinor: number;
  sortOrder: number;
  retired: boolean;
  /** ISO 8601, UTC. */
  createdAt: string;
}

export type TableFields = Pick<Table, 'name' | 'type' | 'hourlyRateMinor'>;

/** Increments a trailing number and keeps its zero padding. Returns '' if name has none. */
export function getNextTableName(name: string): string {
  const [, prefix, digits] = /^(.*?)(\d{1,9})$/.exec(name) ?? [];
  if (digits === undefined) {
    return '';
  }
  return prefix + String(Number(digits) + 1).padStart(digits.length, '0');
}
