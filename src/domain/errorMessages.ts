import { DomainError, type DomainErrorCode } from './errors';
import { isolateText } from './text';

export const CLOCK_CHANGED_MESSAGE = 'Device clock changed.';

function getDomainMessages(tableName: string): Record<DomainErrorCode, string> {
  return {
    CLOCK_BEHIND: `${CLOCK_CHANGED_MESSAGE} Correct the device’s time first.`,
    DECIMAL_PLACES_LOCKED: 'This can only be changed while there are no sessions.',
    DISCOUNT_EXCEEDS_CHARGE: 'The discount is more than the charge.',
    END_AFTER_PAUSE:
      'The session was paused before this time. If play went on, close this and tap Resume, then set the paused minutes here.',
    END_IN_FUTURE: 'The end cannot be in the future.',
    END_NOT_AFTER_START: 'The end must be after the start.',
    ILLEGAL_TRANSITION: 'This session has already changed.',
    NO_PLAYED_TIME: 'The pause leaves no played time.',
    RANGE_REVERSED: 'The last day must not be before the first day.',
    RANGE_TOO_LONG: 'Choose a range of 366 days or fewer.',
    RATE_NOT_WHOLE: `The rate of ${tableName} is not a whole number. Change it first.`,
    RATE_TOO_HIGH: `The rate of ${tableName} is too high for amounts with decimals. Change it first.`,
    SCHEMA_TOO_NEW: 'Your records were saved by a newer version. Update the app to open them.',
    SESSION_NOT_FOUND: 'This session no longer exists.',
    SESSION_TOO_LONG: 'A session cannot be longer than 24 hours.',
    START_AFTER_PAUSE: 'The start must be before the pause began.',
    START_IN_FUTURE: 'The start cannot be in the future.',
    TABLE_IN_USE: 'Stop the running session first.',
    TABLE_NAME_TAKEN: `Another table is already called ${tableName}.`,
    TABLE_NOT_FOUND: 'This table no longer exists.',
    TABLE_OCCUPIED: `${tableName} is already in use.`,
    TABLE_RETIRED: `${tableName} has been retired.`,
    TABLE_TYPE_MISMATCH: `${tableName} is a different type of table.`,
    UNDO_SESSION_CHANGED: 'Could not undo: the session has changed since.',
    UNDO_TABLE_OCCUPIED: `Could not undo: ${tableName} is in use again.`,
    UNDO_TABLE_RETIRED: `Could not undo: ${tableName} has been retired.`,
  };
}

export function getErrorMessage(error: unknown): string {
  if (error instanceof DomainError) {
    return getDomainMessages(isolateText(error.tableName))[error.code];
  }
  return 'Could not save — try again';
}
