import { watchStatements } from '../watchStatements';

export const INJECTED_MESSAGE = 'disk I/O error (injected)';

/** Returns the SQL of every statement that `action` executes on `database`. */
export function recordStatements(database, action) {
  const listStatements = watchStatements(database);
  action();
  return listStatements();
}

/** Makes one later statement throw instead of running. failingIndex=0 is the next statement. */
export function injectFailure(database, failingIndex) {
  const { execute } = database;
  let statementIndex = -1;
  database.execute = (sql, parameters) => {
    statementIndex += 1;
    if (statementIndex === failingIndex) {
      database.execute = execute;
      throw new Error(INJECTED_MESSAGE);
    }
    return execute(sql, parameters);
  };
}
