export type DomainErrorCode =
  | 'CLOCK_BEHIND'
  | 'DECIMAL_PLACES_LOCKED'
  | 'DISCOUNT_EXCEEDS_CHARGE'
  | 'END_AFTER_PAUSE'
  | 'END_IN_FUTURE'
  | 'END_NOT_AFTER_START'
  | 'ILLEGAL_TRANSITION'
  | 'NO_PLAYED_TIME'
  | 'RANGE_REVERSED'
  | 'RANGE_TOO_LONG'
  | 'RATE_NOT_WHOLE'
  | 'RATE_TOO_HIGH'
  | 'SCHEMA_TOO_NEW'
  | 'SESSION_NOT_FOUND'
  | 'SESSION_TOO_LONG'
  | 'START_AFTER_PAUSE'
  | 'START_IN_FUTURE'
  | 'TABLE_IN_USE'
  | 'TABLE_NAME_TAKEN'
  | 'TABLE_NOT_FOUND'
  | 'TABLE_OCCUPIED'
  | 'TABLE_RETIRED'
  | 'TABLE_TYPE_MISMATCH'
  | 'UNDO_SESSION_CHANGED'
  | 'UNDO_TABLE_OCCUPIED'
  | 'UNDO_TABLE_RETIRED';

/** A broken product rule. `message` is for developers; getErrorMessage gives the user's text. */
export class DomainError extends Error {
  override readonly name = 'DomainError';
  readonly code: DomainErrorCode;
  /** The table that the user's text names, or ''. */
  readonly tableName: string;

  constructor(code: DomainErrorCode, message: string, tableName = '') {
    super(message);
    this.code = code;
    this.tableName = tableName;
  }
}

/** The database could not be opened, migrated or read. */
export class StorageError extends Error {
  override readonly name = 'StorageError';
}

export function hasErrorCode(error: unknown, code: DomainErrorCode): boolean {
  return error instanceof DomainError && error.code === code;
}
