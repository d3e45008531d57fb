import { routes } from '@portal/contract/route-table';
import {
  createLinkedUser,
  endAccessGrant,
  listAccessGrants,
} from '@portal/test-support/access-log';
import { listDocuments, publishFacilityDocument } from '@portal/test-support/documents';
import {
  confirmConsent,
  createCaregiver,
  createChild,
  createRelative,
  findProfile,
  requestConsentCode,
} from '@portal/test-support/family';
import { listInboxItems } from '@portal/test-support/notifications';
import { createLinkedPatient, linkPatient } from '@portal/test-support/patients';
import { createSession, createSignedInUser } from '@portal/test-support/users';
import { listVisits } from '@portal/test-support/visits';
import { beforeEach, describe, expect, test } from 'vitest';
import { listFeedEvents } from '../../support/feed-events.ts';
import { openLiveEventSocket } from '../../support/live-event-socket.ts';
import { getDownloadUrl } from '../../support/stored-documents.ts';
import { getTestServer } from '../../support/test-server.ts';
import { createOpenCall } from '../video-calls/call-fixtures.ts';

const NOT_FOUND = { code: 'not_found' };

const server = await getTestServer();

let patient, caregiver;
beforeEach(async () => {
  patient = await createLinkedUser(server);

  // The consent code goes to the hospital's address for the patient, so it links the records too.
  const user = await createSignedInUser(server, {
    name: 'Emre Test',
    email: `em${crypto.randomUUID()}@family.example`,
  });
  const { name, birthDate, identityNumber, email } = patient;
  caregiver = await createRelative(server, user, {
    name,
    birthDate,
    identityNumber,
    email,
    relation: 'spouse',
  });
});

describe('the list', () => {
  test('has the other accounts that follow the patient', async () => {
    expect(await listAccessGrants(patient)).toEqual([
      {
        id: caregiver.profileId,
        name: 'Emre Test',
        maskedEmail: 'em•••@family.example',
        relation: 'spouse',
        grantedAt: '2027-01-11T09:00:00+03:00',
      },
    ]);
  });

  test('is empty for a profile that has only typed the identity', async () => {
    const user = await createSignedInUser(server, { identityNumber: patient.identityNumber });

    expect(await listAccessGrants(user)).toEqual([]);
  });

  test('is not for a caregiver', async () => {
    await expect(listAccessGrants(caregiver)).rejects.toMatchObject(NOT_FOUND);
  });
});

test.each([
  ['another caregiver', () => createCaregiver(server, patient)],
  ['another patient', () => createLinkedUser(server)],
  [
    'a typed identity',
    () => createSignedInUser(server, { identityNumber: patient.identityNumber }),
  ],
])('%s cannot end a grant', async (_label, createProfile) => {
  await expect(endAccessGrant(await createProfile(), caregiver)).rejects.toMatchObject(NOT_FOUND);
});

test("the patient's own profile is no grant", async () => {
  await expect(endAccessGrant(patient, patient)).rejects.toMatchObject(NOT_FOUND);
});

describe('ending a grant', () => {
  test('refuses the next read', async () => {
    await endAccessGrant(patient, caregiver);

    await expect(listVisits(caregiver)).rejects.toMatchObject(NOT_FOUND);
  });

  test('invalidates a signed URL', async () => {
    await publishFacilityDocument(server, patient);
    const url = await getDownloadUrl(caregiver, (await listDocuments(caregiver))[0]);

    await endAccessGrant(patient, caregiver);

    expect(await fetch(url)).toMatchObject({ status: 404 });
  });

  test("removes the caregiver's inbox items", async () => {
    await publishFacilityDocument(server, patient, { date: '2027-01-11' });
    expect(await listInboxItems(caregiver)).toHaveLength(1);

    await endAccessGrant(patient, caregiver);

    expect(await listInboxItems(caregiver)).toEqual([]);
  });

  test("tells the caregiver's open app", async () => {
    const { messages } = await openLiveEventSocket(server, caregiver.token);

    await endAccessGrant(patient, caregiver);

    await expect
      .poll(() => messages)
      .toContainEqual({ type: 'changed', topic: 'profiles', profileId: caregiver.profileId });
  });

  test("closes the caregiver's video call", async () => {
    const socket = await (await createOpenCall(server, caregiver)).joinRoom('patient');

    await endAccessGrant(patient, caregiver);

    expect(await socket.closeEvent).toMatchObject({ reason: 'not_found' });
  });

  test('is reported to the back office as a revocation by the relative', async () => {
    await endAccessGrant(patient, caregiver);

    expect(await listFeedEvents(server, 'profileId', caregiver.profileId)).toMatchObject([
      { type: 'consentRevoked', data: { cause: 'relative' } },
    ]);
  });
});

describe('after a grant has ended', () => {
  async function renewConsent() {
    await endAccessGrant(patient, caregiver);
    return confirmConsent(caregiver, await requestConsentCode(server, caregiver, patient.email));
  }

  test("a consent code from the patient's mailbox does not link again", async () => {
    expect(await renewConsent()).toMatchObject({ consentStatus: 'active', isLinked: false });
  });

  test('no records code is sent', async () => {
    await renewConsent();
    const expectedMail = await server.listMail(patient.email);

    await caregiver.api.callRoute(routes.requestRecordsCode, {
      params: { profileId: caregiver.profileId },
    });

    expect(await server.listMail(patient.email)).toEqual(expectedMail);
  });

  test('staff can link again', async () => {
    await renewConsent();

    await linkPatient(server, caregiver, patient);

    expect(await listAccessGrants(patient)).toHaveLength(1);
  });

  test("a guardian's new declaration starts an empty, unlinked profile", async () => {
    const child = await createChild(server, await createSignedInUser(server), {
      birthDate: '2010-03-01',
    });
    const { birthDate, identityNumber } = child;
    const teenager = await createSignedInUser(server, { birthDate, identityNumber });
    await linkPatient(server, teenager, await createLinkedPatient(server, child));
    await endAccessGrant(teenager, child);

    const profile = await child.api.callRoute(routes.requestConsent, {
      params: { profileId: child.profileId },
      body: { guardianDeclaration: true },
    });

    expect(profile).toMatchObject({
      id: expect.not.stringMatching(child.profileId),
      isLinked: false,
    });
  });

  test("a second account with the patient's identity is not linked by its next sign-in", async () => {
    const { identityNumber, email } = patient;
    const secondAccount = await createSignedInUser(server, { identityNumber, email });
    await endAccessGrant(patient, secondAccount);

    await createSession(server, secondAccount);

    expect(await findProfile(secondAccount)).toMatchObject({ isLinked: false });
  });
});
