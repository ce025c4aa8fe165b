import { insertTable } from '../../builders';
import { tap } from '../../userActions';

export const CARD = /^Table 1,/;
export const STATUS_SQL = 'SELECT status FROM sessions';

/** Returns a function that taps the named buttons in order. */
export function createTapSequence(...names) {
  return async () => {
    for (const name of names) {
      await tap(name);
    }
  };
}

export function insertTwoTables(database, hourlyRateMinor = 1200) {
  const table = insertTable(database);
  insertTable(database, { name: 'Table 2', hourlyRateMinor });
  return table;
}
