import type { ErrorCode, ErrorResponse } from '@domain/generated/api';

/**
 * 'network' and 'timeout' mean that no API response arrived, so the request may or may not have been applied.
 * 'edit_conflict' means that the request was not sent, because it would overwrite an edit from another phone.
 */
export type RequestErrorCode = ErrorCode | 'network' | 'timeout' | 'edit_conflict';

export class RequestError extends Error {
  readonly code: RequestErrorCode;
  /** Undefined when no API response arrived. */
  readonly status?: number;
  readonly fieldErrors: ErrorResponse['fieldErrors'];

  constructor(code: RequestErrorCode, message: string, status?: number, fieldErrors?: ErrorResponse['fieldErrors']) {
    super(message);
    this.code = code;
    this.status = status;
    this.fieldErrors = fieldErrors;
  }
}

function parseErrorResponse(body: string): Partial<ErrorResponse> | null {
  try {
    return JSON.parse(body) as Partial<ErrorResponse> | null;
  } catch {
    return null;
  }
}

/** A `body` that is not an API error comes from a proxy or a captive portal, and is never a rejection. */
export function createResponseError(status: number, body: string): RequestError {
  const response = parseErrorResponse(body);
  if (typeof response?.code === 'string' && typeof response.message === 'string') {
    return new RequestError(response.code, response.message, status, response.fieldErrors);
  }
  const message = `response with status ${status} is not from the API`;
  return status >= 500
    ? new RequestError('service_unavailable', message, status)
    : new RequestError('network', message);
}

export function hasErrorCode(error: unknown, ...codes: RequestErrorCode[]): error is RequestError {
  return error instanceof RequestError && codes.includes(error.code);
}

/** True when the API refused the request itself, so that sending it again would give the same answer. */
export function isRejection(error: unknown): error is RequestError {
  if (!(error instanceof RequestError) || error.status === undefined) {
    return false;
  }
  return error.status < 500 && error.code !== 'rate_limited' && error.code !== 'unauthenticated';
}
