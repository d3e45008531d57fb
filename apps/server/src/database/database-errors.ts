import pg from 'pg';

// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
const UNAVAILABLE_CODE_PATTERN = /^(08...|53...|57...|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT)$/;

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraintName;
}

export function isConnectionError(error: unknown): boolean {
  return (
    error instanceof Error && 'code' in error && UNAVAILABLE_CODE_PATTERN.test(String(error.code))
  );
}
