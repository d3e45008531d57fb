import { ApiError, HTTP_STATUS_BY_ERROR_CODE } from '@portal/contract/errors';
import { IMPORT_MEDIA_TYPES } from '@portal/contract/import-route';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import {
  isConnectionError,
  isDeadlockError,
  isLockTimeoutError,
} from '../database/database-errors.ts';
import { LOCK_TIMEOUT_MS } from '../database/lock-timeout.ts';
import { createValidationError } from './validation-error.ts';

const RETRY_AFTER_SECONDS = 5;

function convertToApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;

  if (error.validation) {
    return createValidationError(
      error.validation.map(({ instancePath, message = 'Invalid value' }) => ({
        field: instancePath.slice(1).replaceAll('/', '.') || String(error.validationContext),
        message,
      })),
    );
  }

  if (error.statusCode === 413) {
    return new ApiError(
      'payload_too_large',
      `The request body exceeds ${request.routeOptions.bodyLimit} bytes`,
    );
  }
  if (error.statusCode === 415) {
    return new ApiError(
      'unsupported_media_type',
      `Content-Type=${request.headers['content-type']} is not supported; expected application/json, or for an import text/csv or ${IMPORT_MEDIA_TYPES.xlsx}`,
    );
  }
  if (error.statusCode === 429) return new ApiError('rate_limited', error.message);
  if (error.statusCode && error.statusCode < 500)
    return new ApiError('invalid_request', error.message);

  if (isDeadlockError(error))
    return new ApiError(
      'service_unavailable',
      `A deadlock aborted the transaction; repeat the request; requestId=${request.id}`,
    );
  if (isLockTimeoutError(error))
    return new ApiError(
      'service_unavailable',
      `A database lock was not released within ${LOCK_TIMEOUT_MS} ms; repeat the request; requestId=${request.id}`,
    );
  if (isConnectionError(error))
    return new ApiError(
      'service_unavailable',
      `A required service is unavailable; requestId=${request.id}`,
    );
  return new ApiError('internal_error', `Unexpected error; requestId=${request.id}`);
}

/** Logs `error` when it is the server's fault, and returns what the response says about it. */
export function reportError(
  error: FastifyError,
  request: FastifyRequest,
): { status: number; apiError: ApiError } {
  const apiError = convertToApiError(error, request);
  const status = HTTP_STATUS_BY_ERROR_CODE[apiError.code];

  if (status >= 500) request.log.error({ err: error }, 'Request failed');
  return { status, apiError };
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, apiError } = reportError(error, request);
  const { code, message, errors } = apiError;

  const isOverload = code === 'service_unavailable' || code === 'rate_limited';
  if (isOverload && !reply.hasHeader('retry-after'))
    reply.header('retry-after', RETRY_AFTER_SECONDS);

  reply.code(status).type('application/json').send({ code, message, errors });
}
