import { ApiError, type InputError } from '@portal/contract/errors';

const MAX_REPORTED_ERROR_COUNT = 20;

export function createValidationError(errors: InputError[]): ApiError {
  const reportedErrors = errors.slice(0, MAX_REPORTED_ERROR_COUNT);
  const message = reportedErrors.map(({ field, message }) => `${field}: ${message}`).join('; ');

  return new ApiError('invalid_request', message, reportedErrors);
}
