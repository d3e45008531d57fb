import { routes } from '@portal/contract/route-table';
import {
  cancelAppointmentAsBackOffice,
  createAppointment,
} from '@portal/test-support/appointments';
import {
  confirmConsent,
  createChild,
  createPendingRelative,
  createRelative,
  findProfile,
  requestConsentCode,
  revokeRelative,
} from '@portal/test-support/family';
import { createHomeCareRequest } from '@portal/test-support/home-care';
import { createLinkedPatient, publishPatient } from '@portal/test-support/patients';
import { createEmailAddress, createSignedInUser } from '@portal/test-support/users';
import { publishVisit } from '@portal/test-support/visits';
import { describe, expect, test } from 'vitest';
import { listFeedEvents } from '../../support/feed-events.ts';
import { openLiveEventSocket } from '../../support/live-event-socket.ts';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();

function submitRevocationForm({ revocationUrl }) {
  return fetch(revocationUrl, { method: 'POST', body: new URLSearchParams() });
}

function revokeAsBackOffice({ profileId }) {
  return server.backOffice.callRoute(routes.revokeConsentAsBackOffice, { params: { profileId } });
}

async function readPage(url) {
  return (await fetch(url)).text();
}

test.each([
  { cause: 'accountHolder', revokeLink: revokeRelative },
  { cause: 'relative', revokeLink: submitRevocationForm },
  { cause: 'hospital', revokeLink: revokeAsBackOffice },
])('$cause can revoke a link', async ({ cause, revokeLink }) => {
  const relative = await createRelative(server, await createSignedInUser(server));

  await revokeLink(relative);

  expect(await findProfile(relative)).toMatchObject({
    consentStatus: 'revoked',
    revocationCause: cause,
  });
});

test('the self profile cannot be revoked', async () => {
  const user = await createSignedInUser(server);

  await expect(revokeRelative(user)).rejects.toMatchObject({ code: 'invalid_request' });
});

test('a removed relative is not listed', async () => {
  const relative = await createRelative(server, await createSignedInUser(server));

  await relative.api.callRoute(routes.removeRelative, {
    params: { profileId: relative.profileId },
  });

  expect(await findProfile(relative)).toBeUndefined();
});

describe('the emailed link', () => {
  test('opens a confirmation form', async () => {
    const relative = await createRelative(server, await createSignedInUser(server));

    const page = await readPage(relative.revocationUrl);

    expect(page).toContain('<form method="post"><button>Withdraw consent</button></form>');
  });

  test('revokes nothing when it is only opened', async () => {
    const relative = await createRelative(server, await createSignedInUser(server));

    await readPage(relative.revocationUrl);

    expect(await findProfile(relative)).toMatchObject({ consentStatus: 'active' });
  });

  test('works after 1,000 days', async () => {
    const relative = await createRelative(server, await createSignedInUser(server));
    await server.clock.advanceTime({ days: 1000 });

    const response = await submitRevocationForm(relative);

    expect(await response.text()).toContain('Access has ended');
  });

  test("shows the requester's name as text", async () => {
    const user = await createSignedInUser(server, { name: '<b>Ayşe</b>' });
    const relative = await createRelative(server, user);

    expect(await readPage(relative.revocationUrl)).toContain('&#60;b&#62;Ayşe&#60;/b&#62;');
  });

  test("is in the requester's language", async () => {
    const relative = await createRelative(
      server,
      await createSignedInUser(server, { language: 'tr' }),
    );

    expect(await readPage(relative.revocationUrl)).toContain('Onayı geri çek');
  });

  test('revokes nothing when truncated', async () => {
    const relative = await createRelative(server, await createSignedInUser(server));

    const response = await submitRevocationForm({
      revocationUrl: relative.revocationUrl.slice(0, -1),
    });

    expect(await response.text()).toContain('This link is not valid');
    expect(await findProfile(relative)).toMatchObject({ consentStatus: 'active' });
  });

  test('stops working after a mistyped address is corrected', async () => {
    const user = await createSignedInUser(server);
    const pendingRelative = await createPendingRelative(server, user);
    await requestConsentCode(server, pendingRelative, createEmailAddress());

    expect(await submitRevocationForm(pendingRelative)).toMatchObject({ status: 404 });
  });

  test('invalidates the code of a pending request', async () => {
    const relative = await createPendingRelative(server, await createSignedInUser(server));

    await submitRevocationForm(relative);

    await expect(confirmConsent(relative, relative.verificationCode)).rejects.toMatchObject({
      code: 'invalid_code',
    });
  });
});

