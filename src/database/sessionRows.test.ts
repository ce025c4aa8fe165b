import { insertOwedSession } from '../../test/builders';
import { createTestDatabase } from '../../test/database';
import { matchErrorCode } from '../../test/errorCode';
import { getAmountDueMinor } from '../domain/charge';
import { AMOUNT_DUE_SQL, getSession } from './sessionRows';

test.each([-920, -1, 0, 300, 999_999])(
  'AMOUNT_DUE_SQL agrees with getAmountDueMinor at adjustmentMinor=%i',
  (adjustmentMinor) => {
    const database = createTestDatabase();
    const session = insertOwedSession(database, { adjustmentMinor });

    expect(database.execute(`SELECT ${AMOUNT_DUE_SQL} AS dueMinor FROM sessions`)).toEqual([
      { dueMinor: getAmountDueMinor(session) },
    ]);
  },
);

test('getSession refuses an unknown sessionId', () => {
  const database = createTestDatabase();

  expect(() => getSession(database, 'unknown')).toThrow(matchErrorCode('SESSION_NOT_FOUND'));
});
