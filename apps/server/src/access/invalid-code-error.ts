import { ApiError } from '@portal/contract/errors';

/** One error for every reason, so that a response reveals nothing about the code's subject. */
export function createInvalidCodeError(): ApiError {
  return new ApiError('invalid_code', 'verificationCode is incorrect, used or expired');
}
