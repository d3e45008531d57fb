import { randomUUID } from 'node:crypto';
import type { Appointment } from '@portal/contract/appointments';
import type { DoctorImport } from '@portal/contract/directory';
import { routes } from '@portal/contract/route-table';
import type { WaitlistEntry, WaitlistRequest } from '@portal/contract/waitlist';
import { getDirectoryEntry } from './directory.ts';
import type { TestProfile } from './users.ts';

/** Asks for any time with `doctor`, by default in person. */
export async function joinWaitlist(
  user: TestProfile,
  doctor: DoctorImport,
  overrides: Partial<WaitlistRequest> = {},
): Promise<WaitlistEntry> {
  const doctorId = overrides.doctorId ?? (await getDirectoryEntry(user, doctor)).id;

  return user.api.callRoute(routes.joinWaitlist, {
    params: { profileId: user.profileId },
    body: { id: randomUUID(), doctorId, kind: 'inPerson', ...overrides },
  });
}

export function requestEarlierTime(
  { api, profileId }: TestProfile,
  { id: appointmentId, doctor, kind }: Appointment,
): Promise<WaitlistEntry> {
  return api.callRoute(routes.joinWaitlist, {
    params: { profileId },
    body: { id: randomUUID(), doctorId: doctor.id, kind, appointmentId },
  });
}

export async function listWaitlistEntries({
  api,
  profileId,
}: TestProfile): Promise<WaitlistEntry[]> {
  return (await api.callRoute(routes.listWaitlistEntries, { params: { profileId } })).items;
}

export function getWaitlistEntry(
  { api, profileId }: TestProfile,
  { id }: Pick<WaitlistEntry, 'id'>,
): Promise<WaitlistEntry> {
  return api.callRoute(routes.getWaitlistEntry, { params: { profileId, waitlistEntryId: id } });
}

export function withdrawWaitlistEntry(
  { api, profileId }: TestProfile,
  { id }: Pick<WaitlistEntry, 'id'>,
): Promise<WaitlistEntry> {
  return api.callRoute(routes.withdrawWaitlistEntry, {
    params: { profileId, waitlistEntryId: id },
  });
}
