import { matchErrorCode } from '../../test/errorCode';
import { getNextStatus } from './sessionMachine';

test.each([
  ['running', 'UPDATE_RUNNING', 'running'],
  ['running', 'STOP_PAID', 'paid'],
  ['running', 'STOP_OWED', 'owed'],
  ['running', 'CANCEL', 'deleted'],
  ['owed', 'SETTLE', 'paid'],
  ['owed', 'EDIT', 'owed'],
  ['owed', 'DELETE', 'deleted'],
  ['owed', 'UNDO_STOP', 'running'],
  ['paid', 'MARK_UNPAID', 'owed'],
  ['paid', 'EDIT', 'paid'],
  ['paid', 'DELETE', 'deleted'],
  ['paid', 'UNDO_STOP', 'running'],
])('in status %s, %s leads to %s', (status, eventType, expectedStatus) => {
  expect(getNextStatus(status, eventType)).toBe(expectedStatus);
});

test.each([
  ['running', 'SETTLE'],
  ['running', 'MARK_UNPAID'],
  ['running', 'EDIT'],
  ['running', 'DELETE'],
  ['running', 'UNDO_STOP'],
  ['owed', 'UPDATE_RUNNING'],
  ['owed', 'STOP_PAID'],
  ['owed', 'STOP_OWED'],
  ['owed', 'CANCEL'],
  ['owed', 'MARK_UNPAID'],
  ['paid', 'UPDATE_RUNNING'],
  ['paid', 'STOP_PAID'],
  ['paid', 'STOP_OWED'],
  ['paid', 'CANCEL'],
  ['paid', 'SETTLE'],
])('in status %s, %s is illegal', (status, eventType) => {
  expect(() => getNextStatus(status, eventType)).toThrow(matchErrorCode('ILLEGAL_TRANSITION'));
});
