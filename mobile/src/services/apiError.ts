import type { RefusalBody } from '@hoverbook/core/common/refusal';
import { isAxiosError } from 'axios';

/** A failed request as plain data, so that the store can hold it. */
export interface ApiError {
  /** Null when no response arrived. */
  status: number | null;
  code: string | null;
  serverMessage: string | null;
}

export function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'serverMessage' in error;
}

export function isNotFoundError(error: unknown): boolean {
  return isApiError(error) && error.status === 404;
}

/** For a request whose only input is an id: a malformed id, as from a truncated link, is a 404. */
export function convertInvalidIdError(error: ApiError): ApiError {
  return error.status === 400 ? { ...error, status: 404 } : error;
}

/** Rethrows anything that is not a failed request. */
export function convertToApiError(error: unknown): ApiError {
  if (!isAxiosError<Partial<RefusalBody> | null>(error)) throw error;
  return {
    status: error.response?.status ?? null,
    code: error.response?.data?.code ?? null,
    serverMessage: error.response?.data?.message ?? null,
  };
}
