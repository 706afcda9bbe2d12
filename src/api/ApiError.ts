/**
 * - `offline`: no reply arrived, or none in time.
 * - `notFound`, `refused`: the server answered 404, or another 4xx.
 * - `server`: a 5xx or 429, or a reply that does not match its schema.
 * - `cancelled`: the caller aborted the request.
 */
export type ApiFailure =
  'offline' | 'notFound' | 'refused' | 'server' | 'cancelled';

export class ApiError extends Error {
  readonly failure: ApiFailure;

  constructor(failure: ApiFailure) {
    super(`API request failed with failure=${failure}`);
    this.name = 'ApiError';
    this.failure = failure;
  }
}

export function getApiFailure(error: unknown): ApiFailure {
  return error instanceof ApiError ? error.failure : 'server';
}
