/** Starts recording. The returned function lists the SQL that `database` has executed since. */
export function watchStatements(database) {
  const executeSpy = jest.spyOn(database, 'execute');
  executeSpy.mockClear();
  return () => executeSpy.mock.calls.map(([sql]) => sql);
}
