import { commonRefusals } from '@hoverbook/core/common/refusal';
import { isForeignKeyViolation } from '../database/errors';

/** Converts the failure of an insert that refers to an unknown model into a 404. */
export function refuseMissingModel(error: unknown): never {
  throw isForeignKeyViolation(error) ? commonRefusals.notFound() : error;
}
