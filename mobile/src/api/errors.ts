import { isAxiosError } from 'axios';

import type { components } from './generated/schema';

type ErrorBody = components['schemas']['Error'];

/** The only error that an API client rejects with. */
export class ApiError extends Error {
  constructor(
    /** The server's error code, else 'network', 'timeout' or 'server_error'. */
    readonly code: string,
    /** The HTTP status, or null when no response arrived. */
    readonly status: number | null,
    readonly fields: NonNullable<ErrorBody['fields']> = {},
  ) {
    super(`API request failed with code ${code} and status ${status}`);
    this.name = 'ApiError';
  }
}

export function toApiError(error: unknown): unknown {
  if (!isAxiosError<Partial<ErrorBody> | null>(error)) return error;
  if (!error.response) {
    const isTimeout = error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT';
    return new ApiError(isTimeout ? 'timeout' : 'network', null);
  }
  const { data, status } = error.response;
  return new ApiError(data?.code ?? 'server_error', status, data?.fields);
}

export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && error.status === null;
}

export function isNotFound(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'not_found';
}

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** True when the server rejected the request itself, so that sending it again cannot succeed. */
export function isRefusal(error: unknown): boolean {
  if (!(error instanceof ApiError) || error.status === null) return false;
  return (
    error.status >= 400 && error.status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(error.status)
  );
}
