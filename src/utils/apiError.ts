type ApiErrorDetails = {
  code: string;
  message: string;
  status?: number;
  fields?: Record<string, string> | null;
};

/**
 * A failed API call. `code` is the server's error code or, when no response
 * arrived and `status` is undefined, `network`, `offline` or `timeout`.
 */
export class ApiError extends Error {
  readonly code: string;
  readonly status: number | undefined;
  readonly fields: Record<string, string>;

  constructor({ code, message, status, fields }: ApiErrorDetails) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fields = fields ?? {};
  }
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** A `catch` handler that turns a 404 into null, and rethrows any other `error`. */
export function convertNotFoundToNull(error: unknown): null {
  if (hasErrorCode(error, 'not_found')) {
    return null;
  }
  throw error;
}

/** True when the same request may succeed later: no response, 429 or 5xx. */
export function isTransientError(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    (error.status === undefined || error.status === 429 || error.status >= 500)
  );
}
