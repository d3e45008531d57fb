import { ApiError } from '@portal/contract/errors';
import type { ServerDependencies } from '../server-dependencies.ts';
import { getToday } from '../time/hospital-time.ts';

export function assertValidBirthDate(
  dependencies: Pick<ServerDependencies, 'clock' | 'configuration'>,
  birthDate: string,
): void {
  const today = getToday(dependencies);
  if (birthDate > today)
    throw new ApiError('invalid_birth_date', `birthDate is after today=${today}`);
}
