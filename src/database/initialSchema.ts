/**
 * Database format 1. Limits and defaults are literals, because a released migration never changes.
 * length() counts code points.
 */
export const INITIAL_SCHEMA: readonly string[] = [
  `CREATE TABLE tables (
    id TEXT NOT NULL PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 30),
    nameKey TEXT,
    type TEXT NOT NULL CHECK (type IN ('snooker', 'pool')),
    hourlyRateMinor INTEGER NOT NULL CHECK (hourlyRateMinor BETWEEN 0 AND 999999),
    sortOrder INTEGER NOT NULL,
    retired INTEGER NOT NULL DEFAULT 0 CHECK (retired IN (0, 1)),
    createdAt TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE sessions (
    id TEXT NOT NULL PRIMARY KEY,
    tableId TEXT NOT NULL REFERENCES tables (id),
    tableType TEXT NOT NULL CHECK (tableType IN ('snooker', 'pool')),
    rateMinor INTEGER NOT NULL CHECK (rateMinor BETWEEN 0 AND 999999),
    startedAt INTEGER NOT NULL,
    endedAt INTEGER CHECK (endedAt > startedAt),
    pausedAt INTEGER CHECK (pausedAt >= startedAt),
    pausedMs INTEGER NOT NULL DEFAULT 0 CHECK (pausedMs >= 0),
    frames INTEGER NOT NULL DEFAULT 0 CHECK (frames BETWEEN 0 AND 999),
    roundingMinutes INTEGER NOT NULL DEFAULT 1 CHECK (roundingMinutes IN (1, 5, 15)),
    billedMinutes INTEGER CHECK (billedMinutes >= 1),
    chargeMinor INTEGER CHECK (chargeMinor >= 0),
    adjustmentMinor INTEGER NOT NULL DEFAULT 0 CHECK (adjustmentMinor BETWEEN -999999 AND 999999),
    status TEXT NOT NULL CHECK (status IN ('running', 'owed', 'paid')),
    paidAt INTEGER,
    playerName TEXT NOT NULL DEFAULT '' CHECK (length(playerName) <= 30),
    playerNameKey TEXT NOT NULL DEFAULT '',
    note TEXT NOT NULL DEFAULT '' CHECK (length(note) <= 200),
    updatedAt INTEGER NOT NULL,
    CONSTRAINT endedAt_matches_status CHECK ((endedAt IS NULL) = (status = 'running')),
    CONSTRAINT billedMinutes_matches_status CHECK ((billedMinutes IS NULL) = (status = 'running')),
    CONSTRAINT chargeMinor_matches_status CHECK ((chargeMinor IS NULL) = (status = 'running')),
    CONSTRAINT paidAt_matches_status CHECK ((paidAt IS NOT NULL) = (status = 'paid')),
    CONSTRAINT pausedAt_only_while_running CHECK (pausedAt IS NULL OR status = 'running'),
    CONSTRAINT pausedMs_within_session CHECK (pausedMs <= endedAt - startedAt),
    CONSTRAINT amount_due_not_negative CHECK (chargeMinor + adjustmentMinor >= 0)
  ) STRICT`,

  `CREATE TABLE settings (
    id INTEGER NOT NULL PRIMARY KEY CHECK (id = 1),
    currencySymbol TEXT NOT NULL CHECK (length(currencySymbol) BETWEEN 1 AND 3),
    currencyDecimalPlaces INTEGER NOT NULL DEFAULT 2 CHECK (currencyDecimalPlaces IN (0, 2)),
    roundingMinutes INTEGER NOT NULL CHECK (roundingMinutes IN (1, 5, 15)),
    openingHours TEXT NOT NULL CHECK (json_valid(openingHours))
  ) STRICT`,

  `INSERT INTO settings (id, currencySymbol, roundingMinutes, openingHours)
    VALUES (1, '£', 1, '{"0":null,"1":null,"2":null,"3":null,"4":null,"5":null,"6":null}')`,

  `CREATE UNIQUE INDEX tables_active_name ON tables (nameKey) WHERE retired = 0`,
  `CREATE UNIQUE INDEX sessions_running ON sessions (tableId) WHERE status = 'running'`,

  // Each list has one index that gives its page order and covers its total.
  `CREATE INDEX sessions_owed ON sessions (startedAt, id, chargeMinor, adjustmentMinor)
    WHERE status = 'owed'`,
  `CREATE INDEX sessions_owed_by_player
    ON sessions (playerNameKey, startedAt, id, chargeMinor, adjustmentMinor, playerName)
    WHERE status = 'owed'`,
  `CREATE INDEX sessions_paid ON sessions (paidAt, startedAt, id, chargeMinor, adjustmentMinor)
    WHERE status = 'paid'`,
  `CREATE INDEX sessions_by_player ON sessions (playerNameKey, startedAt)
    WHERE playerNameKey <> ''`,

  // Reports.
  `CREATE INDEX sessions_by_type
    ON sessions (tableType, startedAt, chargeMinor, adjustmentMinor, billedMinutes)`,
  `CREATE INDEX sessions_by_table ON sessions (tableId, startedAt, endedAt)`,
  // Sessions of over 4 hours. Setting them apart keeps the range scans of sessions_by_table short.
  `CREATE INDEX sessions_long ON sessions (endedAt, startedAt, tableId)
    WHERE endedAt - startedAt > 14400000`,
];
