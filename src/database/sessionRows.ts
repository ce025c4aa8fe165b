import { DomainError } from '../domain/errors';
import type { FinishedSession, RunningSession, Session } from '../domain/session';
import { getNameKey } from '../domain/text';
import type { Database, SqlValue } from './database';

const FIELDS = [
  'tableId',
  'tableType',
  'rateMinor',
  'startedAt',
  'endedAt',
  'pausedAt',
  'pausedMs',
  'frames',
  'roundingMinutes',
  'billedMinutes',
  'chargeMinor',
  'adjustmentMinor',
  'status',
  'paidAt',
  'playerName',
  'note',
  'updatedAt',
] as const satisfies (keyof Session)[];

export const SESSION_COLUMNS_SQL = ['id', ...FIELDS].join(', ');

/** getAmountDueMinor in SQL, for totals. NULL for a running session, so sum() skips it. */
export const AMOUNT_DUE_SQL = '(chargeMinor + adjustmentMinor)';

const SELECT_SQL = `SELECT ${SESSION_COLUMNS_SQL} FROM sessions`;
const WRITE_COLUMNS_SQL = [...FIELDS, 'playerNameKey'].join(', ');
const WRITE_PLACEHOLDERS_SQL = [...FIELDS, 'playerNameKey'].map(() => '?').join(', ');

function getWriteParameters(session: Session): SqlValue[] {
  return [...FIELDS.map((field) => session[field]), getNameKey(session.playerName), session.id];
}

export function findSession(database: Database, sessionId: string): Session | null {
  return database.execute<Session>(`${SELECT_SQL} WHERE id = ?`, [sessionId])[0] ?? null;
}

export function getSession(database: Database, sessionId: string): Session {
  const session = findSession(database, sessionId);
  if (!session) {
    throw new DomainError('SESSION_NOT_FOUND', `No session has sessionId=${sessionId}`);
  }
  return session;
}

export function findRunningSession(database: Database, tableId: string): RunningSession | null {
  const sql = `${SELECT_SQL} WHERE status = 'running' AND tableId = ?`;
  return database.execute<RunningSession>(sql, [tableId])[0] ?? null;
}

export function listRunningSessions(database: Database): RunningSession[] {
  return database.execute<RunningSession>(`${SELECT_SQL} WHERE status = 'running'`);
}

export function listPlayerOwedSessions(
  database: Database,
  playerNameKey: string,
): FinishedSession[] {
  const sql = `${SELECT_SQL} WHERE status = 'owed' AND playerNameKey = ?`;
  return database.execute<FinishedSession>(sql, [playerNameKey]);
}

export function hasSessions(database: Database): boolean {
  return database.execute('SELECT 1 FROM sessions LIMIT 1').length > 0;
}

export function insertSession(database: Database, session: Session): void {
  database.execute(
    `INSERT INTO sessions (${WRITE_COLUMNS_SQL}, id) VALUES (${WRITE_PLACEHOLDERS_SQL}, ?)`,
    getWriteParameters(session),
  );
}

export function updateSession(database: Database, session: Session): void {
  database.execute(
    `UPDATE sessions SET (${WRITE_COLUMNS_SQL}) = (${WRITE_PLACEHOLDERS_SQL}) WHERE id = ?`,
    getWriteParameters(session),
  );
}

export function deleteSessionRow(database: Database, sessionId: string): void {
  database.execute('DELETE FROM sessions WHERE id = ?', [sessionId]);
}

/** The end of the finished session that started last on the table, or null if it has none. */
export function findLastEndTime(database: Database, tableId: string): number | null {
  const [row] = database.execute<{ endedAt: number }>(
    'SELECT endedAt FROM sessions WHERE tableId = ? AND endedAt IS NOT NULL ORDER BY startedAt DESC LIMIT 1',
    [tableId],
  );
  return row?.endedAt ?? null;
}
