import { listPlayerBalances } from '../../../src/database/players';
import {
  getOwedTotal,
  getPaidTotal,
  listOwedSessions,
  listPaidSessions,
} from '../../../src/database/sessionLists';
import { listRunningSessions } from '../../../src/database/sessionRows';
import { listTables } from '../../../src/database/tables';
import { DomainError } from '../../../src/domain/errors';
import { ALL_TIME } from '../../../src/domain/time';
import { generateTestId, START_TIME } from '../../builders';
import { createTestDatabase } from '../../database';
import { listAllPages } from '../../listAllPages';
import { createDatabaseOperations } from './databaseOperations';
import { createModel, MODEL_OPERATIONS } from './modelOperations';
import { generateSteps, selectTargetIds } from './randomSteps';

const SEED = 147;
const STEP_COUNT = 10_000;
const STEPS_PER_CHECKPOINT = 25;

/** Any error other than a DomainError, such as a constraint violation, fails the run. */
function isAccepted(operation, input) {
  try {
    operation(input);
    return true;
  } catch (error) {
    if (error instanceof DomainError) {
      return false;
    }
    throw error;
  }
}

function sortById(rows) {
  return [...rows].sort((first, second) => (first.id < second.id ? -1 : 1));
}

function sumAmountsDue(sessions) {
  return sessions.reduce((total, row) => total + row.chargeMinor + row.adjustmentMinor, 0);
}

function readCheckpoint(database, club) {
  const running = listRunningSessions(database);
  const owed = listAllPages((item) => listOwedSessions(database, null, item)).flat();
  const paid = listAllPages((item) => listPaidSessions(database, ALL_TIME, item)).flat();
  return {
    running,
    owed,
    paid,
    owedMinor: getOwedTotal(database).totalMinor,
    paidMinor: getPaidTotal(database, ALL_TIME).totalMinor,
    balances: listPlayerBalances(database, null),
    stored: {
      tables: sortById(listTables(database)),
      sessions: sortById([...running, ...owed, ...paid]),
    },
    expected: {
      tables: sortById(club.tables.values()).map((table) => ({ ...table })),
      sessions: sortById(club.sessions.values()),
    },
  };
}

function runSteps(steps) {
  const database = createTestDatabase();
  const databaseOperations = createDatabaseOperations(database);
  const club = createModel();
  const run = { outcomes: [], checkpoints: [] };
  let currentTime = START_TIME;
  for (const [stepIndex, step] of steps.entries()) {
    const { operationName } = step;
    currentTime += step.clockDeltaMs;
    const input = {
      ...step,
      currentTime,
      newId: generateTestId(),
      ...selectTargetIds(club, step),
    };
    run.outcomes.push({
      stepIndex,
      operationName,
      isAcceptedByModel: MODEL_OPERATIONS[operationName](club, input),
      isAcceptedByDatabase: isAccepted(databaseOperations[operationName], input),
    });
    if ((stepIndex + 1) % STEPS_PER_CHECKPOINT === 0) {
      run.checkpoints.push(readCheckpoint(database, club));
    }
  }
  return run;
}

describe('over 10,000 random operations with clock jumps in both directions', () => {
  let outcomes;
  let checkpoints;

  beforeAll(() => {
    ({ outcomes, checkpoints } = runSteps(generateSteps(SEED, STEP_COUNT)));
  });

  test('every operation is accepted at least 20 times', () => {
    const acceptedOutcomes = outcomes.filter((outcome) => outcome.isAcceptedByDatabase);

    const rareNames = Object.keys(MODEL_OPERATIONS).filter(
      (name) => acceptedOutcomes.filter((outcome) => outcome.operationName === name).length < 20,
    );

    expect(rareNames).toEqual([]);
  });

  test('the database refuses exactly what the model refuses', () => {
    const firstMismatch = outcomes.find(
      (outcome) => outcome.isAcceptedByDatabase !== outcome.isAcceptedByModel,
    );

    expect(firstMismatch).toBeUndefined();
  });

  test("the stored tables and sessions equal the model's", () => {
    for (const { stored, expected } of checkpoints) {
      expect(stored).toMatchObject(expected);
    }
  });

  test('a table has at most one running session', () => {
    for (const { running } of checkpoints) {
      expect(new Set(running.map((session) => session.tableId)).size).toBe(running.length);
    }
  });

  test('the owed and paid totals equal the sums of their rows', () => {
    for (const { owed, paid, owedMinor, paidMinor } of checkpoints) {
      expect([owedMinor, paidMinor]).toEqual([sumAmountsDue(owed), sumAmountsDue(paid)]);
    }
  });

  test("each balance equals the sum of its player's rows", () => {
    for (const { owed, balances } of checkpoints) {
      const expectedTotals = balances.map(({ playerName }) =>
        sumAmountsDue(
          owed.filter((row) => row.playerName.toLowerCase() === playerName.toLowerCase()),
        ),
      );

      expect(balances.map((balance) => balance.totalMinor)).toEqual(expectedTotals);
    }
  });

  test('no amount due is negative', () => {
    const sessions = checkpoints.flatMap(({ owed, paid }) => [...owed, ...paid]);

    expect(sessions.filter((session) => sumAmountsDue([session]) < 0)).toEqual([]);
  });
});
