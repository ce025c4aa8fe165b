-- A database in format 1, as installed apps hold it. Never edit: migrations are tested from it.
PRAGMA user_version = 1;
BEGIN TRANSACTION;
CREATE TABLE tables (
    id TEXT NOT NULL PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 30),
    nameKey TEXT,
    type TEXT NOT NULL CHECK (type IN ('snooker', 'pool')),
    hourlyRateMinor INTEGER NOT NULL CHECK (hourlyRateMinor BETWEEN 0 AND 999999),
    sortOrder INTEGER NOT NULL,
    retired INTEGER NOT NULL DEFAULT 0 CHECK (retired IN (0, 1)),
    createdAt TEXT NOT NULL
  ) STRICT;
INSERT INTO tables VALUES('a0000000-0000-4000-8000-000000000001','Table 1','TABLE 1','snooker',240,1,0,'2027-01-01T12:00:00.000Z');
INSERT INTO tables VALUES('a0000000-0000-4000-8000-000000000002','Stůl 2','STŮL 2','pool',180,2,0,'2027-01-01T12:00:00.000Z');
INSERT INTO tables VALUES('a0000000-0000-4000-8000-000000000003','Joe''s corner','JOE''S CORNER','pool',120,3,1,'2027-01-01T12:00:00.000Z');
CREATE TABLE sessions (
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
  ) STRICT;
INSERT INTO sessions VALUES('b0000000-0000-4000-8000-000000000001','a0000000-0000-4000-8000-000000000003','pool',120,1799323200000,1799416800000,NULL,0,0,5,1560,3120,0,'paid',1799416800000,'','','',1799416800000);
INSERT INTO sessions VALUES('b0000000-0000-4000-8000-000000000002','a0000000-0000-4000-8000-000000000001','snooker',240,1799431200000,1799435700000,NULL,900000,3,5,60,240,-40,'paid',1799435700000,'Sam','SAM','Sam''s "lucky" cue; 50% off
next time',1799435700000);
INSERT INTO sessions VALUES('b0000000-0000-4000-8000-000000000003','a0000000-0000-4000-8000-000000000002','pool',180,1799451000000,1799453710000,NULL,0,4,5,50,150,35,'owed',NULL,'Zoë','ZOË','Čaj, 台球, شاي 🎱',1799453710000);
INSERT INTO sessions VALUES('b0000000-0000-4000-8000-000000000004','a0000000-0000-4000-8000-000000000001','snooker',240,1799499600000,1799501400000,NULL,0,1,5,30,120,0,'owed',NULL,'','','',1799501400000);
INSERT INTO sessions VALUES('b0000000-0000-4000-8000-000000000005','a0000000-0000-4000-8000-000000000001','snooker',240,1799517600000,NULL,NULL,0,2,1,NULL,NULL,0,'running',NULL,'','','',1799520600000);
INSERT INTO sessions VALUES('b0000000-0000-4000-8000-000000000006','a0000000-0000-4000-8000-000000000002','pool',180,1799518200000,NULL,1799520000000,300000,0,1,NULL,NULL,0,'running',NULL,'Sanjay','SANJAY','',1799520000000);
CREATE TABLE settings (
    id INTEGER NOT NULL PRIMARY KEY CHECK (id = 1),
    currencySymbol TEXT NOT NULL CHECK (length(currencySymbol) BETWEEN 1 AND 3),
    currencyDecimalPlaces INTEGER NOT NULL DEFAULT 2 CHECK (currencyDecimalPlaces IN (0, 2)),
    roundingMinutes INTEGER NOT NULL CHECK (roundingMinutes IN (1, 5, 15)),
    openingHours TEXT NOT NULL CHECK (json_valid(openingHours))
  ) STRICT;
INSERT INTO settings VALUES(1,'Kč',0,5,'{"0":{"open":"12:00","close":"22:00"},"1":null,"2":{"open":"12:00","close":"22:00"},"3":{"open":"12:00","close":"22:00"},"4":{"open":"12:00","close":"22:00"},"5":{"open":"18:00","close":"02:00"},"6":{"open":"12:00","close":"22:00"}}');
CREATE UNIQUE INDEX tables_active_name ON tables (nameKey) WHERE retired = 0;
CREATE UNIQUE INDEX sessions_running ON sessions (tableId) WHERE status = 'running';
CREATE INDEX sessions_owed ON sessions (startedAt, id, chargeMinor, adjustmentMinor)
    WHERE status = 'owed';
CREATE INDEX sessions_owed_by_player
    ON sessions (playerNameKey, startedAt, id, chargeMinor, adjustmentMinor, playerName)
    WHERE status = 'owed';
CREATE INDEX sessions_paid ON sessions (paidAt, startedAt, id, chargeMinor, adjustmentMinor)
    WHERE status = 'paid';
CREATE INDEX sessions_by_player ON sessions (playerNameKey, startedAt)
    WHERE playerNameKey <> '';
CREATE INDEX sessions_by_type
    ON sessions (tableType, startedAt, chargeMinor, adjustmentMinor, billedMinutes);
CREATE INDEX sessions_by_table ON sessions (tableId, startedAt, endedAt);
CREATE INDEX sessions_long ON sessions (endedAt, startedAt, tableId)
    WHERE endedAt - startedAt > 14400000;
COMMIT;
