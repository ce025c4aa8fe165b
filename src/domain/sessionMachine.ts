import { createMachine, transition, type SnapshotFrom } from 'xstate';
import { DomainError } from './errors';
import type { SessionStatus } from './session';

/** The state that each event leads to. 'deleted' is never stored: the row is removed. */
interface EventTargets {
  UPDATE_RUNNING: 'running';
  STOP_PAID: 'paid';
  STOP_OWED: 'owed';
  CANCEL: 'deleted';
  SETTLE: 'paid';
  MARK_UNPAID: 'owed';
  EDIT: 'owed' | 'paid';
  DELETE: 'deleted';
  UNDO_STOP: 'running';
}

export type SessionEventType = keyof EventTargets;

const sessionMachine = createMachine({
  types: { events: {} as { type: SessionEventType } },
  initial: 'running',
  states: {
    running: {
      on: { UPDATE_RUNNING: 'running', STOP_PAID: 'paid', STOP_OWED: 'owed', CANCEL: 'deleted' },
    },
    owed: { on: { SETTLE: 'paid', EDIT: 'owed', DELETE: 'deleted', UNDO_STOP: 'running' } },
    paid: { on: { MARK_UNPAID: 'owed', EDIT: 'paid', DELETE: 'deleted', UNDO_STOP: 'running' } },
    deleted: { type: 'final' },
  },
});

function getSnapshot(status: SessionStatus): SnapshotFrom<typeof sessionMachine> {
  return sessionMachine.resolveState({ value: status, context: {} });
}

export function assertTransition(status: SessionStatus, eventType: SessionEventType): void {
  if (!getSnapshot(status).can({ type: eventType })) {
    throw new DomainError('ILLEGAL_TRANSITION', `Cannot send ${eventType} in status=${status}`);
  }
}

/** Throws ILLEGAL_TRANSITION if the machine does not accept eventType in this status. */
export function getNextStatus<EventType extends SessionEventType>(
  status: SessionStatus,
  eventType: EventType,
): EventTargets[EventType] {
  assertTransition(status, eventType);
  const [nextSnapshot] = transition(sessionMachine, getSnapshot(status), { type: eventType });
  return nextSnapshot.value as EventTargets[EventType];
}
