import pg from 'pg';

// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
const UNAVAILABLE_CODE_PATTERN = /^(08...|53...|57...|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT)$/;

// pg reports a closed socket and an exhausted pool with plain errors that have no code.
const UNAVAILABLE_MESSAGE_PATTERN =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/;

const DEADLOCK_CODE = '40P01';
const LOCK_TIMEOUT_CODE = '55P03';

/** An error that comes from the import thread is not an instance of `pg.DatabaseError`. */
function hasSqlState(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraintName;
}

export function isConnectionError(error: Error & { code?: string }): boolean {
  return (
    UNAVAILABLE_CODE_PATTERN.test(error.code ?? '') ||
    UNAVAILABLE_MESSAGE_PATTERN.test(error.message)
  );
}

/** PostgreSQL has rolled the transaction back, so the request can be repeated. */
export function isDeadlockError(error: unknown): boolean {
  return hasSqlState(error, DEADLOCK_CODE);
}

export function isLockTimeoutError(error: unknown): boolean {
  return hasSqlState(error, LOCK_TIMEOUT_CODE);
}
