import { ApiError } from './errors';

export type ErrorKind = 'network' | 'timeout' | 'rateLimit' | 'other';

/** Classifies `error` by the explanation that the user sees. */
export function getErrorKind(error: unknown): ErrorKind {
  if (!(error instanceof ApiError)) return 'other';
  if (error.code === 'network' || error.code === 'timeout') return error.code;
  return error.status === 429 ? 'rateLimit' : 'other';
}
