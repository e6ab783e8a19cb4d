import type { Schemas } from './types';

/** The server's codes, and the failures in which it gave no usable answer. */
export type ApiErrorCode =
  | Schemas['ErrorCode']
  | 'network_unavailable'
  | 'timeout'
  | 'unexpected_response';

interface ApiErrorFields {
  code: ApiErrorCode;
  message: string;
  status?: number;
  details?: Schemas['ErrorDetails'];
  cause?: unknown;
}

const TRANSIENT_CODES: ApiErrorCode[] = [
  'internal_error',
  'network_unavailable',
  'rate_limited',
  'server_overloaded',
  'timeout',
  'unexpected_response',
];

/** The failure of an HTTP request or of a socket event. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  /** The HTTP status, or `null` when there was no HTTP response. */
  readonly status: number | null;
  readonly details: Schemas['ErrorDetails'];

  constructor({ code, message, status, details, cause }: ApiErrorFields) {
    super(message, { cause });
    this.code = code;
    this.status = status ?? null;
    this.details = details ?? {};
  }

  get retryAfterSeconds(): number | null {
    return this.details.retryAfterSeconds ?? null;
  }

  /** Whether the same request can succeed later. The server may have applied it. */
  get isTransient(): boolean {
    return TRANSIENT_CODES.includes(this.code);
  }
}

export function hasErrorCode(
  error: unknown,
  code: ApiErrorCode,
): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

export function isTransientError(error: unknown): error is ApiError {
  return error instanceof ApiError && error.isTransient;
}

function parseErrorBody(bodyText: string): Schemas['ErrorBody'] | null {
  try {
    const body = JSON.parse(bodyText);
    return typeof body.code === 'string' ? body : null;
  } catch {
    // A proxy in front of the server answers with HTML or plain text.
    return null;
  }
}

/** Converts a failed HTTP response to an `ApiError`. */
export function parseApiError(status: number, bodyText: string): ApiError {
  const body = parseErrorBody(bodyText) ?? {
    code: 'unexpected_response',
    message: `The response with status ${status} has no error envelope`,
  };
  return new ApiError({ ...body, status });
}
