import {
  createTable,
  findNewestTable,
  getTable,
  listTables,
  reorderTable,
  restoreTable,
  retireTable,
  updateTable,
} from '../database/tables';
import type { Table, TableFields } from '../domain/table';
import { useDatabaseMutation, useDatabaseQuery, type Mutation } from './databaseHooks';
import { useDependencies } from './dependencies';

/** Active tables in display order, then retired ones. */
export function useTablesQuery(): Table[] {
  return useDatabaseQuery(['tables'], listTables);
}

export function useTableQuery(tableId: string): Table {
  return useDatabaseQuery(['table', tableId], (database) => getTable(database, tableId));
}

export function useNewestTableQuery(): Table | null {
  return useDatabaseQuery(['newestTable'], findNewestTable);
}

export function useCreateTableMutation(): Mutation<TableFields> {
  const { generateId } = useDependencies();
  return useDatabaseMutation((database, fields, currentTime) =>
    createTable(database, generateId(), fields, currentTime),
  );
}

export function useUpdateTableMutation(): Mutation<Table> {
  return useDatabaseMutation((database, table) => updateTable(database, table.id, table));
}

export function useRestoreTableMutation(): Mutation<Table> {
  return useDatabaseMutation((database, table) => restoreTable(database, table.id, table));
}

export function useRetireTableMutation(): Mutation<string> {
  return useDatabaseMutation(retireTable);
}

export function useReorderTableMutation(): Mutation<{ tableId: string; offset: -1 | 1 }> {
  return useDatabaseMutation((database, { tableId, offset }) =>
    reorderTable(database, tableId, offset),
  );
}