describe('after revocation', () => {
  test('an open appointment stays booked', async () => {
    const relative = await createRelative(server, await createSignedInUser(server));
    const { id: appointmentId } = await createAppointment(server, relative);

    await submitRevocationForm(relative);

    expect(
      await server.backOffice.callRoute(routes.getAppointmentAsBackOffice, {
        params: { appointmentId },
      }),
    ).toMatchObject({ status: 'booked' });
  });

  test('the feed has one event, with the open appointments and requests', async () => {
    const relative = await createRelative(server, await createSignedInUser(server));
    const { patientNumber } = await createLinkedPatient(server, relative);
    const appointment = await createAppointment(server, relative);
    const request = await createHomeCareRequest(server, relative);

    await submitRevocationForm(relative);
    await submitRevocationForm(relative);

    expect(await listFeedEvents(server, 'profileId', relative.profileId)).toMatchObject([
      {
        type: 'consentRevoked',
        data: {
          patientNumber,
          cause: 'relative',
          appointmentIds: [appointment.id],
          requestIds: [request.id],
          conversationIds: [],
        },
      },
    ]);
  });

  test("the relative's live events stop", async () => {
    const user = await createSignedInUser(server);
    const relative = await createRelative(server, user);
    const patient = await createLinkedPatient(server, relative);
    const appointment = await createAppointment(server, relative);
    const { messages } = await openLiveEventSocket(server, user.token);

    await submitRevocationForm(relative);
    await publishVisit(server, patient);
    await cancelAppointmentAsBackOffice(server, appointment);
    await createAppointment(server, user);

    await expect
      .poll(() => messages)
      .toMatchObject([
        { type: 'ready' },
        { topic: 'profiles', profileId: relative.profileId },
        { topic: 'appointments', profileId: user.profileId },
      ]);
  });

  test('consent from the same address reopens the profile', async () => {
    const user = await createSignedInUser(server);
    const relative = await createRelative(server, user);
    await submitRevocationForm(relative);

    const renewed = await createRelative(server, user, {
      identityNumber: relative.identityNumber,
      email: relative.email,
    });

    expect(renewed.profileId).toBe(relative.profileId);
  });

  test('consent from another address opens a new, unlinked profile', async () => {
    const user = await createSignedInUser(server);
    const relative = await createRelative(server, user);
    await publishPatient(server, relative);
    await submitRevocationForm(relative);

    const renewed = await createRelative(server, user, {
      identityNumber: relative.identityNumber,
      email: createEmailAddress(),
    });

    expect(renewed.profileId).not.toBe(relative.profileId);
    expect(await findProfile(renewed)).toMatchObject({ isLinked: false });
  });

  test("a guardian declaration does not reopen an adult's profile", async () => {
    const user = await createSignedInUser(server);
    const relative = await createRelative(server, user);
    await submitRevocationForm(relative);
    await user.api.callRoute(routes.removeRelative, { params: { profileId: relative.profileId } });

    const child = await createChild(server, user, {
      identityNumber: relative.identityNumber,
      email: relative.email,
    });

    expect(child.profileId).not.toBe(relative.profileId);
  });

  test('a new declaration does not undo what the hospital revoked', async () => {
    const user = await createSignedInUser(server);
    const child = await createChild(server, user);
    await publishPatient(server, { ...child, email: user.email });
    await revokeAsBackOffice(child);

    const renewed = await createChild(server, user, { identityNumber: child.identityNumber });

    expect(renewed.profileId).not.toBe(child.profileId);
    expect(await findProfile(renewed)).toMatchObject({ isLinked: false });
  });

  test('the hospital can close a profile that the guardian revoked first', async () => {
    const user = await createSignedInUser(server);
    const child = await createChild(server, user);
    await revokeRelative(child);
    await revokeAsBackOffice(child);

    const renewed = await createChild(server, user, { identityNumber: child.identityNumber });

    expect(renewed.profileId).not.toBe(child.profileId);
  });
});
