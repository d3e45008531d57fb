import type { ActorGroup } from '@portal/contract/access-log';
import { routes } from '@portal/contract/route-table';
import { publishPatient } from './patients.ts';
import type { TestBackend } from './test-backend.ts';
import { createSignedInUser, type TestProfile } from './users.ts';

/** Creates an account whose sign-in code has linked it to a patient. */
export async function createLinkedUser(server: TestBackend) {
  const user = await createSignedInUser(server);
  const { patientNumber } = await publishPatient(server, user);

  return { ...user, patientNumber };
}

export async function listAccessLog({ api, profileId }: TestProfile, actorGroup?: ActorGroup) {
  const input = { params: { profileId }, query: { actorGroup, limit: 200 } };
  return (await api.callRoute(routes.listAccessLog, input)).items;
}

/** Returns the entries that `sendRequests` adds to the access log of `user`. */
export async function listNewEntries(user: TestProfile, sendRequests: () => Promise<unknown>) {
  const previousIds = (await listAccessLog(user)).map(({ id }) => id);
  await sendRequests();

  return (await listAccessLog(user)).filter(({ id }) => !previousIds.includes(id));
}

export async function listAccessGrants({ api, profileId }: TestProfile) {
  return (await api.callRoute(routes.listAccessGrants, { params: { profileId } })).items;
}

export function endAccessGrant({ api, profileId }: TestProfile, follower: TestProfile) {
  return api.callRoute(routes.endAccessGrant, {
    params: { profileId, grantId: follower.profileId },
  });
}
