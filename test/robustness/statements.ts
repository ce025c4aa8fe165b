/** Makes each statement that matches `pattern` throw. The returned function ends the failures. */
export function failStatements(database, pattern) {
  const { execute } = database;
  database.execute = (sql, parameters) => {
    if (pattern.test(sql)) {
      throw new Error('disk I/O error (injected)');
    }
    return execute(sql, parameters);
  };
  return () => {
    database.execute = execute;
  };
}

export function selectFirstColumn(database, sql) {
  return database.execute(sql).map((row) => Object.values(row)[0]);
}
