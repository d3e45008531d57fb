import { routes } from '@portal/contract/route-table';
import {
  createChild,
  createPendingRelative,
  createRelative,
  findProfile,
} from '@portal/test-support/family';
import { createLinkedPatient } from '@portal/test-support/patients';
import { createSignedInUser } from '@portal/test-support/users';
import { expect, test } from 'vitest';
import { createStaffMember } from '../../support/staff-members.ts';
import { getTestServer } from '../../support/test-server.ts';

const FATHER = {
  relation: 'parent',
  name: 'Kemal Test',
  birthDate: '1945-03-01',
  identityType: 'nationalId',
  identityNumber: '11122233344',
};

const server = await getTestServer();

function recordConsent({ userId }, body, api = server.backOffice) {
  return api.callRoute(routes.recordConsent, { params: { userId }, body });
}

test('adds a relative who has no email address, without hospital records', async () => {
  const user = await createSignedInUser(server);

  const { id } = await recordConsent(user, FATHER);

  expect(await findProfile({ ...user, profileId: id })).toMatchObject({
    name: 'Kemal Test',
    consentStatus: 'active',
    isLinked: false,
  });
});

test('activates a pending relative, and drops the unconfirmed address', async () => {
  const user = await createSignedInUser(server);
  const relative = await createPendingRelative(server, user, FATHER);

  await recordConsent(user, FATHER);

  expect(await findProfile(relative)).toMatchObject({
    consentStatus: 'active',
    consentEmail: null,
  });
});

test('a relative who once confirmed an address can still revoke through its link', async () => {
  const user = await createSignedInUser(server);
  const relative = await createRelative(server, user, FATHER);
  await user.api.callRoute(routes.removeRelative, { params: { profileId: relative.profileId } });
  await recordConsent(user, FATHER);

  await fetch(relative.revocationUrl, { method: 'POST' });

  expect(await findProfile(relative)).toMatchObject({ revocationCause: 'relative' });
});

test('after a withdrawal at the hospital, the account holder cannot reopen the profile', async () => {
  const user = await createSignedInUser(server);
  const { id: profileId } = await recordConsent(user, FATHER);
  await server.backOffice.callRoute(routes.revokeConsentAsBackOffice, { params: { profileId } });

  const relative = await createRelative(server, user, FATHER);

  expect(relative.profileId).not.toBe(profileId);
});

test('renews a guardian link that ended on the 18th birthday', async () => {
  const user = await createSignedInUser(server);
  const child = await createChild(server, user, { birthDate: '2009-01-12' });
  await server.clock.advanceTime({ days: 1 });

  await recordConsent(user, child);

  expect(await findProfile(child)).toMatchObject({ consentStatus: 'active', guardianUntil: null });
});

test('the event feed names the staff member once, although the request is repeated', async () => {
  const user = await createSignedInUser(server);
  const staff = await createStaffMember(server, ['reception']);

  await recordConsent(user, FATHER, staff.api);
  await recordConsent(user, FATHER, staff.api);

  const { items } = await server.backOffice.callRoute(routes.listFeedEvents, { query: {} });
  expect(items.filter(({ data }) => data.userId === user.userId)).toMatchObject([
    { type: 'consentRecorded', actor: { kind: 'staff', staffId: staff.id } },
  ]);
});

test('refuses a minor', async () => {
  const user = await createSignedInUser(server);

  await expect(recordConsent(user, { ...FATHER, birthDate: '2015-01-01' })).rejects.toMatchObject({
    code: 'invalid_birth_date',
  });
});

test("refuses the account holder's own identity", async () => {
  const user = await createSignedInUser(server, { ...FATHER });

  await expect(recordConsent(user, FATHER)).rejects.toMatchObject({ code: 'duplicate_profile' });
});

test("does not keep a guardian's records link that has just expired", async () => {
  const user = await createSignedInUser(server);
  const details = { ...FATHER, relation: 'child', birthDate: '2009-01-12' };
  const child = await createChild(server, user, details);
  await createLinkedPatient(server, child);
  await server.clock.advanceTime({ days: 1 });

  await recordConsent(user, details);

  expect(await findProfile(child)).toMatchObject({ consentStatus: 'active', isLinked: false });
});
