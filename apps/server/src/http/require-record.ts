import { ApiError } from '@portal/contract/errors';

/** Throws `not_found` when `record` is missing. `description` names it, as in `doctorId=...`. */
export function requireRecord<Row>(record: Row | undefined, description: string): Row {
  if (record === undefined) throw new ApiError('not_found', `${description} was not found`);
  return record;
}
