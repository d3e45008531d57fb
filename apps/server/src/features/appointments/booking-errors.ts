import { ApiError } from '@portal/contract/errors';
import { isConstraintViolation } from '../../database/database-errors.ts';

export function createSlotUnavailableError(slotId: string): ApiError {
  return new ApiError(
    'slot_unavailable',
    `slotId=${slotId} is taken, withdrawn, in the past or unknown`,
  );
}

export function createOverlapError(): ApiError {
  return new ApiError('appointment_overlap', 'slotId overlaps another appointment of this patient');
}

/** Rethrows a violated constraint of `appointments` as its `ApiError`, and any other error unchanged. */
export function throwBookingError(error: unknown): never {
  if (isConstraintViolation(error, 'appointments_no_overlap')) throw createOverlapError();
  if (isConstraintViolation(error, 'appointments_pkey')) {
    throw new ApiError('id_conflict', 'id belongs to another appointment');
  }
  throw error;
}
