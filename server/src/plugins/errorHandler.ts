import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';
import type { App } from '../app.ts';
import { LIMITS } from '../catalog/limits.ts';
import { isConnectionError } from '../lib/connectionErrors.ts';
import { isDeadlock } from '../lib/database.ts';
import { ApiError } from '../lib/errors.ts';
import { logFailedRequest } from './requestLog.ts';

const MAX_FIELD_ERROR_COUNT = 20;
const FOREIGN_KEY_VIOLATION = '23503';

function createValidationError({ validation = [], validationContext = 'body' }: Partial<FastifyError>): ApiError {
  const entries = validation.slice(0, MAX_FIELD_ERROR_COUNT).map(({ instancePath, message = 'invalid value' }) => {
    const fieldPath = instancePath.slice(1).replaceAll('/', '.') || validationContext;
    return [fieldPath, message] as const;
  });
  const summary = entries.map(([fieldPath, message]) => `${fieldPath}: ${message}`).join('; ');
  return new ApiError('validation_failed', summary, Object.fromEntries(entries));
}

export function toApiError(error: Error & Partial<FastifyError>): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.validation) {
    return createValidationError(error);
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new ApiError('payload_too_large', `body exceeds ${LIMITS.request.maxBodyBytes} bytes`);
  }
  if (error.code === 'ENOSPC' || error.code === 'EDQUOT') {
    return new ApiError('storage_full', 'the media directory has no free space');
  }
  if (error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION) {
    return new ApiError('service_unavailable', 'a referenced row was deleted during the request; retry it');
  }
  if (isDeadlock(error)) {
    return new ApiError('service_unavailable', 'the request deadlocked with another request; retry it');
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError('validation_failed', error.message);
  }
  if (isConnectionError(error)) {
    return new ApiError('service_unavailable', 'the database is unreachable');
  }
  return new ApiError('internal_error', 'internal server error');
}

export function sendError(error: FastifyError, _request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message, fieldErrors } = toApiError(error);
  reply.code(statusCode);
  logFailedRequest(reply, code, error);
  reply.send({ code, message, fieldErrors });
}

export function registerErrorHandler(app: App): void {
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(request => {
    throw new ApiError('not_found', `no ${request.method} route matches the path`);
  });
}
