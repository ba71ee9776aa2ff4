import { getErrorCode } from '../error-code';
import { OperatorError } from '../operator-error';

/** Names the cause without the URL, which may hold a password. */
export function createConnectionError(error: unknown): OperatorError {
  const cause = (error instanceof Error && error.message) || getErrorCode(error);
  return new OperatorError(
    `Cannot connect to PostgreSQL (${cause}). Start the server, or set DATABASE_URL to its address.`,
  );
}
