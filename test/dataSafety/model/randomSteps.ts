import fc from 'fast-check';
import { MODEL_OPERATIONS } from './modelOperations';

const MINUTE_MS = 60_000;
const HOUR_MS = 3_600_000;

const DEFAULT_WEIGHT = 10;
const WEIGHTS = {
  createTable: 20,
  startSession: 50,
  stopSession: 40,
  moveSession: 20,
  undo: 20,
  retireTable: 4,
  cancelSession: 4,
  deleteSession: 4,
  deleteAllData: 1,
};

/** The status of the session that an operation usually targets. The default is 'running'. */
const TARGET_STATUSES = {
  editSession: 'owed',
  settleSession: 'owed',
  markSessionUnpaid: 'paid',
  deleteSession: 'paid',
};

function chooseByWeight(...entries) {
  return fc.oneof(...entries.map(([weight, arbitrary]) => ({ weight, arbitrary })));
}

function chooseInteger(min, max) {
  return fc.integer({ min, max });
}

const shiftMsArbitrary = chooseByWeight(
  [6, fc.constant(0)],
  [3, chooseInteger(-60, 30).map((minutes) => minutes * MINUTE_MS)],
  [1, chooseInteger(-26, 26).map((hours) => hours * HOUR_MS)],
);

const stepArbitrary = fc.record({
  operationName: chooseByWeight(
    ...Object.keys(MODEL_OPERATIONS).map((name) => [
      WEIGHTS[name] ?? DEFAULT_WEIGHT,
      fc.constant(name),
    ]),
  ),
  clockDeltaMs: chooseByWeight(
    [10, chooseInteger(0, 2000)],
    [26, chooseInteger(0, 20 * MINUTE_MS)],
    [3, chooseInteger(-HOUR_MS, 0)],
    [1, chooseInteger(-30 * HOUR_MS, 30 * HOUR_MS)],
  ),
  tableIndex: fc.nat(),
  sessionIndex: fc.nat(),
  isAnyRowAllowed: chooseByWeight([5, fc.constant(false)], [1, fc.constant(true)]),
  tableFields: fc.record({
    name: fc.constantFrom('Table 1', 'table 1', 'Table 2', 'Süd', 'SÜD', 'A', 'B', 'C', 'D'),
    type: fc.constantFrom('snooker', 'pool'),
    hourlyRateMinor: fc.constantFrom(0, 750, 1200, 1999, 999_999),
  }),
  startShiftMs: shiftMsArbitrary,
  endShiftMs: shiftMsArbitrary,
  pausedMinutes: chooseByWeight([4, fc.constant(undefined)], [1, chooseInteger(0, 30)]),
  adjustmentMinor: chooseByWeight([2, fc.constant(undefined)], [1, chooseInteger(-500, 500)]),
  playerName: fc.constantFrom('', 'Sam', 'sam', 'Émile', 'émile', 'Ann'),
  frameDelta: fc.constantFrom(-1, 1, 600),
  roundingMinutes: fc.constantFrom(1, 5, 15),
  isPaid: fc.boolean(),
  usesTargetRate: fc.boolean(),
});

export function generateSteps(seed, stepCount) {
  return fc.sample(stepArbitrary, { seed, numRuns: stepCount, unbiased: true });
}

function selectId(rows, index) {
  return rows[index % rows.length]?.id ?? 'unknown';
}

/** Mostly selects rows that suit the operation, so that most operations change the data. */
export function selectTargetIds(
  club,
  { operationName, tableIndex, sessionIndex, isAnyRowAllowed },
) {
  const status = TARGET_STATUSES[operationName] ?? 'running';
  const tables = [...club.tables.values()].filter(
    (row) => isAnyRowAllowed || row.retired === (operationName === 'restoreTable'),
  );
  const sessions = [...club.sessions.values()].filter(
    (row) => isAnyRowAllowed || row.status === status,
  );
  return { tableId: selectId(tables, tableIndex), sessionId: selectId(sessions, sessionIndex) };
}
