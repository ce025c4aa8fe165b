/** The schema version, the schema and every row, in a comparable form. */
export function dumpDatabase(database) {
  return {
    version: database.execute('PRAGMA user_version'),
    schema: database.execute('SELECT name, sql FROM sqlite_schema ORDER BY name'),
    tables: database.execute('SELECT * FROM tables ORDER BY id'),
    sessions: database.execute('SELECT * FROM sessions ORDER BY id'),
    settings: database.execute('SELECT * FROM settings'),
  };
}
