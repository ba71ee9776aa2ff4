import { getErrorCode } from '../error-code';

// Socket and DNS errors, then SQLSTATE 08 (connection), 40P01 (deadlock), 53 (resources), 57P (shutdown).
const UNAVAILABLE_CODE_PATTERN =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN|08|40P01|53|57P)/;
// pg and TypeORM raise these without a distinct code.
const UNAVAILABLE_MESSAGE_PATTERN =
  /Connection terminated|timeout exceeded when trying|not queryable|already released|connect ENOENT/;

export function isDatabaseUnavailable(error: unknown): boolean {
  return (
    UNAVAILABLE_CODE_PATTERN.test(getErrorCode(error) ?? '') ||
    (error instanceof Error && UNAVAILABLE_MESSAGE_PATTERN.test(error.message))
  );
}

export function isForeignKeyViolation(error: unknown): boolean {
  return getErrorCode(error) === '23503';
}

export function isUniqueViolation(error: unknown): boolean {
  return getErrorCode(error) === '23505';
}
