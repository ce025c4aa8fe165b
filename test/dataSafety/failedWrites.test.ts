import { createTestDatabase } from '../database';
import { dumpDatabase } from './dumpDatabase';
import { INJECTED_MESSAGE, injectFailure, recordStatements } from './injectFailure';
import { WRITE_FACTORIES } from './writes';

describe.each(Object.entries(WRITE_FACTORIES))('%s', (_, createWrite) => {
  let statements;

  beforeAll(() => {
    const database = createTestDatabase();
    statements = recordStatements(database, createWrite(database));
  });

  test('is one transaction from its first statement to its last', () => {
    expect(statements.lastIndexOf('BEGIN IMMEDIATE')).toBe(0);
    expect(statements.indexOf('COMMIT')).toBe(statements.length - 1);
  });

  test('changes nothing if any one of its statements fails', () => {
    const database = createTestDatabase();
    const write = createWrite(database);
    const dumpBefore = dumpDatabase(database);

    for (const statementIndex of statements.keys()) {
      injectFailure(database, statementIndex);

      expect(write).toThrow(INJECTED_MESSAGE);
      expect(dumpDatabase(database)).toEqual(dumpBefore);
    }
  });

  test('succeeds when it is retried after a failed COMMIT', () => {
    const database = createTestDatabase();
    const write = createWrite(database);
    const dumpBefore = dumpDatabase(database);
    injectFailure(database, statements.length - 1);
    expect(write).toThrow(INJECTED_MESSAGE);

    write();

    expect(dumpDatabase(database)).not.toEqual(dumpBefore);
  });
});
