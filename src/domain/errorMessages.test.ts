import { getErrorMessage } from './errorMessages';
import { DomainError } from './errors';

test.each([
  ['TABLE_IN_USE', 'Stop the running session first.'],
  ['TABLE_NAME_TAKEN', 'Another table is already called Table 1.'],
  ['RATE_NOT_WHOLE', 'The rate of Table 1 is not a whole number. Change it first.'],
  ['UNDO_TABLE_OCCUPIED', 'Could not undo: Table 1 is in use again.'],
])('%s is shown as %j', (code, expectedMessage) => {
  expect(getErrorMessage(new DomainError(code, 'Technical text', 'Table 1'))).toBe(expectedMessage);
});

test('a right-to-left table name is isolated from the message', () => {
  expect(getErrorMessage(new DomainError('TABLE_OCCUPIED', 'Technical text', 'طاولة 1'))).toBe(
    '\u200e\u2068طاولة 1\u2069\u200e is already in use.',
  );
});

test('any other error is shown as a failed save', () => {
  expect(getErrorMessage(new Error('disk I/O error'))).toBe('Could not save — try again');
});
