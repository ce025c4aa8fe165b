import type { Database } from '../src/database/database';
import { stopSession } from '../src/database/finishedSessions';
import {
  addFrames,
  pauseSession,
  setSessionPlayer,
  startSession,
} from '../src/database/runningSessions';
import { updateSettings } from '../src/database/settings';
import { createTable, listTables, retireTable } from '../src/database/tables';
import { MAX_AMOUNT_MINOR } from '../src/domain/money';
import { MAX_FRAMES } from '../src/domain/session';
import type { TableFields } from '../src/domain/table';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../src/domain/time';
import { generateClubHistory } from './generateClub';

type ClubSeeder = (database: Database, currentTime: number) => void;

interface Game {
  tableName: string;
  startedAt: number;
  frames?: number;
  playerName?: string;
}

const LONG_TABLE_NAME = 'The Championship Match Table 1';
const LONG_PLAYER_NAME = 'Maximilian Featherstonehaugh J';
const LONG_NOTE = 'Paying after the league match on Tuesday, with the rest of the team. '
  .repeat(3)
  .slice(0, 200);

/** A table's id is its name. */
function createTables(database: Database, tables: TableFields[], createdAt: number): void {
  tables.forEach((table) => createTable(database, table.name, table, createdAt));
}

function getNumberedTables(
  prefix: string,
  numbers: number[],
  fields: Omit<TableFields, 'name'>,
): TableFields[] {
  return numbers.map((number) => ({ name: `${prefix} ${number}`, ...fields }));
}

function startGame(
  database: Database,
  { tableName, startedAt, frames = 0, playerName = '' }: Game,
): string {
  const { id } = startSession(database, `${tableName} ${startedAt}`, tableName, startedAt);
  addFrames(database, id, frames, startedAt);
  setSessionPlayer(database, id, playerName, startedAt);
  return id;
}

function insertDebt(database: Database, game: Game, durationMs: number, note = ''): void {
  const { startedAt, frames = 0, playerName = '' } = game;
  const endedAt = startedAt + durationMs;
  const edit = {
    startedAt,
    endedAt,
    pausedMinutes: 0,
    adjustmentMinor: 0,
    frames,
    playerName,
    note,
  };
  stopSession(
    database,
    startGame(database, game),
    { stoppedAt: endedAt, isPaid: false, edit },
    endedAt,
  );
}

/** Running tables, debts and 90 days of history. */
function seedSampleClub(database: Database, currentTime: number): void {
  createTables(
    database,
    [
      { name: 'Match Table', type: 'snooker', hourlyRateMinor: 1500 },
      ...getNumberedTables('Table', [2, 3, 4], { type: 'snooker', hourlyRateMinor: 1200 }),
      ...getNumberedTables('Pool', [1, 2, 3, 4], { type: 'pool', hourlyRateMinor: 800 }),
    ],
    currentTime - 100 * DAY_MS,
  );
  const getTimeBefore = (minutes: number, seconds = 0): number =>
    currentTime - minutes * MINUTE_MS - seconds * SECOND_MS;
  generateClubHistory(database, {
    tables: listTables(database),
    dayCount: 90,
    sessionsPerDay: 30,
    currentTime: getTimeBefore(125),
    seed: 1,
  });
  createTables(
    database,
    [{ name: 'Old Bar Table', type: 'pool', hourlyRateMinor: 600 }],
    currentTime,
  );
  retireTable(database, 'Old Bar Table');

  const debt = {
    tableName: 'Table 3',
    startedAt: getTimeBefore(110),
    frames: 2,
    playerName: 'Sam',
  };
  insertDebt(database, debt, 46 * MINUTE_MS, 'Paying after the league match');
  startGame(database, { tableName: 'Match Table', startedAt: getTimeBefore(72, 5), frames: 3 });
  startGame(database, {
    tableName: 'Table 2',
    startedAt: getTimeBefore(45, 10),
    frames: 2,
    playerName: 'Sam',
  });
  startGame(database, { tableName: 'Pool 1', startedAt: getTimeBefore(12, 2) });
  startGame(database, { tableName: 'Pool 4', startedAt: getTimeBefore(123, 31), frames: 11 });
  const pausedId = startGame(database, {
    tableName: 'Table 4',
    startedAt: getTimeBefore(35, 47),
    frames: 1,
  });
  pauseSession(database, pausedId, getTimeBefore(7));
}

/** Every value at its limit: 40 tables, the highest rate, the longest texts, a year of history. */
function seedExtremeClub(database: Database, currentTime: number): void {
  updateSettings(database, { currencySymbol: 'Rp', currencyDecimalPlaces: 0 });
  const numbers = Array.from({ length: 37 }, (_, index) => index + 4);
  createTables(
    database,
    [
      { name: LONG_TABLE_NAME, type: 'snooker', hourlyRateMinor: MAX_AMOUNT_MINOR },
      { name: 'W'.repeat(30), type: 'pool', hourlyRateMinor: MAX_AMOUNT_MINOR },
      { name: 'طاولة 3', type: 'snooker', hourlyRateMinor: 50_000 },
      ...getNumberedTables('Meja', numbers, { type: 'pool', hourlyRateMinor: 50_000 }),
    ],
    currentTime - 400 * DAY_MS,
  );
  generateClubHistory(database, {
    tables: listTables(database),
    dayCount: 366,
    sessionsPerDay: 12,
    currentTime: currentTime - 2 * HOUR_MS,
    seed: 2,
  });
  const game = { tableName: LONG_TABLE_NAME, frames: MAX_FRAMES, playerName: LONG_PLAYER_NAME };
  insertDebt(
    database,
    { ...game, startedAt: currentTime - 2 * HOUR_MS },
    110 * MINUTE_MS,
    LONG_NOTE,
  );
  startGame(database, { ...game, startedAt: currentTime - 123 * HOUR_MS - 59 * MINUTE_MS });
  startGame(database, {
    tableName: 'طاولة 3',
    startedAt: currentTime - HOUR_MS,
    playerName: 'سامي',
  });
  startGame(database, { tableName: 'Meja 4', startedAt: currentTime + HOUR_MS });
}

/** By the `club` parameter of the preview's address. Any other name starts empty. */
export const CLUB_SEEDERS = new Map<string, ClubSeeder>([
  ['sample', seedSampleClub],
  ['extreme', seedExtremeClub],
]);
